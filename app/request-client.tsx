import type { ClientRequest, ReceivedApplication } from '@racord/domain/schemas/requests';
import { type ReactNode, useState } from 'react';

import { EmailCodeBox } from '@/components/account/email-code';
import { AcceptSheet } from '@/components/applications/accept-sheet';
import {
  PendingApplications,
  SettledApplications,
} from '@/components/applications/received-applications';
import { RequestDetails, RequestPlace } from '@/components/requests/request-details';
import { RequestFrame, type Shown } from '@/components/requests/request-frame';
import { InstallersToCall, RequestProgress } from '@/components/requests/request-progress';
import { CancelSheet, CompleteSheet } from '@/components/requests/step-sheets';
import { StepMenu, StepRows } from '@/components/requests/steps';
import { ReviewSheet } from '@/components/reviews/review-sheet';
import { SectionTitle } from '@/components/ui/labels';
import { AfterFirstPaint } from '@/components/ui/layout';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { draftFrom } from '@/lib/draft/state';
import { isAccepted, isPending } from '@/lib/requests/applications';
import type { Step } from '@/lib/requests/state';
import type { ScreenProps } from '@/lib/routes';

interface BodyProps extends Shown<ClientRequest> {
  onAccept: (seen: ReceivedApplication) => void;
}

function Body({ request, state, takeStep, onAccept }: BodyProps): ReactNode {
  const { t } = useWords();
  const { applications } = request;
  const hasChoice = state.isOpen && applications.some(isPending);
  const past = applications.filter((one) => !isAccepted(one) && !(hasChoice && isPending(one)));
  return (
    <>
      {state.isOpen && <RequestProgress request={request} />}
      {hasChoice && <PendingApplications request={request} onAccept={onAccept} />}
      <SettledApplications applications={applications.filter(isAccepted)} state={state} />
      <AfterFirstPaint>
        {state.isOpen && <EmailCodeBox />}
        {state.isOpen && !hasChoice && <InstallersToCall request={request} />}
        <RequestDetails request={request} />
        <StepRows request={request} steps={state.more} onStep={takeStep} />
        <RequestPlace request={request} />
        {past.length > 0 && <SectionTitle title={t('application.past')} />}
        <SettledApplications applications={past} state={state} />
      </AfterFirstPaint>
    </>
  );
}

export default function RequestClientScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const go = useGo();
  const [accepting, setAccepting] = useState<ReceivedApplication>();

  function onStep(step: Step, request: ClientRequest): void {
    if (step === 'edit') go.openDraft(draftFrom(request, 'edit'));
    if (step === 'repost' || step === 'replace') go.openDraft(draftFrom(request, 'repost'));
  }

  function sheet({ request, state, step, closeSheet: onClose }: Shown<ClientRequest>): ReactNode {
    if (accepting && state.isOpen)
      return (
        <AcceptSheet request={request} seen={accepting} onClose={() => setAccepting(undefined)} />
      );
    switch (step) {
      case 'complete':
        return <CompleteSheet request={request} onClose={onClose} />;
      case 'review':
        return <ReviewSheet request={request} onClose={onClose} />;
      case 'cancel':
        return <CancelSheet request={request} onClose={onClose} />;
      default:
        return null;
    }
  }

  return (
    <RequestFrame<ClientRequest>
      id={route.params.id}
      onStep={onStep}
      sheet={sheet}
      headerAction={({ request, state, takeStep }) => (
        <StepMenu request={request} steps={state.more} onStep={takeStep} />
      )}
    >
      {(shown) => <Body {...shown} onAccept={setAccepting} />}
    </RequestFrame>
  );
}
