/** An alert about the request that is on screen counts as read. */
import type { Alert } from '@racord/domain/schemas/alerts';
import { focusManager } from '@tanstack/react-query';

import { markRequestRead } from '../api/alerts';

let requestOnScreen: string | undefined;

/** Reads its alerts now and as they come, until the returned function is called. */
export function readAlertsAbout(requestId: string): () => void {
  requestOnScreen = requestId;
  markRequestRead(requestId);
  const stop = focusManager.subscribe((inFront) => {
    if (inFront) markRequestRead(requestId);
  });
  return () => {
    stop();
    if (requestOnScreen === requestId) requestOnScreen = undefined;
  };
}

export function readThoseOnScreen(alerts: Alert[]): void {
  const onScreen = alerts.find(({ targetId }) => targetId === requestOnScreen);
  if (onScreen && focusManager.isFocused()) markRequestRead(onScreen.targetId);
}
