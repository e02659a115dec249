import type { Language } from '@racord/domain/wording/languages';

import { createSavedStore } from './saved-state';

interface Preferences {
  /** Unset until the person picks one; the phone's language decides until then. */
  language?: Language;
  browsesAsGuest?: boolean;
  askedToNotify?: boolean;
  installationId?: string;
}

export const usePreferences = createSavedStore<Preferences>(
  { name: 'preferences', personal: false },
  {},
);
