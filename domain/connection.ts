/** What both ends of a connection agree on. */

export const VERSION_HEADER = 'Racord-Version';

/** The server's clock, in milliseconds since 1970. */
export const TIME_HEADER = 'Racord-Time';

export const HEARTBEAT_MS = 25_000;

/** The WebSocket close code for a token that is unknown or revoked. */
export const CLOSE_NOT_SIGNED_IN = 4401;

/** Doubles up to 15 s. `jitter`, from 0 to 1, spreads a crowd that lost its server together. */
export function reconnectDelayMs(failures: number, jitter: number): number {
  return Math.min(15_000, 500 * 2 ** failures) * (0.5 + jitter / 2);
}
