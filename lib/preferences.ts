import { language } from '@racord/domain/schemas/accounts';
import { z } from 'zod';

import { createSavedStore } from './saved-state';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const preferences = z
  .object({
    /** Unset until the person picks one; the phone's language decides until then. */
    language,
    theme: z.enum(THEME_CHOICES),
    browsesAsGuest: z.boolean(),
    askedToNotify: z.boolean(),
    installationId: z.string(),
  })
  .partial();

export const usePreferences = createSavedStore(
  { name: 'preferences', personal: false, version: 1, schema: preferences },
  {},
);

export const useThemeChoice = (): (typeof THEME_CHOICES)[number] =>
  usePreferences(({ theme = 'system' }) => theme);
