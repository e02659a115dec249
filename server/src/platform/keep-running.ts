import { setTimeout as sleep } from 'node:timers/promises';

import { reconnectDelayMs } from '@racord/domain/connection';

/** A run that lasted this long was healthy, so the backoff starts afresh. */
const HEALTHY_MS = 10_000;

/** Starts `run` again, with jittered backoff, whenever it ends. Gives a function that stops it. */
export function keepRunning(
  run: (stopping: AbortSignal) => Promise<void>,
  onFailure: (error: unknown) => void,
): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;
  const report = (error: unknown): void => {
    if (!signal.aborted) onFailure(error);
  };
  const loop = async (): Promise<void> => {
    for (let failures = 0; !signal.aborted; failures++) {
      const startedAt = performance.now();
      await run(signal).catch(report);
      if (performance.now() - startedAt > HEALTHY_MS) failures = 0;
      await sleep(reconnectDelayMs(failures, Math.random()), undefined, { signal }).catch(report);
    }
  };
  const stopped = loop();
  return () => {
    stop.abort();
    return stopped;
  };
}
