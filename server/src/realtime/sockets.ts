import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame } from '@racord/domain/schemas/socket';

/** Open sockets under a key. Each leaves by itself when it closes. */
export class SocketIndex {
  private readonly byKey = new Map<string, WebSocket[]>();

  add(key: string, socket: WebSocket): void {
    this.byKey.set(key, [...this.get(key), socket]);
    socket.on('close', () => {
      const others = this.get(key).filter((other) => other !== socket);
      if (others.length > 0) this.byKey.set(key, others);
      else this.byKey.delete(key);
    });
  }

  get(key: string): WebSocket[] {
    return this.byKey.get(key) ?? [];
  }

  keys(): string[] {
    return [...this.byKey.keys()];
  }

  all(): WebSocket[] {
    return [...this.byKey.values()].flat();
  }
}

/** The only state that a server process keeps. */
export interface OpenSockets {
  byUser: SocketIndex;
  bySession: SocketIndex;
}

export function sendFrame(sockets: WebSocket[], frame: ServerFrame): void {
  const text = JSON.stringify(frame);
  for (const socket of sockets) socket.send(text);
}
