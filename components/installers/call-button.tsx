import { formatPhone } from '@racord/domain/phone';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';

/** Without a number there is no button. */
export function CallButton({
  phone,
  disabled,
}: {
  phone: string | null | undefined;
  disabled?: boolean;
}): ReactNode {
  const { t } = useWords();
  return (
    phone && (
      <Button
        grow
        icon="phone-outline"
        label={t('common.call', { phone: formatPhone(phone) })}
        disabled={disabled}
        onPress={() => dial(phone)}
      />
    )
  );
}
