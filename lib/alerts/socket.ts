import { CLOSE_NOT_SIGNED_IN, HEARTBEAT_MS, reconnectDelayMs } from '@racord/domain/connection';
import type { AuthFrame, ServerFrame } from '@racord/domain/schemas/socket';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { onNetworkChange } from '../device/connectivity';
import type { Realtime, RealtimeEvent } from '../device/realtime';

const CONNECT_DEADLINE_MS = 15_000;
const SILENCE_DEADLINE_MS = HEARTBEAT_MS + 15_000;

/** Listeners pass over a type that they do not know. This passes over what is no frame at all. */
function readFrame(data: unknown): ServerFrame | null {
  try {
    return JSON.parse(String(data)) as ServerFrame | null;
  } catch {
    return null;
  }
}

function keepConnected(
  url: string,
  token: string,
  emit: (event: RealtimeEvent) => void,
): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function hangUp(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function tryLater(): void {
    hangUp();
    after(reconnectDelayMs(failures++, Math.random()), dial);
  }

  function dial(): void {
    hangUp();
    if (!onlineManager.isOnline()) return;
    after(CONNECT_DEADLINE_MS, tryLater);
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token } satisfies AuthFrame));
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_DEADLINE_MS, tryLater);
      const frame = readFrame(data);
      if (frame) emit(frame);
    };
    socket.onclose = ({ code }) => {
      tryLater();
      if (code === CLOSE_NOT_SIGNED_IN) emit({ type: 'revoked' });
    };
  }

  // A socket that slept or changed networks may be dead without knowing, so it is replaced.
  // That cannot be left to the deadlines, since Android stops all timers in the background.
  const stopWatching = [
    onNetworkChange(dial),
    onlineManager.subscribe(dial),
    focusManager.subscribe((inFront) => {
      if (inFront) dial();
    }),
  ];
  dial();
  return () => {
    for (const stop of stopWatching) stop();
    hangUp();
  };
}

export function socketRealtime(apiUrl: string): Realtime {
  const listeners = new Set<(event: RealtimeEvent) => void>();
  return {
    open: (token) =>
      keepConnected(`${apiUrl.replace(/^http/, 'ws')}/ws`, token, (event) => {
        for (const listener of listeners) listener(event);
      }),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
