/**
 * Online means that the server answers. What the phone says of its network is only a reason to ask.
 * React Query's `onlineManager` holds the verdict for the whole app.
 */
import { reconnectDelayMs } from '@racord/domain/connection';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { onNetworkChange } from '../device/connectivity';

/** How long a call, and then the check that it sets off, may each go unanswered. */
export const PATIENCE_MS = 3000;
/** The backoff stops growing at 4 seconds, since someone is looking at the banner. */
const MOST_DOUBLINGS = 3;

/** Resolves if the server answers at all. */
let ping: () => Promise<unknown>;
let checking = false;
let failures = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

export function reportAnswer(): void {
  clearTimeout(timer);
  checking = false;
  failures = 0;
  onlineManager.setOnline(true);
}

/** Asks the server, and goes on asking until it answers. A late answer still counts. */
export function checkReachability(): void {
  if (checking) return;
  const reportSilence = (): void => {
    if (!checking || timer !== deadline) return;
    clearTimeout(timer);
    checking = false;
    timer = setTimeout(
      checkReachability,
      reconnectDelayMs(Math.min(failures++, MOST_DOUBLINGS), Math.random()),
    );
    onlineManager.setOnline(false);
  };
  checking = true;
  clearTimeout(timer);
  const deadline = (timer = setTimeout(reportSilence, PATIENCE_MS));
  ping().then(reportAnswer, reportSilence);
}

export function watchReachability(pingServer: typeof ping): void {
  ping = pingServer;
  onlineManager.setEventListener(() => {
    const stops = [
      onNetworkChange(checkReachability),
      focusManager.subscribe((inFront) => {
        if (inFront && !onlineManager.isOnline()) checkReachability();
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  });
}
