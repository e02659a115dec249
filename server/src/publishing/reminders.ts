/** One mail, a week before an unused profile lapses. */
import { LIMITS } from '@racord/domain/limits';
import { formatsFor } from '@racord/domain/wording/format';
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { IS_VISIBLE, isPublished } from '../installers/conditions';
import { queueMail } from '../mail/outbox';
import { pageUrl } from '../platform/page/frame';
import { inTransaction, type Scope } from '../platform/services';
import { LAPSE_WORDING } from './wording';

const BATCH = 100;

interface Reminded {
  id: string;
  lapsesAt: string;
  email: string;
  language: Language;
  token: string;
}

function takeBatch({ db, now }: Scope): Promise<Reminded[]> {
  return db.rows(sql`
    UPDATE installers i SET reminded = true FROM profiles p
    WHERE p.id = i.id AND i.id = ANY (ARRAY(
      SELECT id FROM installers i
      WHERE mail_reaches AND NOT reminded AND ${isPublished(now)} AND ${IS_VISIBLE}
        AND lapses_at <= ${now}::timestamptz + make_interval(hours => ${LIMITS.unusedDays.notice * 24})
      ORDER BY lapses_at LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED))
    RETURNING i.id, i.lapses_at AS "lapsesAt", p.email, p.language, p.unsubscribe_token AS token`);
}

async function remind(
  scope: Scope,
  { id, email, language, token, lapsesAt }: Reminded,
): Promise<void> {
  const words = LAPSE_WORDING[language];
  const body = [
    words.warning(formatsFor(language).day(lapsesAt, scope.now)),
    { button: words.keep, url: pageUrl(scope.config, `/keep/${token}`, language) },
    { note: words.nothingLost },
  ];
  await queueMail(scope, { to: email, language, subject: words.question, body }, { userId: id });
}

export async function remindBeforeLapse(outer: Scope): Promise<void> {
  const taken = await inTransaction(outer, async (scope) => {
    const batch = await takeBatch(scope);
    for (const installer of batch) await remind(scope, installer);
    return batch.length;
  });
  if (taken === BATCH) await remindBeforeLapse(outer);
}
