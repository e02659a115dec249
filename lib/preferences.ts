import { language } from '@racord/domain/schemas/accounts';
import { z } from 'zod';

import { createSavedStore } from './saved-state';

const preferences = z
  .object({
    /** Unset until the person picks one; the phone's language decides until then. */
    language,
    browsesAsGuest: z.boolean(),
    askedToNotify: z.boolean(),
    installationId: z.string(),
  })
  .partial();

export const usePreferences = createSavedStore(
  { name: 'preferences', personal: false, version: 1, schema: preferences },
  {},
);
