/** How far an open request has come, and what its client can do about a silence. */
import { LIMITS } from '@racord/domain/limits';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ClientRequest } from '@racord/domain/schemas/requests';

import { isPending } from './applications';

export const SUGGESTED_INSTALLERS = 5;

interface Progress {
  counts: { alerted: number; opened: number; pending: number };
  /** Why no application is pending. Undefined while one is. */
  silence?: 'nobodyFits' | 'allDeclined' | 'tooLong' | 'early';
}

function reasonForSilence(request: ClientRequest, now: Date): Progress['silence'] {
  if (request.notifiedCount === 0) return 'nobodyFits';
  if (request.declinedCount >= request.notifiedCount) return 'allDeclined';
  const waitedMinutes = (now.getTime() - Date.parse(request.createdAt)) / 60_000;
  const patience = LIMITS.silentMinutes[request.urgent ? 'urgent' : 'otherwise'];
  return waitedMinutes >= patience ? 'tooLong' : 'early';
}

export function progressOf(request: ClientRequest, now: Date): Progress {
  const pending = request.applications.filter(isPending).length;
  // The server counts openings among those alerted, and an applicant need not be one of them.
  const opened = Math.max(request.openedCount, request.applications.length);
  return {
    counts: { alerted: request.notifiedCount, opened, pending },
    silence: pending > 0 ? undefined : reasonForSilence(request, now),
  };
}

/** The first few of `found`, each once, with those on duty first. */
export function whomToCall(request: ClientRequest, found: InstallerCard[]): InstallerCard[] {
  return [...new Map(found.map((installer) => [installer.id, installer])).values()]
    .filter(({ id }) => !request.leftOutInstallerIds.includes(id))
    .slice(0, SUGGESTED_INSTALLERS)
    .sort((a, b) => Number(b.availableNow) - Number(a.availableNow));
}
