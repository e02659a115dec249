/** Every decision is logged, told to the person it concerns, and answers the reports that it settles. */
import type { DecisionAction, Ground } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';
import { MODERATION, type NoticeFacts, noticeText } from '@racord/domain/wording/moderation';
import sql from 'sql-template-tag';

import { queueMail } from '../mail/outbox';
import type { Scope } from '../platform/services';

/** What the operator gave as a decision's grounds. */
export interface Ruling {
  operator: string;
  reason: string;
  ground?: Ground;
  /** The report that led to it. */
  reportId?: string;
}

interface Effect {
  personId?: string | null;
  /** What that person knows the thing by. */
  label?: string;
  /** Every waiting report of this subject is answered too. */
  subjectId?: string;
}

interface Addressee {
  to: string;
  language: Language;
}

export async function mailNotice(
  scope: Scope,
  { to, language }: Addressee,
  facts: NoticeFacts,
): Promise<void> {
  const { title, lines } = noticeText(language, facts);
  const redress = MODERATION[language].redress(scope.config.OPERATOR_CONTACT);
  await queueMail(scope, {
    to,
    language,
    subject: title,
    body: [{ card: lines }, { verbatim: redress }],
  });
}

/** An address that was never confirmed may be a stranger's, so its account is told in the app alone. */
export function findAddressee({ db }: Scope, userId: string): Promise<Addressee | undefined> {
  return db.first(
    sql`SELECT email AS to, language FROM profiles WHERE id = ${userId} AND email_confirmed`,
  );
}

async function tell(
  scope: Scope,
  userId: string,
  decisionId: string,
  facts: NoticeFacts,
): Promise<void> {
  await scope.db.run(sql`
    INSERT INTO notices (user_id, decision_id, audience, label, ground, reason)
    VALUES (${userId}, ${decisionId}, ${facts.audience}, ${facts.label}, ${facts.ground}, ${facts.reason})`);
  const addressee = await findAddressee(scope, userId);
  if (addressee) await mailNotice(scope, addressee, facts);
}

/** Call it in the transaction that carries the decision out. Says how many reports it answered. */
export async function recordDecision(
  scope: Scope,
  action: DecisionAction,
  { operator, reason, ground, reportId }: Ruling,
  { personId, label = '', subjectId }: Effect = {},
): Promise<number> {
  const { id } = await scope.db.one<{ id: string }>(sql`
    INSERT INTO decisions (operator, action, person_id, ground, reason, created_at)
    VALUES (${operator}, ${action}, ${personId}, ${ground}, ${reason}, ${scope.now}) RETURNING id`);
  if (personId)
    await tell(scope, personId, id, {
      audience: 'author',
      action,
      label,
      ground: ground ?? null,
      reason,
    });

  const reporters = await scope.db.rows<Addressee & { userId: string | null; label: string }>(sql`
    WITH answered AS (
      UPDATE reports SET decision_id = ${id}
      WHERE decision_id IS NULL AND (id = ${reportId} OR subject_id = ${subjectId}) RETURNING *)
    SELECT DISTINCT ON (reporter_id, reporter_email)
      reporter_id AS "userId", reporter_email AS to, reporter_language AS language, label
    FROM answered`);
  const isForReporter = action === 'dismiss' || action === 'resolve';
  const outcome = {
    audience: 'reporter',
    action,
    ground: null,
    reason: isForReporter ? reason : null,
  } as const;
  for (const reporter of reporters) {
    const facts = { ...outcome, label: reporter.label };
    if (reporter.userId) await tell(scope, reporter.userId, id, facts);
    else if (reporter.to) await mailNotice(scope, reporter, facts);
  }
  return reporters.length;
}
