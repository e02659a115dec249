import {
  nextPeriod,
  nextPeriodInput,
  periodList,
  periodListInput,
  schedule,
} from '@racord/domain/schemas/availability';

import { INSTALLERS, type Routes } from '../platform/routes';
import { setInactivePeriods, setNextPeriod } from './inactive-periods';
import { saveSchedule } from './save-schedule';

export const availabilityRoutes: Routes = async (app) => {
  app.put(
    '/me/schedule',
    { config: INSTALLERS, schema: { body: schedule, response: { 200: schedule } } },
    async ({ scope, caller, body }) => {
      await saveSchedule(scope, caller.id, body.slots);
      return body;
    },
  );

  app.put(
    '/me/inactive',
    { config: INSTALLERS, schema: { body: nextPeriodInput, response: { 200: nextPeriod } } },
    ({ scope, caller, body }) => setNextPeriod(scope, caller.id, body),
  );

  app.put(
    '/me/inactive-periods',
    { config: INSTALLERS, schema: { body: periodListInput, response: { 200: periodList } } },
    async ({ scope, caller, body }) => ({
      periods: await setInactivePeriods(scope, caller.id, body.periods),
    }),
  );
};
