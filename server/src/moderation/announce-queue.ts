/** Mails the operator what is new in the queue: at once, and then no more often than every 15 minutes. */
import { emailWithin } from '@racord/domain/email';
import { MODERATION } from '@racord/domain/wording/moderation';
import sql, { type Sql } from 'sql-template-tag';

import type { Config } from '../config';
import type { Block } from '../mail/letter';
import { queueMail } from '../mail/outbox';
import { inTransaction, type Scope } from '../platform/services';
import { REPORT_WORDING } from '../reports/wording';
import { dropDissolvedFlags, type Flag, selectFlags } from './flags';
import { selectReports, type StoredReport } from './reports';

const PAUSE = sql`interval '15 minutes'`;
/** Of each kind. Any more wait for the next mail. */
const IN_ONE_MAIL = sql`ORDER BY seq LIMIT 100`;

const language = 'ro';
const words = REPORT_WORDING[language];

/** `OPERATOR_CONTACT` is free text, which may hold a phone number beside its address, or in place of one. */
function recipients({ OPERATOR_EMAILS, OPERATOR_CONTACT, MAIL_FROM }: Config): string[] {
  if (OPERATOR_EMAILS.length > 0) return OPERATOR_EMAILS;
  return [emailWithin(`${OPERATOR_CONTACT} ${MAIL_FROM}`) ?? []].flat();
}

/** In full, because the mail is all that an operator without a console gets. */
function describeReport({ subject, content, location, reason, details }: StoredReport): Block {
  const title = `${subject ? words.subjects[subject] : words.fromWeb}: ${MODERATION[language].grounds[reason]}`;
  const quotes = [location, content?.title, content?.text].flatMap((quote) =>
    quote ? { quote } : [],
  );
  return { card: [{ title }, ...quotes, details] };
}

const describeFlag = ({ kind, count }: Flag): Block => `${words.flags[kind]}: ${count}`;

const among = (rows: { id: string }[]): Sql => sql`id = ANY (${rows.map(({ id }) => id)})`;

export async function announceQueue(outer: Scope): Promise<void> {
  await dropDissolvedFlags(outer);
  await inTransaction(outer, async (scope) => {
    const { db, now, config } = scope;
    const isDue = await db.first(
      sql`SELECT FROM queue_announcement WHERE sent_at + ${PAUSE} <= ${now} FOR UPDATE`,
    );
    if (!isDue) return;
    const reports = await db.rows<StoredReport>(
      selectReports(sql`decision_id IS NULL AND NOT announced ${IN_ONE_MAIL}`),
    );
    const flags = await db.rows<Flag>(selectFlags(sql`NOT announced ${IN_ONE_MAIL}`));
    const news = [...reports.map(describeReport), ...flags.map(describeFlag)];
    if (news.length === 0) return;

    await db.run(sql`UPDATE reports SET announced = true WHERE ${among(reports)}`);
    await db.run(sql`UPDATE flags SET announced = true WHERE ${among(flags)}`);
    await db.run(sql`UPDATE queue_announcement SET sent_at = ${now}`);
    const subject = words.toCheck(news.length);
    const button = { button: words.openConsole, url: `${config.PUBLIC_URL}/console` };
    const body = [...news, config.OPERATOR_EMAILS.length > 0 ? button : { note: words.noConsole }];
    for (const to of recipients(config))
      await queueMail(scope, { to, language, subject, body }, { priority: 'urgent' });
  });
}
