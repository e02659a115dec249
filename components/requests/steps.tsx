/** The controls for the steps that the resolver offers. */
import { formatPhone } from '@racord/domain/phone';
import { type ReactNode, useState } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/overlay';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { useWords } from '@/hooks/use-words';
import type { AnyRequest } from '@/lib/api/requests';
import { dial } from '@/lib/dial';
import { phoneToCall } from '@/lib/requests/contact';
import type { Step } from '@/lib/requests/state';

const LOOKS: Record<Step, { icon: IconName; isDestructive?: true; worksOffline?: true }> = {
  call: { icon: 'phone-outline', worksOffline: true },
  edit: { icon: 'pencil-outline', worksOffline: true },
  replace: { icon: 'account-search-outline', worksOffline: true },
  repost: { icon: 'refresh', worksOffline: true },
  complete: { icon: 'check' },
  review: { icon: 'star-outline' },
  cancel: { icon: 'cancel', isDestructive: true },
  apply: { icon: 'send-outline' },
  revise: { icon: 'pencil-outline' },
  decline: { icon: 'eye-off-outline' },
  undo_decline: { icon: 'eye-outline' },
  withdraw: { icon: 'undo', isDestructive: true },
  back_out: { icon: 'account-cancel-outline', isDestructive: true },
};

interface Props {
  request: AnyRequest;
  steps: Step[];
  /** Hears every step but `call`, which needs no screen. */
  onStep: (step: Step) => void;
}

function useActionOf({
  request,
  onStep,
}: Props): (step: Step) => { label: string; onPress: () => void } {
  const { t } = useWords();
  const phone = phoneToCall(request);
  return (step) =>
    step === 'call' && phone
      ? { label: t('common.call', { phone: formatPhone(phone) }), onPress: () => dial(phone) }
      : { label: t(`step.${step}`), onPress: () => onStep(step) };
}

/** The main one is drawn last, nearest the thumb. */
export function StepButtons(props: Props & { busy?: Step }): ReactNode {
  const actionOf = useActionOf(props);
  const [main] = props.steps;
  return (
    <Row wrap>
      {[...props.steps].reverse().map((step) => (
        <Button
          key={step}
          grow
          kind={step === main ? 'primary' : 'secondary'}
          icon={step === 'call' ? LOOKS.call.icon : undefined}
          needsNetwork={!LOOKS[step].worksOffline}
          busy={step === props.busy}
          {...actionOf(step)}
        />
      ))}
    </Row>
  );
}

export function StepRows(props: Props): ReactNode {
  const { t } = useWords();
  const actionOf = useActionOf(props);
  return (
    props.steps.length > 0 && (
      <RowGroup>
        {props.steps.map((step) => (
          <ActionRow
            key={step}
            icon={LOOKS[step].icon}
            tone={LOOKS[step].isDestructive ? 'danger' : 'brand'}
            detail={step === 'replace' ? t('request.ifNoShow') : undefined}
            {...actionOf(step)}
          />
        ))}
      </RowGroup>
    )
  );
}

/** The same rows from the header, for when a long list of applications stands above them. */
export function StepMenu({ request, steps, onStep }: Props): ReactNode {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  function choose(step: Step): void {
    setOpen(false);
    onStep(step);
  }
  return (
    steps.length > 0 && (
      <>
        <IconButton icon="dots-vertical" label={t('request.menu')} onPress={() => setOpen(true)} />
        {isOpen && (
          <Sheet title={t('request.menu')} onClose={() => setOpen(false)}>
            <StepRows request={request} steps={steps} onStep={choose} />
          </Sheet>
        )}
      </>
    )
  );
}
