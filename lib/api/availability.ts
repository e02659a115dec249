import type { InactivePeriod } from '@racord/domain/inactive-period';
import type { Slot } from '@racord/domain/schemas/availability';

import { type Change, useChange } from './cache';
import { call } from './client';

export function useSaveSchedule(): Change<Slot[]> {
  return useChange((slots) => call('PUT', '/me/schedule', { body: { slots } }), {
    refreshes: ['installers'],
  });
}

export function useSetInactivePeriod(): Change<InactivePeriod> {
  return useChange((body) => call('PUT', '/me/inactive', { body }), {
    refreshes: ['account', 'installers'],
  });
}
