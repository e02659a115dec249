import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { CLOSE_NOT_SIGNED_IN, HEARTBEAT_MS } from '@racord/domain/connection';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { socketRealtime } from '@/lib/alerts/socket';

import { API_URL, catchSockets } from './support/network';

jest.useFakeTimers();

const token = randomUUID();
const heard = jest.fn();
let sockets;
let stop;

/** Cuts the newest socket and gives the milliseconds until the next one. */
function waitAfterCut() {
  const cutAt = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - cutAt;
}

beforeEach(() => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = catchSockets();
  const realtime = socketRealtime(API_URL);
  realtime.onEvent(heard);
  stop = realtime.open(token);
});

afterEach(() => {
  stop();
  jest.restoreAllMocks();
});

test('the token travels in the first frame, not in the address', () => {
  sockets[0].onopen();
  expect(sockets).toMatchObject([
    { url: 'wss://racord.example/ws', sent: [{ type: 'auth', token }] },
  ]);
});

test('heartbeats keep a socket, and silence replaces it', () => {
  for (let beat = 0; beat < 5; beat++) {
    sockets[0].receive({ type: 'heartbeat' });
    jest.advanceTimersByTime(HEARTBEAT_MS);
  }
  expect(sockets).toMatchObject([{ closed: false }]);
  jest.advanceTimersByTime(HEARTBEAT_MS);
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test('a socket that never opens is given up', () => {
  jest.advanceTimersByTime(20_000);
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test('the wait doubles up to a limit, and starts over after a success', () => {
  const waits = Array.from({ length: 7 }, waitAfterCut);
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  sockets.at(-1).receive({ type: 'ready' });
  Math.random.mockReturnValue(0);
  expect(waitAfterCut()).toBe(250);
});

test('returning to the front reconnects at once', () => {
  focusManager.setFocused(false);
  expect(sockets).toMatchObject([{ closed: false }]);
  focusManager.setFocused(true);
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test('it rests while offline, and reconnects at once with the network', () => {
  onlineManager.setOnline(false);
  jest.advanceTimersByTime(600_000);
  expect(sockets).toMatchObject([{ closed: true }]);
  onlineManager.setOnline(true);
  expect(sockets).toHaveLength(2);
});

test('a move from Wi-Fi to mobile data reconnects with no timer, also in the background', () => {
  const [report] = NetInfo.addEventListener.mock.lastCall;
  focusManager.setFocused(false);
  report({ type: 'wifi', isConnected: true });
  report({ type: 'wifi', isConnected: true });
  expect(sockets).toMatchObject([{ closed: false }]);
  report({ type: 'cellular', isConnected: true });
  expect(sockets).toMatchObject([{ closed: true }, { closed: false }]);
});

test("only the server's own close code revokes the sign-in", () => {
  waitAfterCut();
  expect(heard).not.toHaveBeenCalled();
  sockets.at(-1).onclose({ code: CLOSE_NOT_SIGNED_IN });
  expect(heard).toHaveBeenCalledWith({ type: 'revoked' });
});

test('once stopped, nothing reconnects it', () => {
  stop();
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  jest.advanceTimersByTime(600_000);
  expect(sockets).toMatchObject([{ closed: true }]);
});
