/** Replaces `fetch` and `WebSocket`, so that no test reaches a real network. */
export const API_URL = 'https://racord.example';

const EMPTY_PAGE = { items: [], nextCursor: null, unreadCount: 0 };

/** Answers by "METHOD /path", and with an empty page otherwise. Gives the calls made to a route. */
export function serve(replies) {
  const calls = [];
  globalThis.fetch = async (url, request) => {
    const route = `${request.method} ${url.replace(API_URL, '').split('?')[0]}`;
    calls.push({ route, url, ...request });
    const reply = JSON.stringify(replies[route] ?? EMPTY_PAGE);
    return { status: 200, headers: new Map(), text: async () => reply };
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
