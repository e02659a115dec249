/** The applications to a request, as its client compares them. */
import { byRating } from '@racord/domain/rating';
import type { Application } from '@racord/domain/schemas/applications';
import type { ReceivedApplication } from '@racord/domain/schemas/requests';

export const APPLICATION_SORTS = ['price', 'rating', 'distance'] as const;
export type ApplicationSort = (typeof APPLICATION_SORTS)[number];

type Comparison = (a: ReceivedApplication, b: ReceivedApplication) => number;

const LAST = Number.MAX_SAFE_INTEGER;

const COMPARISONS: Record<ApplicationSort, Comparison> = {
  price: (a, b) => (a.priceEstimateRon ?? LAST) - (b.priceEstimateRon ?? LAST),
  rating: (a, b) => byRating(a.installer, b.installer),
  distance: ({ installer: a }, { installer: b }) => (a.distanceKm ?? LAST) - (b.distanceKm ?? LAST),
};

export const isPending = ({ status }: Application): boolean => status === 'pending';

export const isAccepted = ({ status }: Application): boolean => status === 'accepted';

/** Ties stay in the order in which they came. */
export function sortApplications(
  applications: ReceivedApplication[],
  sort: ApplicationSort,
): ReceivedApplication[] {
  return [...applications].sort(COMPARISONS[sort]);
}

/** Undefined unless two prices differ. */
export function priceRange(applications: Application[]): { low: number; high: number } | undefined {
  const prices = applications.flatMap(({ priceEstimateRon }) => priceEstimateRon ?? []);
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  return low < high ? { low, high } : undefined;
}
