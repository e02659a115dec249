import type { InstallerRequest } from '@racord/domain/schemas/requests';
import type { ReactNode } from 'react';

import { ApplicationSheet } from '@/components/applications/application-sheet';
import { ApplicationInFull } from '@/components/applications/application-text';
import { ClientContact } from '@/components/applications/client-contact';
import { InactiveNotice } from '@/components/availability/inactive-notice';
import { RequestDetails, RequestPlace } from '@/components/requests/request-details';
import { RequestFrame, type Shown } from '@/components/requests/request-frame';
import { WayOutSheet } from '@/components/requests/step-sheets';
import { StepRows } from '@/components/requests/steps';
import { ReportButton } from '@/components/trust/report-button';
import { AfterFirstPaint } from '@/components/ui/layout';
import { useDecline } from '@/hooks/use-decline';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useAssignments } from '@/lib/requests/assignments';
import type { Step } from '@/lib/requests/state';
import type { ScreenProps } from '@/lib/routes';

function sheet({ request, step, closeSheet }: Shown<InstallerRequest>): ReactNode {
  if (step === 'apply' || step === 'revise')
    return <ApplicationSheet request={request} onClose={closeSheet} />;
  if (step === 'withdraw' || step === 'back_out')
    return <WayOutSheet step={step} request={request} onClose={closeSheet} />;
  return null;
}

export default function RequestInstallerScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { id } = route.params;
  const saved = useAssignments(({ requests }) => requests.find((request) => request.id === id));
  const decline = useDecline(true);
  const undoDecline = useDecline(false);

  function onStep(step: Step): void {
    if (step === 'decline') decline.submit(id);
    if (step === 'undo_decline') undoDecline.submit(id);
  }

  return (
    <RequestFrame<InstallerRequest>
      id={id}
      saved={saved}
      busy={decline.isPending || undoDecline.isPending}
      onStep={onStep}
      sheet={sheet}
      headerAction={({ request: { title, myApplication } }) =>
        // After a block, only a request that the installer has applied to can still be opened.
        title !== '' && (
          <ReportButton
            subject="request"
            id={id}
            onBlocked={myApplication ? undefined : go.goBack}
          />
        )
      }
    >
      {({ request, state, takeStep }) => (
        <>
          {state.heading === 'cannotApply' && <InactiveNotice />}
          {request.view === 'contact' && <ClientContact request={request} />}
          {request.myApplication && (
            <ApplicationInFull
              caption={t('application.yours')}
              application={request.myApplication}
            />
          )}
          <RequestDetails request={request} />
          <AfterFirstPaint>
            <StepRows request={request} steps={state.more} onStep={takeStep} />
            <RequestPlace request={request} />
          </AfterFirstPaint>
        </>
      )}
    </RequestFrame>
  );
}
