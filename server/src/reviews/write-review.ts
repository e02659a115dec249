import type { Review, ReviewInput } from '@racord/domain/schemas/reviews';
import sql from 'sql-template-tag';

import { inTransaction, type Scope } from '../platform/services';
import { lockRequest, takeAction } from '../requests/transition';
import { readReview } from './queries';

/** A trigger recounts the installer's rating. */
export function writeReview(
  outer: Scope,
  clientId: string,
  requestId: string,
  { stars, comment }: ReviewInput,
): Promise<Review> {
  return inTransaction(outer, async (scope) => {
    const request = await lockRequest(scope, requestId, clientId);
    await takeAction(scope, request, 'review');
    const { id } = await scope.db.one<{ id: string }>(sql`
      INSERT INTO reviews (request_id, installer_id, client_id, stars, comment, created_at)
      VALUES (${requestId}, ${request.assigneeId}, ${clientId}, ${stars}, ${comment}, ${scope.now}) RETURNING id`);
    return readReview(scope, id);
  });
}
