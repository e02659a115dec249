import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

import { Refusal } from './errors';

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Keeps one kind of heavy work to a quarter of the cores, so that searches stay quick beside it. */
export function workQueue({ maxWaiting }: { maxWaiting: number }): InTurn {
  const limit = pLimit(Math.ceil(availableParallelism() / 4));
  return (work) =>
    limit.pendingCount < maxWaiting ? limit(work) : Promise.reject(new Refusal('unavailable'));
}
