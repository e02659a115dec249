import type { Review, ReviewInput } from '@racord/domain/schemas/reviews';
import sql from 'sql-template-tag';

import { notify } from '../notifications/notify';
import { Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { transition } from '../requests/transition';
import { readReview } from './queries';

export function writeReview(
  outer: Scope,
  client: Caller,
  requestId: string,
  input: ReviewInput,
): Promise<Review> {
  return inTransaction(outer, async (scope) => {
    const { db, now } = scope;
    const { assignedInstallerId: installerId } = await transition(
      scope,
      client,
      requestId,
      'review',
    );
    // Locked in a statement of its own, so that the recount below sees a review that got in first.
    const installer = await db.first(
      sql`SELECT FROM installers WHERE id = ${installerId} FOR NO KEY UPDATE`,
    );
    if (!installer) throw new Refusal('installer_gone');
    const created = await db.first<{ id: string }>(sql`
      INSERT INTO reviews (request_id, installer_id, client_id, stars, comment, created_at)
      VALUES (${requestId}, ${installerId}, ${client.id}, ${input.stars}, ${input.comment}, ${now})
      ON CONFLICT (request_id) DO NOTHING RETURNING id`);
    if (!created) throw new Refusal('already_reviewed');
    await db.run(sql`
      UPDATE installers i
      SET (rating_avg, rating_count) = (SELECT avg(stars), count(*) FROM reviews WHERE installer_id = i.id)
      WHERE id = ${installerId}`);
    await notify(scope, 'review_received', requestId, [installerId]);
    return readReview(scope, created.id);
  });
}
