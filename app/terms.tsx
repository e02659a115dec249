import { hasAcceptedTerms, TERMS, TERMS_VERSION } from '@racord/domain/wording/terms';
import type { ReactNode } from 'react';

import { DocumentScreen } from '@/components/account/document-screen';
import { Button } from '@/components/ui/button';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useChangeProfile, useProfile } from '@/lib/api/account';
import type { ScreenProps } from '@/lib/routes';

export default function TermsScreen({ navigation }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useWords();
  const profile = useProfile().data;
  const change = useChangeProfile();
  const accept = useSubmit(change, () => ({ termsVersion: TERMS_VERSION }), {
    onSuccess: () => navigation.goBack(),
  });
  const footer = profile && !hasAcceptedTerms(profile) && (
    <Button
      needsNetwork
      label={t('account.acceptTerms')}
      busy={change.isPending}
      onPress={accept}
    />
  );
  return <DocumentScreen document={TERMS} footer={footer} />;
}
