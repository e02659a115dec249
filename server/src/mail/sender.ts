/** Empties the outbox, as many mails at a time as there are connections to the relay. */
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import pLimit, { type LimitFunction } from 'p-limit';

import { isOutage } from '../platform/errors';
import type { Failure, Mail } from '../platform/mail';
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

/** A few mails are written ahead, so that no connection waits for the database. */
const MAILS_PER_CONNECTION = 1.25;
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
  private readonly onConnection: LimitFunction;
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
    this.onConnection = pLimit(services.config.SMTP_CONNECTIONS);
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
    const connections = this.limit.current;
    this.onConnection.concurrency = Math.max(connections, 1);
    const free = Math.floor(connections * MAILS_PER_CONNECTION) - this.inFlight.size;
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

  private async deliver(leased: LeasedMail): Promise<void> {
    let mail: Mail | undefined;
    try {
      mail = await this.write(leased);
    } catch (err) {
      this.log.error({ err }, 'mail could not be written');
      return this.record(leased.id, { kind: 'deferred', reason: 'not written' });
    }
    return mail ? this.onConnection((ready) => this.send(ready), mail) : this.record(leased.id);
  }

  /** Gives nothing for a mail that is not to be sent after all. */
  private async write(leased: LeasedMail): Promise<Mail | undefined> {
    if (leased.isTooOld) this.log.warn('mail was given up for its age');
    if (leased.isTooOld || leased.hasNoMailbox) return undefined;
    const letter =
      leased.letter === null
        ? await this.writeAlerts(scopeOf(this.services), leased)
        : leased.letter;
    return letter && { ...render(letter), id: leased.id };
  }

  /** The outcome is stored before the connection's next mail, so a crash repeats only one on each. */
  private async send(mail: Mail): Promise<void> {
    const failure = await this.limit.watch(this.services.mailer.send(mail));
    if (failure?.kind === 'no_mailbox')
      await this.store((scope) => markMailboxMissing(scope, mail.to));
    await this.record(mail.id, failure);
  }

  private record(id: string, failure?: Failure): Promise<void> {
    if (failure) this.log.warn(failure, 'mail was not sent');
    return this.store((scope) =>
      failure?.kind === 'deferred' || failure?.kind === 'no_connection'
        ? putBack(scope, id, failure)
        : settle(scope, id),
    );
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
