/**
 * The questions before a step that cannot be undone. None closes itself on success: the request
 * then no longer offers the step, and its screen stops drawing the sheet.
 */
import type { Application } from '@racord/domain/schemas/applications';
import type { CancelInput, ClientRequest, InstallerRequest } from '@racord/domain/schemas/requests';
import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Question } from '@/components/ui/confirm';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/overlay';
import { RadioList } from '@/components/ui/radio-list';
import { Text } from '@/components/ui/text';
import { useSubmit } from '@/hooks/use-submit';
import { useWords } from '@/hooks/use-words';
import { useWithdraw } from '@/lib/api/applications';
import { useBackOut, useCancel, useComplete } from '@/lib/api/request-steps';
import { reasonsToCancel } from '@/lib/requests/state';

export interface SheetProps<View> {
  request: View;
  onClose: () => void;
}

function StepQuestion({
  step,
  mutation,
  onClose,
}: {
  step: 'complete' | 'withdraw' | 'back_out';
  mutation: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
}): ReactNode {
  const { t } = useWords();
  const submit = useSubmit(mutation, () => undefined);
  return (
    <Question
      danger={step !== 'complete'}
      words={{ ...t(`question.${step}`, { returnObjects: true }), yes: t(`step.${step}`) }}
      busy={mutation.isPending || mutation.isSuccess}
      onYes={submit}
      onClose={onClose}
    />
  );
}

export function CompleteSheet({ request, onClose }: SheetProps<ClientRequest>): ReactNode {
  return <StepQuestion step="complete" mutation={useComplete(request.id)} onClose={onClose} />;
}

function BackOutSheet({ request, onClose }: SheetProps<InstallerRequest>): ReactNode {
  return <StepQuestion step="back_out" mutation={useBackOut(request.id)} onClose={onClose} />;
}

function WithdrawSheet(props: { application: Application; onClose: () => void }): ReactNode {
  const mutation = useWithdraw(props.application);
  return <StepQuestion step="withdraw" mutation={mutation} onClose={props.onClose} />;
}

export type WayOut = 'withdraw' | 'back_out';

export function WayOutSheet({
  step,
  request,
  onClose,
}: SheetProps<InstallerRequest> & { step: WayOut }): ReactNode {
  if (step === 'back_out') return <BackOutSheet request={request} onClose={onClose} />;
  return (
    request.myApplication && <WithdrawSheet application={request.myApplication} onClose={onClose} />
  );
}

/** For a card on another screen: withdraws a pending application, or backs out of accepted work. */
export function WayOutButton({ request }: { request: InstallerRequest }): ReactNode {
  const { t } = useWords();
  const [asked, setAsked] = useState<WayOut>();
  const step = request.actions.find((action) => action === 'withdraw' || action === 'back_out');
  return (
    step && (
      <>
        <Button
          grow
          compact
          needsNetwork
          kind="danger"
          label={t(`step.${step}`)}
          onPress={() => setAsked(step)}
        />
        {asked === step && (
          <WayOutSheet step={step} request={request} onClose={() => setAsked(undefined)} />
        )}
      </>
    )
  );
}

export function CancelSheet({ request, onClose }: SheetProps<ClientRequest>): ReactNode {
  const { t } = useWords();
  const [chosen, setChosen] = useState(request.backedOut ? 'backed_out' : undefined);
  const reasons = reasonsToCancel(request);
  const cancel = useCancel(request.id);
  const submit = useSubmit(cancel, (): CancelInput => ({
    reason: reasons.find((reason) => reason === chosen),
  }));
  return (
    <Sheet
      title={t('question.cancel.title')}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="secondary" label={t('common.notNow')} onPress={onClose} />
          <Button
            grow
            needsNetwork
            kind="danger"
            label={t('step.cancel')}
            busy={cancel.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="secondary">{t('question.cancel.text')}</Text>
      <Field label={t('cancelReason.why')}>
        <RadioList
          options={Object.fromEntries(reasons.map((one) => [one, t(`cancelReason.${one}`)]))}
          value={chosen}
          onChange={setChosen}
        />
      </Field>
    </Sheet>
  );
}
