import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';

interface Props extends Partial<ComponentProps<typeof Button>> {
  phone: string | null | undefined;
}

/** Call on a card, where the number itself has no room. Without a number there is no button. */
export function CompactCallButton({ phone, ...look }: Props): ReactNode {
  const { t } = useWords();
  return (
    phone && (
      <Button
        grow
        compact
        icon="phone-outline"
        label={t('step.call')}
        onPress={() => dial(phone)}
        {...look}
      />
    )
  );
}
