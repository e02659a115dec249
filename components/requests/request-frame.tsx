import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { readAlertsAbout } from '@/lib/alerts/on-screen';
import { stillThere } from '@/lib/api/queries';
import { type AnyRequest, useRequest } from '@/lib/api/requests';
import { type RequestState, resolveRequest, type Step, stepUnderWay } from '@/lib/requests/state';

import { RequestHeading } from './request-heading';
import { StepButtons } from './steps';

export interface Shown<View> {
  request: View;
  state: RequestState;
  /** The step whose sheet is open. */
  step: Step | undefined;
  takeStep: (step: Step) => void;
  closeSheet: () => void;
}

type Part<View> = (shown: Shown<View>) => ReactNode;

interface Props<View> {
  id: string;
  /** The phone's own copy, shown until the server's has come. */
  saved?: View;
  /** The last step pressed is on its way to the server. */
  busy?: boolean;
  /** Carries out the steps that have no sheet. */
  onStep: (step: Step, request: View) => void;
  headerAction: Part<View>;
  sheet: Part<View>;
  children: Part<View>;
}

/** Request Detail for either role: loads the request and keeps it current while it is on screen. */
export function RequestFrame<View extends AnyRequest>({
  id,
  saved,
  busy,
  onStep,
  headerAction,
  sheet,
  children,
}: Props<View>): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const isOnScreen = useIsFocused();
  const query = useRequest<View>(id, isOnScreen);
  const request = stillThere(query) ?? saved;
  const [chosen, setChosen] = useState<Step>();
  const state = request && resolveRequest(request, now);
  const shown: Shown<View> | undefined = state && {
    request,
    state,
    step: stepUnderWay(chosen, state),
    takeStep(step) {
      setChosen(step);
      onStep(step, request);
    },
    closeSheet: () => setChosen(undefined),
  };
  // A sheet that closed by itself must not come back when its step does.
  if (chosen && shown && !shown.step) setChosen(undefined);

  const isBeingRead = isOnScreen && query.isSuccess && !query.isPlaceholderData;
  useEffect(() => (isBeingRead ? readAlertsAbout(id) : undefined), [isBeingRead, id]);

  const buttons = shown && shown.state.buttons.length > 0 && (
    <StepButtons
      request={shown.request}
      steps={shown.state.buttons}
      busy={busy ? chosen : undefined}
      onStep={shown.takeStep}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('request.title')} action={shown && headerAction(shown)} />}
      footer={buttons}
    >
      {/* A new heading starts again from the top, where it can be read. */}
      <Scroller key={state?.heading}>
        {shown ? (
          <>
            <RequestHeading request={shown.request} state={shown.state} />
            {children(shown)}
          </>
        ) : (
          <Awaiting query={query} gone={t('request.gone', { returnObjects: true })} />
        )}
      </Scroller>
      {shown && sheet(shown)}
    </Screen>
  );
}
