import type { InstallerCard } from './schemas/installers';

type Rated = Pick<InstallerCard, 'ratingAvg' | 'ratingCount'>;

/** Best first, as the server orders them: by average, then by count, with the unrated last. */
export function byRating(a: Rated, b: Rated): number {
  return (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0) || b.ratingCount - a.ratingCount;
}
