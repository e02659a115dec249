import {
  type Credentials,
  credentialsInput,
  type Session,
  type SignUpInput,
  signUpInput,
} from '@racord/domain/schemas/accounts';
import { type ReactNode, useEffect, useState } from 'react';
import { z } from 'zod';

import { SignInFields, SignUpFields, TermsLine } from '@/components/account/credential-fields';
import { Button } from '@/components/ui/button';
import { FormRefusal } from '@/components/ui/form';
import { Segments } from '@/components/ui/segments';
import { useDevice } from '@/context/DeviceContext';
import { useContactForm } from '@/hooks/use-contact-form';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useWords } from '@/hooks/use-words';
import { useSignIn, useSignUp } from '@/lib/api/auth';
import { beginSession, declineSession } from '@/lib/auth/lifecycle';
import { GUEST_DRAFT, NEW_DRAFT } from '@/lib/draft/state';
import { useSession } from '@/lib/session';

import { ContactFields } from './contact-fields';
import { DangerNotice } from './danger-notice';
import { DraftFrame } from './draft-frame';
import { SendingSheet } from './sending-sheet';
import { SummaryRows } from './summary-rows';

const WAYS_IN = ['signUp', 'signIn'] as const;

const signUpFields = signUpInput.omit({ role: true, language: true, phone: true });
/** One form serves both ways in, so that switching keeps what was typed. */
const signInFields = credentialsInput.extend({ displayName: z.string() });

/** Signing in starts the screens afresh. They then open at the summary of the adopted draft. */
const headForSummary = (sendAtOnce: boolean): void =>
  useSession.setState({
    heading: { name: 'DraftSummary', params: { draftId: NEW_DRAFT, sendAtOnce } },
  });

/** The last step for a guest: one press makes the account, or signs in, and posts. */
export function GuestSummary(): ReactNode {
  const { t, language } = useWords();
  const device = useDevice();
  const [wayIn, setWayIn] = useState<(typeof WAYS_IN)[number]>('signUp');
  const isNew = wayIn === 'signUp';
  const contact = useContactForm(GUEST_DRAFT, isNew);
  const form = useSavedForm<z.input<typeof signInFields>, Credentials | SignUpInput>(
    'guest-account',
    isNew
      ? signUpFields.transform((typed) => ({ ...typed, role: 'client' as const, language }))
      : signInFields,
    { displayName: '', email: '', password: '' },
  );

  // Resetting a forgotten password signs in too, and should lead back here.
  useEffect(() => {
    headForSummary(false);
    return () => useSession.setState({ heading: undefined });
  }, []);

  async function postAs(session: Session): Promise<void> {
    if (session.profile.role === 'client') {
      headForSummary(true);
      return beginSession(device, session);
    }
    form.setError('root', { message: t('draft.account.installer') });
    declineSession(session);
  }

  const signUp = useSignUp(postAs);
  const signIn = useSignIn(postAs);
  const busy = signUp.isPending || signIn.isPending;
  const send = useFormSubmit(form, {
    mutateAsync: (input) =>
      'role' in input ? signUp.mutateAsync(input) : signIn.mutateAsync(input),
  });

  async function submit(): Promise<void> {
    if (await contact.check()) send();
    else await form.trigger(['displayName', 'email', 'password'], { shouldFocus: true });
  }

  return (
    <DraftFrame
      title={t('draft.account.title')}
      hint={t('draft.account.hint')}
      footer={
        <Button
          needsNetwork
          label={t('draft.summary.post')}
          busy={busy}
          onPress={() => void submit()}
        />
      }
    >
      <DangerNotice draftId={GUEST_DRAFT} />
      <Segments
        options={WAYS_IN}
        value={wayIn}
        labelOf={(way) => t(`draft.account.${way}`)}
        onChange={(way) => {
          form.clearErrors();
          setWayIn(way);
        }}
      />
      <FormRefusal control={form.control} />
      {isNew ? <SignUpFields control={form.control} /> : <SignInFields control={form.control} />}
      <ContactFields {...contact} />
      {isNew && <TermsLine />}
      <SummaryRows caption={t('draft.account.request')} />
      {busy && <SendingSheet draftId={GUEST_DRAFT} />}
    </DraftFrame>
  );
}
