/** A card says how things stood when it was sent. These say how they stand now. */
import type { InstallerCard } from '@racord/domain/schemas/installers';

export function isAvailableAt({ availableUntil }: InstallerCard, now: Date): boolean {
  return availableUntil !== null && now.getTime() < Date.parse(availableUntil);
}

export function isInactiveAt({ inactiveUntil }: InstallerCard, now: Date): boolean {
  return inactiveUntil !== null && now.getTime() <= Date.parse(inactiveUntil);
}

/** Only such an installer is found by a search. */
export function isListedAt(card: InstallerCard, now: Date): boolean {
  return card.isPublished && !isInactiveAt(card, now);
}
