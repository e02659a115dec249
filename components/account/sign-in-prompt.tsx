import type { ReactNode } from 'react';

import type { DrawingName } from '@/components/ui/drawings';
import { Scroller } from '@/components/ui/scroller';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';

/** What a guest sees in place of a tab that needs an account. */
export function SignInPrompt({ drawing, hint }: { drawing: DrawingName; hint: string }): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    <Scroller>
      <EmptyState
        drawing={drawing}
        title={t('auth.needed')}
        hint={hint}
        action={{ label: t('auth.signIn'), onPress: go.signInFirst }}
      />
    </Scroller>
  );
}
