import type { Profile } from '@racord/domain/schemas/accounts';

import { changeProfile } from '../api/account';
import { queryClient } from '../api/cache';
import { apiQueryOptions } from '../api/queries';
import { currentLanguage } from '../i18n';
import { useSession } from '../session';

/** Has mail follow the language that the app shows. If it fails, the next connection tries again. */
export async function shareLanguage(): Promise<void> {
  if (!useSession.getState().account) return;
  const language = currentLanguage();
  await queryClient
    .query(apiQueryOptions<Profile>('account', '/me'))
    .then((profile) => (profile.language === language ? undefined : changeProfile({ language })))
    .catch(() => undefined);
}
