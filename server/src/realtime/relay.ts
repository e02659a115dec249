/** Turns the database's signals into frames for the sockets that this process holds. */
import { CLOSE_NOT_SIGNED_IN } from '@racord/domain/connection';
import type { ServerFrame } from '@racord/domain/schemas/socket';
import sql from 'sql-template-tag';

import { alertRows, toAlert } from '../alerts/queries';
import { endedSessions } from '../auth/sessions';
import type { Scope } from '../platform/services';
import { applicationRows } from '../requests/applications';
import type { Change } from './listener';
import { type OpenSockets, sendFrame } from './sockets';

const keysIn = (changes: Change[], table: string): string[] =>
  changes.filter((change) => change.table === table).map(({ key }) => key);

function closeSessions({ bySession }: OpenSockets, sessionHashes: string[]): void {
  for (const socket of sessionHashes.flatMap((hash) => bySession.get(hash)))
    socket.close(CLOSE_NOT_SIGNED_IN);
}

async function framesByKey(scope: Scope, changes: Change[]): Promise<Map<string, ServerFrame>> {
  const frames = new Map<string, ServerFrame>();
  const alertIds = keysIn(changes, 'notifications');
  const applicationIds = keysIn(changes, 'applications');
  if (alertIds.length > 0) {
    for (const row of await alertRows(scope, sql`n.id = ANY (${alertIds})`)) {
      frames.set(row.id, { type: 'notification.created', notification: toAlert(row) });
    }
  }
  if (applicationIds.length > 0) {
    for (const { seq, ...application } of await applicationRows(
      scope,
      sql`a.id = ANY (${applicationIds})`,
    )) {
      frames.set(application.id, { type: 'application.updated', application });
    }
  }
  return frames;
}

export async function relay(scope: Scope, sockets: OpenSockets, changes: Change[]): Promise<void> {
  closeSessions(sockets, keysIn(changes, 'sessions'));
  const ours = changes.filter(({ userId }) => sockets.byUser.get(userId).length > 0);
  try {
    const frames = await framesByKey(scope, ours);
    for (const { key, userId } of ours) {
      const frame = frames.get(key);
      if (frame) sendFrame(sockets.byUser.get(userId), frame);
    }
  } catch (error) {
    // Their phones reconnect, which succeeds once the database answers, and then catch up.
    for (const socket of ours.flatMap(({ userId }) => sockets.byUser.get(userId)))
      socket.terminate();
    throw error;
  }
}

/** After a gap in the signals: closes what was revoked meanwhile, and has the rest refetch. */
export async function catchUp(scope: Scope, sockets: OpenSockets): Promise<void> {
  const behind = sockets.byUser.all();
  closeSessions(sockets, await endedSessions(scope, sockets.bySession.keys()));
  sendFrame(behind, { type: 'ready' });
}
