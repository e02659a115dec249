import { inactiveInput, inactivePeriod, schedule } from '@racord/domain/schemas/availability';

import { setInactivePeriod } from './inactive-periods';
import { saveSchedule } from './save-schedule';
import { INSTALLERS, type Routes } from '../platform/routes';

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
    { config: INSTALLERS, schema: { body: inactiveInput, response: { 200: inactivePeriod } } },
    ({ scope, caller, body }) => setInactivePeriod(scope, caller.id, body),
  );
};
