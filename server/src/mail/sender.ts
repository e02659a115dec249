/** Empties the outbox, as many mails at a time as there are connections to the relay. */
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import { isOutage } from '../platform/errors';
import type { Failure } from '../platform/mail';
import { type Scope, scopeOf, type Services } from '../platform/services';
import {
  LEASE_SECONDS,
  type LeasedMail,
  leaseMail,
  markMailboxMissing,
  putBack,
  renewLeases,
  settle,
  type WaitingAlerts,
} from './attempts';
import { ConnectionLimit } from './connection-limit';
import type { Letter } from './letter';
import { render } from './render';

const POLL_MS = 200;
const RENEWAL_MS = (LEASE_SECONDS * 1000) / 6;
const OUTAGE_PAUSE_MS = 1000;
/** How long a stopping server waits for the relay. It has 20 seconds in all. */
const DRAIN_MS = 18_000;

/** Gives nothing when none of the alerts needs a mail any more. */
type WriteAlerts = (scope: Scope, alerts: WaitingAlerts) => Promise<Letter | undefined>;

export class MailSender {
  private readonly inFlight = new Map<string, Promise<void>>();
  private readonly limit: ConnectionLimit;
  private readonly renewal: NodeJS.Timeout;
  private readonly running: Promise<void>;
  private isStopping = false;
  private wake?: () => void;

  constructor(
    private readonly services: Services,
    private readonly writeAlerts: WriteAlerts,
    private readonly log: FastifyBaseLogger,
  ) {
    this.limit = new ConnectionLimit(services.config.SMTP_CONNECTIONS);
    this.renewal = setInterval(() => void this.renew().catch(this.warn), RENEWAL_MS);
    this.running = this.run();
  }

  /** Finishes the mails in flight, since each that is cut short may arrive twice. */
  async stop(): Promise<void> {
    this.isStopping = true;
    this.wake?.();
    await this.running;
    const drained = Promise.all(this.inFlight.values());
    await Promise.race([drained, sleep(DRAIN_MS, undefined, { ref: false })]);
    this.services.mailer.close();
    await drained;
    clearInterval(this.renewal);
  }

  private readonly warn = (err: unknown): void => this.log.warn({ err }, 'mail lost the database');

  private async run(): Promise<void> {
    while (!this.isStopping) {
      const woken = new Promise<void>((resolve) => (this.wake = resolve));
      const pauseMs = await this.fillConnections().then(
        () => POLL_MS,
        (error: unknown) => {
          this.warn(error);
          return OUTAGE_PAUSE_MS;
        },
      );
      await Promise.race([woken, sleep(pauseMs)]);
    }
  }

  private async fillConnections(): Promise<void> {
    const free = this.limit.current - this.inFlight.size;
    if (free <= 0) return;
    for (const mail of await leaseMail(scopeOf(this.services), free, [...this.inFlight.keys()])) {
      const done = this.deliver(mail)
        .catch(this.warn)
        .finally(() => {
          this.inFlight.delete(mail.id);
          this.wake?.();
        });
      this.inFlight.set(mail.id, done);
    }
  }

  private async renew(): Promise<void> {
    if (this.inFlight.size > 0)
      await renewLeases(scopeOf(this.services), [...this.inFlight.keys()]);
  }

  private async deliver(mail: LeasedMail): Promise<void> {
    const failure = await this.attempt(mail).catch((err: unknown): Failure => {
      this.log.error({ err }, 'mail could not be written');
      return { kind: 'deferred', reason: 'not written' };
    });
    if (failure) this.log.warn(failure, 'mail was not sent');
    await this.store((scope) =>
      failure?.kind === 'deferred' || failure?.kind === 'no_connection'
        ? putBack(scope, mail.id, failure)
        : settle(scope, mail.id),
    );
  }

  private async attempt(mail: LeasedMail): Promise<Failure | undefined> {
    if (mail.isTooOld) return { kind: 'undeliverable', reason: 'too old' };
    if (mail.hasNoMailbox) return undefined;
    const letter =
      mail.letter === null ? await this.writeAlerts(scopeOf(this.services), mail) : mail.letter;
    if (!letter) return undefined;

    const message = { ...render(letter), id: mail.id };
    const failure = await this.limit.watch(this.services.mailer.send(message));
    if (failure?.kind === 'no_mailbox')
      await this.store((later) => markMailboxMissing(later, letter.to));
    return failure;
  }

  /** Outwaits the database, since a sent mail that is not stored as such goes out again. */
  private async store(write: (scope: Scope) => Promise<void>): Promise<void> {
    try {
      await write(scopeOf(this.services));
    } catch (error) {
      if (this.isStopping || !isOutage(error)) throw error;
      await sleep(POLL_MS);
      await this.store(write);
    }
  }
}
