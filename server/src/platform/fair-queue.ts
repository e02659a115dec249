import pLimit, { type LimitFunction } from 'p-limit';

import { Refusal } from './errors';

/** Node has four threads for such work. Hashing and photos get two each. */
const THREADS = 2;

/** `caller` is an account's id, or the network of someone who is not signed in. */
type InTurn = <Result>(caller: string, work: () => Promise<Result>) => Promise<Result>;

/**
 * A queue for one kind of heavy work. Each caller has a line of their own, of which only the head
 * competes for a thread. So however much one caller sends, a thread stays free for the others.
 * The `places` are divided among the callers, and nobody gets more than half.
 */
export function fairQueue({ places }: { places: number }): InTurn {
  const onThread = pLimit(THREADS);
  const lines = new Map<string, { length: number; atHead: LimitFunction }>();

  return async (caller, work) => {
    const line = lines.get(caller) ?? { length: 0, atHead: pLimit(1) };
    if (line.length >= places / Math.max(lines.size, 2)) throw new Refusal('too_often');
    if (lines.size >= places) throw new Refusal('unavailable');
    line.length++;
    lines.set(caller, line);
    try {
      return await line.atHead(() => onThread(work));
    } finally {
      if (--line.length === 0) lines.delete(caller);
    }
  };
}
