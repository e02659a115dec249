import type { ClientRequest } from '@racord/domain/schemas/requests';
import type { RequestAction } from '@racord/domain/transitions';
import type { ReactNode } from 'react';

import { EmailReminder } from '@/components/alerts/alert-obstacles';
import { ReceivedApplication } from '@/components/applications/received-application';
import { AreaMap } from '@/components/places/area-map';
import { ReachSoFar } from '@/components/requests/reach-so-far';
import { RequestFrame } from '@/components/requests/request-frame';
import { RequestOverview } from '@/components/requests/request-parts';
import { ReviewForm } from '@/components/reviews/review-form';
import { Button } from '@/components/ui/button';
import { ConfirmMutation } from '@/components/ui/confirm';
import { SectionTitle } from '@/components/ui/labels';
import { Notice } from '@/components/ui/notice';
import { ActionRow, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';
import { useRequestAction } from '@/lib/api/requests';
import { draftFrom } from '@/lib/draft/state';
import { fullAddress } from '@/lib/places';
import type { ScreenProps } from '@/lib/routes';

const APPLICATION_ORDER = ['accepted', 'pending', 'rejected', 'withdrawn'];

const may = (action: RequestAction, { actions }: ClientRequest): boolean =>
  actions.includes(action);

function Applications({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useWords();
  const applications = [...request.applications].sort(
    (a, b) => APPLICATION_ORDER.indexOf(a.status) - APPLICATION_ORDER.indexOf(b.status),
  );
  if (applications.length === 0 && request.status !== 'open') return null;
  return (
    <>
      <SectionTitle title={t('application.received')} />
      {applications.length === 0 && <Text color="secondary">{t('application.noneYet')}</Text>}
      {applications.map((application) => (
        <ReceivedApplication key={application.id} request={request} application={application} />
      ))}
    </>
  );
}

export default function RequestClientScreen({ route }: ScreenProps<'Request'>): ReactNode {
  const { t } = useWords();
  const go = useGo();
  const { id } = route.params;
  const complete = useRequestAction(id, 'complete');
  const cancel = useRequestAction(id, 'cancel');

  function mainAction(request: ClientRequest): ReactNode {
    if (may('complete', request)) {
      return (
        <ConfirmMutation words={t('request.complete', { returnObjects: true })} mutation={complete}>
          {(ask) => (
            <Button needsNetwork icon="check" label={t('request.complete.yes')} onPress={ask} />
          )}
        </ConfirmMutation>
      );
    }
    if (request.status === 'completed')
      return may('review', request) && <ReviewForm requestId={id} />;
    return (
      request.status !== 'open' && (
        <Button
          label={t('request.postAgain')}
          onPress={() => go.openDraft(draftFrom(request, 'repost'))}
        />
      )
    );
  }

  return (
    <RequestFrame<ClientRequest> id={id} footer={mainAction}>
      {(request) => (
        <>
          {request.status === 'expired' && (
            <Notice tone="neutral" icon="clock-alert-outline" text={t('request.outcome.expired')} />
          )}
          {request.status === 'cancelled' && (
            <Notice tone="neutral" icon="cancel" text={t('request.outcome.cancelled')} />
          )}
          {request.reviewed && <Notice tone="good" icon="star-outline" text={t('review.given')} />}
          <RequestOverview request={request} />
          {request.status === 'open' && <ReachSoFar request={request} />}
          <Applications request={request} />
          {request.status === 'open' && <EmailReminder />}
          <SectionTitle title={t('request.place')} />
          <Text>{fullAddress(request)}</Text>
          <AreaMap label={t('places.mapOf', { place: request.city })} centre={request} />
          {may('cancel', request) && (
            <RowGroup>
              {may('edit', request) && (
                <ActionRow
                  icon="pencil-outline"
                  label={t('request.edit')}
                  onPress={() => go.openDraft(draftFrom(request, 'edit'))}
                />
              )}
              <ConfirmMutation
                danger
                words={t('request.cancel', { returnObjects: true })}
                mutation={cancel}
              >
                {(ask) => (
                  <ActionRow
                    icon="cancel"
                    tone="danger"
                    label={t('request.cancel.yes')}
                    onPress={ask}
                  />
                )}
              </ConfirmMutation>
            </RowGroup>
          )}
        </>
      )}
    </RequestFrame>
  );
}
