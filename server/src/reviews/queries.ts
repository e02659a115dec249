import { reviewSignature } from '@racord/domain/names';
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import { type Review, review } from '@racord/domain/schemas/reviews';
import sql from 'sql-template-tag';

import { requireInstaller } from '../installers/queries';
import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';

const SELECT_REVIEWS = sql`
  SELECT v.id, v.seq, v.stars, v.comment, author.display_name AS "authorName", v.created_at AS "createdAt"
  FROM reviews v LEFT JOIN profiles author ON author.id = v.client_id`;

const signed = (row: Review): Review => ({
  ...row,
  authorName: row.authorName && reviewSignature(row.authorName),
});

export async function readReview({ db }: Scope, id: string): Promise<Review> {
  return signed(await db.one(sql`${SELECT_REVIEWS} WHERE v.id = ${id}`));
}

export async function allReviewsOf({ db }: Scope, installerId: string): Promise<Review[]> {
  const rows = await db.rows(
    sql`${SELECT_REVIEWS} WHERE v.installer_id = ${installerId} ORDER BY v.seq`,
  );
  return review.array().parse(rows).map(signed);
}

export async function listReviews(
  scope: Scope,
  installerId: string,
  query: PageQuery,
): Promise<Page<Review>> {
  await requireInstaller(scope, installerId);
  const rows = await scope.db.rows<Review & Sequenced>(sql`
    ${SELECT_REVIEWS} WHERE v.installer_id = ${installerId} ${newestFirst('v', query)}`);
  return toPage(rows, query.limit, bySequence, signed);
}
