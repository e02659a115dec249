import { LIMITS } from '@racord/domain/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { CategoryChips } from '@/components/installers/category-chips';
import { SetupFrame } from '@/components/setup/setup-frame';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { FormField } from '@/components/ui/form';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useWords } from '@/hooks/use-words';
import { changeSetup, serviceFields, useSetup } from '@/lib/installer-setup';
import type { ScreenProps } from '@/lib/routes';

export default function SetupServicesScreen({
  navigation,
}: ScreenProps<'SetupServices'>): ReactNode {
  const { t } = useWords();
  const { categories, description } = useSetup();
  const { control, whenValid } = useSchemaForm(
    serviceFields,
    { categories, description },
    changeSetup,
  );
  const { field, fieldState } = useController({ control, name: 'categories' });
  const next = whenValid(() => {
    changeSetup({ step: 'SetupArea' });
    navigation.navigate('SetupArea');
  });
  return (
    <SetupFrame
      title={t('setup.services')}
      hint={t('setup.servicesHint')}
      footer={<Button label={t('common.next')} onPress={next} />}
    >
      <Field
        label={t('filters.categories')}
        hint={t('search.waterOrSanitary')}
        problem={fieldState.error?.message}
      >
        <CategoryChips chosen={field.value} onChange={field.onChange} />
      </Field>
      <FormField
        control={control}
        name="description"
        multiline
        limit={LIMITS.description}
        label={t('setup.description')}
        placeholder={t('setup.descriptionExample')}
      />
    </SetupFrame>
  );
}
