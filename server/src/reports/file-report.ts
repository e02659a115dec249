import type { Report, ReportInput } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { digest } from '../auth/hashing';
import { findAuthor } from '../blocks/authors';
import { queueMail } from '../mail/outbox';
import { spend, trySpend } from '../platform/allowances';
import { addJob } from '../platform/jobs';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { copyPhotos } from './photo-copies';
import type { WebReportInput } from './web-report';
import { REPORT_WORDING } from './wording';
import { findWriting, idWithin } from './writings';

interface Filing
  extends
    Pick<ReportInput, 'reason' | 'details'>,
    Partial<Pick<WebReportInput, 'location' | 'name' | 'email'>> {
  reporterId?: string;
  language?: Language;
  /** What the reporter knows the subject by. */
  label: string;
}

async function storeReport(
  scope: Scope,
  subjectId: string | null,
  filing: Filing,
): Promise<Report> {
  const writing = await findWriting(scope, subjectId);
  await copyPhotos(scope, writing?.content.photoIds ?? []);
  await addJob(scope, 'announce_queue', {});
  return scope.db.one(sql`
    INSERT INTO reports (subject, subject_id, author_id, content, reason, details, label, location,
      reporter_id, reporter_name, reporter_email, reporter_language, created_at)
    VALUES (${writing?.subject}, ${writing?.id}, ${writing?.authorId}, ${writing?.content}, ${filing.reason},
      ${filing.details ?? ''}, ${filing.label}, ${filing.location},
      ${filing.reporterId}, ${filing.name}, ${filing.email}, ${filing.language}, ${scope.now})
    ON CONFLICT (subject_id, reporter_id, md5(content::text)) WHERE decision_id IS NULL
    DO UPDATE SET reason = excluded.reason, details = coalesce(nullif(excluded.details, ''), reports.details)
    RETURNING id, created_at AS "createdAt"`);
}

/** A second report of the same content, while the first still waits, corrects that one. */
export function fileReport(outer: Scope, caller: Caller, input: ReportInput): Promise<Report> {
  return inTransaction(outer, async (scope) => {
    const { label } = await findAuthor(scope, caller, input);
    await spend(scope, 'report', caller.id);
    return storeReport(scope, input.id, { ...input, label, reporterId: caller.id });
  });
}

/** Neither the answer nor any mail says whether the location named something that exists. */
export function fileWebReport(
  outer: Scope,
  input: WebReportInput,
  language: Language,
  networkAddress: string,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await spend(scope, 'web_report', digest(networkAddress));
    await storeReport(scope, idWithin(input.location), { ...input, language, label: '' });
    // Nobody has proved the address, so it gets few receipts, and they repeat nothing that was typed.
    if (!input.email || !(await trySpend(scope, 'report_receipt', digest(input.email)))) return;
    const { subject, body } = REPORT_WORDING[language].receipt;
    await queueMail(scope, { to: input.email, language, subject, body: [body] });
  });
}
