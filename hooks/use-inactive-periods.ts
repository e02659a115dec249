import { type InactivePeriod, periodsLeft, presentPeriod } from '@racord/domain/inactive-periods';

import { useProfile } from '@/lib/api/account';

import { useNow } from './use-now';

/** The installer's own periods. They begin and end by the clock, with no call to the server. */
export function useInactivePeriods(): InactivePeriod[] {
  return periodsLeft(useProfile().data?.inactivePeriods ?? [], useNow());
}

export function usePresentPeriod(): InactivePeriod | undefined {
  return presentPeriod(useInactivePeriods(), useNow());
}
