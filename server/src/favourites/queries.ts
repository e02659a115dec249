import type { Page } from '@racord/domain/schemas/envelopes';
import type { FavouriteState, InstallerCard } from '@racord/domain/schemas/installers';
import type { CardsQuery } from '@racord/domain/schemas/search';
import sql from 'sql-template-tag';

import { cardColumns, type CardRow, toCard } from '../installers/cards';
import { IS_VISIBLE } from '../installers/conditions';
import { requireInstaller } from '../installers/queries';
import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';

/** Only the client's own blocks count here: a favourite that vanished would give the other's away. */
export async function listFavourites(
  { db, now, config }: Scope,
  clientId: string,
  query: CardsQuery,
): Promise<Page<InstallerCard>> {
  const rows = await db.rows<CardRow & Sequenced>(sql`
    SELECT ${cardColumns(now)}, f.seq
    FROM favourites f JOIN installers i ON i.id = f.installer_id JOIN profiles p USING (id)
    WHERE f.client_id = ${clientId} AND ${IS_VISIBLE}
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = f.client_id AND blocked_id = i.id)
      ${newestFirst('f', query)}`);
  return toPage(rows, query.limit, bySequence, (row) => toCard(config, row, query.origin));
}

export function readFavourite(
  { db }: Scope,
  clientId: string,
  installerId: string,
): Promise<FavouriteState> {
  return db.one(sql`
    SELECT EXISTS (SELECT FROM favourites WHERE client_id = ${clientId} AND installer_id = ${installerId}) AS saved`);
}

export async function addFavourite(
  scope: Scope,
  clientId: string,
  installerId: string,
): Promise<void> {
  await requireInstaller(scope, installerId);
  await scope.db.run(sql`
    INSERT INTO favourites (client_id, installer_id, created_at)
    VALUES (${clientId}, ${installerId}, ${scope.now}) ON CONFLICT DO NOTHING`);
}

export function removeFavourite(
  { db }: Scope,
  clientId: string,
  installerId: string,
): Promise<void> {
  return db.run(
    sql`DELETE FROM favourites WHERE client_id = ${clientId} AND installer_id = ${installerId}`,
  );
}
