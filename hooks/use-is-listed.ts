import type { InstallerCard } from '@racord/domain/schemas/installers';

import { useClock } from '@/lib/clock';
import { isListedAt } from '@/lib/search/availability';

/** Unlike `useNow`, it draws a card again only when the answer changes. */
export function useIsListed(installer: InstallerCard | undefined): boolean {
  return useClock(({ now }) => installer !== undefined && isListedAt(installer, now));
}
