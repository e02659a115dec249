/** The fields of signing up and in, for any form that has them. */
import { LIMITS } from '@racord/domain/limits';
import type { Credentials } from '@racord/domain/schemas/accounts';
import type { ReactNode } from 'react';
import { type Path, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { space } from '@/lib/theme';

import { EmailField, type FieldsProps } from './email-field';

export function SignUpFields<Typed extends Credentials & { displayName: string }, Valid>({
  control,
  onSubmitEditing,
}: FieldsProps<Typed, Valid>): ReactNode {
  const { t } = useWords();
  return (
    <>
      <FormField
        control={control}
        name={'displayName' as Path<Typed>}
        kind="name"
        limit={LIMITS.name}
        label={t('account.name')}
      />
      <EmailField control={control} />
      <FormField
        control={control}
        name={'password' as Path<Typed>}
        kind="newPassword"
        label={t('auth.password')}
        hint={t('password.rule')}
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}

export function SignInFields<Typed extends Credentials, Valid>({
  control,
  onSubmitEditing,
}: FieldsProps<Typed, Valid>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const email: string = useWatch({ control, name: 'email' as Path<Typed> });
  return (
    <>
      <EmailField control={control} />
      <Column>
        <FormField
          control={control}
          name={'password' as Path<Typed>}
          kind="password"
          label={t('auth.password')}
          onSubmitEditing={onSubmitEditing}
        />
        <Row style={{ justifyContent: 'flex-end' }}>
          <Button
            kind="link"
            label={t('password.forgot')}
            onPress={() => go.navigate('PasswordForgot', { email })}
          />
        </Row>
      </Column>
    </>
  );
}

/** It belongs beside every button that creates an account. */
export function TermsLine(): ReactNode {
  const { t } = useWords();
  const go = useGo();
  return (
    <Column>
      <Text variant="meta" color="secondary">
        {t('auth.acceptsTerms')}
      </Text>
      <Row wrap style={{ columnGap: space.lg, rowGap: 0 }}>
        <Button kind="link" label={t('account.terms')} onPress={() => go.navigate('Terms')} />
        <Button kind="link" label={t('account.privacy')} onPress={() => go.navigate('Privacy')} />
      </Row>
    </Column>
  );
}
