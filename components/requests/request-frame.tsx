import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { BackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { readAlertsAbout } from '@/lib/alerts/on-screen';
import { stillThere } from '@/lib/api/queries';
import { type AnyRequest, useRequest } from '@/lib/api/requests';
import { type RequestState, resolveRequest, type Step } from '@/lib/requests/state';

import { RequestHeading } from './request-heading';
import { StepButtons } from './steps';

type Part<View> = (request: View, state: RequestState) => ReactNode;

interface Props<View> {
  id: string;
  /** The phone's own copy, shown until the server's has come. */
  saved?: View;
  busy?: Step;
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
  const state = request && resolveRequest(request, now);

  const isBeingRead = isOnScreen && query.isSuccess && !query.isPlaceholderData;
  useEffect(() => (isBeingRead ? readAlertsAbout(id) : undefined), [isBeingRead, id]);

  const buttons = state && state.buttons.length > 0 && (
    <StepButtons
      request={request}
      steps={state.buttons}
      busy={busy}
      onStep={(step) => onStep(step, request)}
    />
  );
  return (
    <Screen
      header={
        <BackHeader title={t('request.title')} action={state && headerAction(request, state)} />
      }
      footer={buttons}
    >
      {/* A new heading starts again from the top, where it can be read. */}
      <Scroller key={state?.heading}>
        {state ? (
          <>
            <RequestHeading request={request} state={state} />
            {children(request, state)}
          </>
        ) : (
          <Awaiting query={query} gone={t('request.gone', { returnObjects: true })} />
        )}
      </Scroller>
      {state && sheet(request, state)}
    </Screen>
  );
}
