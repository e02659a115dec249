import type { Profile } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useProfile } from '@/lib/api/account';

const REMEDIES = {
  none: 'EmailChange',
  pending: 'EmailConfirm',
  missing: 'EmailChange',
  unconfirmed: 'EmailConfirm',
} as const;

function troubleOf(profile: Profile): keyof typeof REMEDIES | undefined {
  if (!profile.email) return 'none';
  if (profile.pendingEmail) return 'pending';
  if (profile.mailboxMissing) return 'missing';
  return profile.emailConfirmed ? undefined : 'unconfirmed';
}

/** What is unsettled about the account's address, if anything, and the way to settle it. */
export function EmailNotice(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const profile = useProfile().data;
  const trouble = profile && troubleOf(profile);
  return (
    trouble && (
      <Notice
        tone="warning"
        icon="email-alert-outline"
        text={t(`email.trouble.${trouble}.text`, { email: profile.pendingEmail ?? profile.email })}
        action={{
          label: t(`email.trouble.${trouble}.action`),
          onPress: () => go.navigate(REMEDIES[trouble]),
        }}
      />
    )
  );
}
