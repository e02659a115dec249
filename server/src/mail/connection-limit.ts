import type { Failure } from '../platform/mail';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/**
 * How many mails to send at once. When the relay refuses a connection, we keep for a while to the
 * ones that it has let in. When it has let in none, we pause, and for longer each time.
 */
export class ConnectionLimit {
  private sending = 0;
  private lowered = { to: 0, until: 0 };
  private downSince: number | undefined;

  constructor(private readonly most: number) {}

  get current(): number {
    return performance.now() < this.lowered.until ? this.lowered.to : this.most;
  }

  async watch(send: Promise<Failure | undefined>): Promise<Failure | undefined> {
    this.sending++;
    const failure = await send.finally(() => this.sending--);
    if (failure?.kind === 'no_connection') this.lower();
    else this.downSince = undefined;
    return failure;
  }

  private lower(): void {
    const now = performance.now();
    this.downSince ??= now;
    const pauseMs = Math.min(FIRST_PAUSE_MS + now - this.downSince, LONGEST_PAUSE_MS);
    this.lowered = {
      to: this.sending,
      until: now + (this.sending > 0 ? LONGEST_PAUSE_MS : pauseMs),
    };
  }
}
