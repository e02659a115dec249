import { readEmail } from '@racord/domain/email';
import { POPULAR_DOMAINS, POPULAR_TLDS, run as suggest } from '@zootools/email-spell-checker';
import type { ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';

import { FormField, type InForm } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { useWords } from '@/hooks/use-words';

/** With those of Romanians in Moldova and Italy, which would otherwise be taken for mistakes. */
const KNOWN = {
  domains: [...POPULAR_DOMAINS, 'libero.it'],
  topLevelDomains: [...POPULAR_TLDS, 'md'],
};

export interface FieldsProps<Typed extends FieldValues, Valid> extends InForm<Typed, Valid> {
  /** For a form that ends with these fields. */
  onSubmitEditing?: () => void;
}

/** An address, with an offer to mend a likely mistake. It never refuses one for that. */
export function EmailField<Typed extends { email: string }, Valid>({
  control,
  onSubmitEditing,
}: FieldsProps<Typed, Valid>): ReactNode {
  const { t } = useWords();
  const name = 'email' as Path<Typed>;
  const { value, onChange } = useController({ control, name }).field;
  const address = readEmail(value);
  const likely = 'value' in address && suggest({ ...KNOWN, email: address.value });
  return (
    <>
      <FormField
        control={control}
        name={name}
        kind="email"
        label={t('auth.email')}
        onSubmitEditing={onSubmitEditing}
      />
      {likely && (
        <Notice
          tone="warning"
          icon="spellcheck"
          text={t('auth.didYouMean', { domain: likely.domain })}
          action={{ label: t('auth.useSuggestion'), onPress: () => onChange(likely.full) }}
        />
      )}
    </>
  );
}
