/** The server's time. A phone's own clock can be hours or days out. */
import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './saved-state';

const TICK_MS = 30_000;
const TOLERANCE_MS = 1000;

/** Saved, so that a start without a connection is right too. */
const useOffset = createSavedStore(
  { name: 'clock', personal: false, version: 1, schema: z.object({ offsetMs: z.number() }) },
  { offsetMs: 0 },
);

export const serverNow = (): Date => new Date(Date.now() + useOffset.getState().offsetMs);

export const useClock = create(() => ({ now: new Date() }));

let nextTick: ReturnType<typeof setTimeout> | undefined;

/** Sets `useClock` now and at each half minute, so that what ends on a minute goes on time. */
export function tick(): void {
  const now = serverNow();
  clearTimeout(nextTick);
  nextTick = setTimeout(tick, TICK_MS - (now.getTime() % TICK_MS));
  useClock.setState({ now });
}

/**
 * The server read its clock at some moment between the call's leaving and now. The offset moves
 * only as far as that forces it to, so a slow reply does not make it worse.
 */
export function learnServerTime(serverMs: number, sentAtMs: number): void {
  const { offsetMs } = useOffset.getState();
  const forced = Math.min(Math.max(offsetMs, serverMs - Date.now()), serverMs - sentAtMs);
  if (Math.abs(forced - offsetMs) > TOLERANCE_MS) {
    useOffset.setState({ offsetMs: forced });
    tick();
  }
}
