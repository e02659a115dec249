/** Reports as the operator reads them. */
import { LIMITS } from '@racord/domain/limits';
import type { Ground, Subject } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';
import sql, { type Sql } from 'sql-template-tag';

import { Refusal } from '../platform/errors';
import type { Sequenced } from '../platform/paging';
import { inTransaction, type Scope } from '../platform/services';
import { removeUnreportedCopies } from '../reports/photo-copies';
import type { Content } from '../reports/writings';
import { recordDecision, type Ruling } from './record-decision';

export interface Named {
  id: string;
  name: string;
}

/** Selects the `Named` whose id is in `column`, or null. */
export const named = (column: Sql): Sql =>
  sql`(SELECT json_build_object('id', id, 'name', display_name) FROM profiles WHERE id = ${column})`;

export interface StoredReport extends Sequenced {
  id: string;
  subject: Subject | null;
  subjectId: string | null;
  content: Content | null;
  location: string | null;
  reason: Ground;
  details: string;
  createdAt: string;
  author: Named | null;
  reporter: Named | null;
  /** The name and address that were typed on the web. */
  signature: string;
  reporterLanguage: Language | null;
  decisionId: string | null;
}

/** `selection` is a WHERE over `reports t`. */
export function selectReports(selection: Sql): Sql {
  return sql`
    SELECT id, seq, subject, subject_id AS "subjectId", content, location, reason, details, created_at AS "createdAt",
      ${named(sql`t.author_id`)} AS author, ${named(sql`t.reporter_id`)} AS reporter,
      concat_ws(', ', nullif(reporter_name, ''), reporter_email) AS signature, decision_id AS "decisionId",
      coalesce(reporter_language, (SELECT language FROM profiles WHERE id = t.reporter_id)) AS "reporterLanguage"
    FROM reports t WHERE ${selection}`;
}

/** Closes a report with words for its reporter, and nothing else. */
export function answerReport(
  outer: Scope,
  action: 'dismiss' | 'resolve',
  ruling: Ruling,
  reportId: string,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const answered = await recordDecision(scope, action, { ...ruling, reportId });
    if (answered === 0) throw new Refusal('not_found');
  });
}

/** Reports and notices go with their decision. */
export async function removeOldDecisions(scope: Scope): Promise<void> {
  const daysAgo = (days: number): Date => new Date(scope.now.getTime() - days * 86_400_000);
  await scope.db.run(sql`DELETE FROM decisions WHERE created_at < ${daysAgo(LIMITS.decisionDays)}`);
  await scope.db.run(sql`
    DELETE FROM suspensions s
    WHERE created_at < ${daysAgo(LIMITS.suspensionDays)} AND NOT EXISTS (SELECT FROM profiles WHERE suspension_id = s.id)`);
  await removeUnreportedCopies(scope);
}
