/** A `Realtime` and a `PushGateway` that say what the test tells them to. */
import { jest } from '@jest/globals';

function emitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function localRealtime() {
  const { emit, listen } = emitter();
  return { open: () => () => undefined, onEvent: listen, emit };
}

export function scriptedPush() {
  const { emit, listen } = emitter();
  return { register: jest.fn(async () => undefined), onMessage: listen, deliver: emit };
}
