import { createServer, type IncomingMessage, type Server } from 'node:http';

/** The head of a request as it would be without its wish to upgrade. */
function plainHead({ method, url, httpVersion, headersDistinct }: IncomingMessage): Buffer {
  const { upgrade, connection, ...headers } = headersDistinct;
  const lines = Object.entries(headers).flatMap(([name, values = []]) =>
    values.map((value) => `${name}: ${value}`),
  );
  const first = [method, url, `HTTP/${httpVersion}`].join(' ');
  return Buffer.from([first, ...lines, 'connection: close', '\r\n'].join('\r\n'), 'latin1');
}

/**
 * Gives a server that never listens, and hears only of the WebSocket upgrades to `path`.
 *
 * Once anyone listens for upgrades, Node lets go of every connection that asks for one, as
 * `curl --http2` does: it reads no body there, and never closes it. Those are handed back, to be
 * served as plain HTTP/1.1. Node 20 has no `shouldUpgradeCallback` to prevent it.
 */
export function webSocketUpgrades(server: Server, path: string): Server {
  const upgrades = createServer();
  server.on('upgrade', (request, socket, head) => {
    const { method, url = '', headers } = request;
    const isOurs =
      method === 'GET' &&
      url.split('?')[0] === path &&
      headers.upgrade?.toLowerCase() === 'websocket';
    if (isOurs && upgrades.emit('upgrade', request, socket, head)) return;
    socket.unshift(Buffer.concat([plainHead(request), head]));
    server.emit('connection', socket);
  });
  return upgrades;
}
