import { LIMITS } from '@racord/domain/limits';
import type { ReactNode } from 'react';

import { FormField } from '@/components/ui/form';
import { Column } from '@/components/ui/layout';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import type { ContactForm } from '@/hooks/use-contact-form';
import { useDraftStep } from '@/hooks/use-draft-step';
import { useWords } from '@/hooks/use-words';

export function ContactFields({ control, hasContact, asksPhone }: ContactForm): ReactNode {
  const { t } = useWords();
  const { change } = useDraftStep();
  const phoneField = (
    <Column gap="xs">
      <FormField
        control={control}
        name="phone"
        kind="phone"
        autoComplete={hasContact ? 'off' : 'tel'}
        label={t('account.phone')}
      />
      {/* Not the field's hint, which gives way to an error just when it is needed. */}
      <Text variant="meta" color="secondary">
        {t('draft.contact.phoneHint')}
      </Text>
    </Column>
  );
  return (
    <>
      {asksPhone && !hasContact && phoneField}
      <RowGroup>
        <ActionRow
          icon="account-arrow-right-outline"
          label={t('draft.contact.other')}
          detail={t('draft.contact.otherHint')}
          on={hasContact}
          onPress={() => change({ hasContact: !hasContact })}
        />
      </RowGroup>
      {hasContact && (
        <>
          <FormField
            control={control}
            name="contactName"
            autoCapitalize="words"
            limit={LIMITS.name}
            label={t('draft.contact.name')}
          />
          {phoneField}
        </>
      )}
    </>
  );
}
