import type { Profile } from '@racord/domain/schemas/accounts';

import { changeProfile } from '../api/account';
import { queryClient, readOptions } from '../api/cache';
import { currentLanguage } from '../i18n';
import { useSession } from '../session';

/** Has mail follow the language that the app shows. If it fails, the next connection tries again. */
export async function shareLanguage(): Promise<void> {
  if (!useSession.getState().account) return;
  const language = currentLanguage();
  await queryClient
    .query(readOptions<Profile>('account', '/me'))
    .then((profile) => (profile.language === language ? undefined : changeProfile({ language })))
    .catch(() => undefined);
}
