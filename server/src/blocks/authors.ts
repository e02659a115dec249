/** Who wrote something, for a caller who can see it and wants to block or report them. */
import type { Target } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';

import { readInstaller, requireInstaller } from '../installers/queries';
import { Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import type { Scope } from '../platform/services';
import { readClientRequest } from '../requests/client-view';
import { areaRequests } from '../requests/installer-view';
import { readReview } from '../reviews/queries';

export interface Author {
  /** Null once they have deleted their account. */
  authorId: string | null;
  /** All that the caller knows them by. */
  label: string;
}

type Finder = (scope: Scope, caller: Caller, id: string) => Promise<Author>;

const FINDERS: Record<Target['subject'], Finder> = {
  async installer(scope, _caller, id) {
    return { authorId: id, label: (await readInstaller(scope, id)).displayName };
  },

  application: ({ db }, caller, id) =>
    db.one(sql`
      SELECT p.id AS "authorId", p.display_name AS label
      FROM applications a JOIN requests r ON r.id = a.request_id JOIN profiles p ON p.id = a.installer_id
      WHERE a.id = ${id} AND ${caller.id} IN (r.client_id, p.id)`),

  async request(scope, caller, id) {
    if (caller.role === 'client') await readClientRequest(scope, caller.id, id);
    else if ((await areaRequests(scope, caller.id, [id])).length === 0)
      throw new Refusal('not_found');
    return scope.db.one(
      sql`SELECT client_id AS "authorId", title AS label FROM requests WHERE id = ${id}`,
    );
  },

  async review(scope, _caller, id) {
    const { authorId, installerId } = await scope.db.one<Author & { installerId: string }>(
      sql`SELECT client_id AS "authorId", installer_id AS "installerId" FROM reviews WHERE id = ${id}`,
    );
    await requireInstaller(scope, installerId);
    return { authorId, label: (await readReview(scope, id)).authorName ?? '' };
  },
};

/** What the caller cannot see is a 404, and their own words a 403. */
export async function findAuthor(
  scope: Scope,
  caller: Caller,
  { subject, id }: Target,
): Promise<Author> {
  const author = await FINDERS[subject](scope, caller, id);
  if (author.authorId === caller.id) throw new Refusal('forbidden');
  return author;
}
