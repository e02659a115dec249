/** Replaces `fetch` and `WebSocket`, so that no test reaches a real network. */
import { afterEach, expect } from '@jest/globals';

export const API_URL = 'https://racord.example';

const unexpected = [];
// The app takes a thrown `fetch` for a bad line, so the test has to be failed from here.
afterEach(() =>
  expect({ unexpected: [...new Set(unexpected.splice(0))] }).toEqual({ unexpected: [] }),
);

/**
 * Answers by "METHOD /path", with 204 for `null`. Any other call fails the test.
 * Gives the calls made to a route.
 */
export function serve(replies) {
  const calls = [];
  globalThis.fetch = async (url, request) => {
    const route = `${request.method} ${url.replace(API_URL, '').split('?')[0]}`;
    calls.push({ route, url, ...request });
    const reply = replies[route];
    if (reply === undefined) {
      unexpected.push(route);
      throw new Error(`No reply was given for ${route}.`);
    }
    const [status, body] = reply === null ? [204, ''] : [200, JSON.stringify(reply)];
    return { status, headers: new Map(), text: async () => body };
  };
  return (route) => calls.filter((call) => call.route === route);
}

/** Gives the list to which each new socket is added. */
export function catchSockets() {
  const sockets = [];
  globalThis.WebSocket = class {
    sent = [];
    closed = false;
    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
    send(frame) {
      this.sent.push(JSON.parse(frame));
    }
    close() {
      this.closed = true;
    }
    receive(frame) {
      this.onmessage({ data: JSON.stringify(frame) });
    }
  };
  return sockets;
}
