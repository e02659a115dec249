import { AREA_RADIUS_KM } from '@racord/domain/geo';
import { formatPhone } from '@racord/domain/phone';
import type { ReactNode } from 'react';

import { Gallery } from '@/components/photos/gallery';
import { AreaMap } from '@/components/places/area-map';
import { Card } from '@/components/ui/card';
import { Fact, SectionTitle } from '@/components/ui/labels';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import type { AnyRequest } from '@/lib/api/requests';
import { fullAddress } from '@/lib/places';

import { RequestFacts } from './request-facts';

interface Props {
  request: AnyRequest;
}

/** What the client wrote. */
export function RequestDetails({ request }: Props): ReactNode {
  const { format } = useWords();
  return (
    <Card>
      <Column gap="xs">
        <Text variant="caption" color="secondary">
          {format.category(request.category)}
        </Text>
        {request.description !== '' && <Text selectable>{request.description}</Text>}
      </Column>
      <Gallery photos={request.photos} />
      <RequestFacts request={request} />
    </Card>
  );
}

function PlaceMap({ request }: Props): ReactNode {
  const { t } = useWords();
  const label = t('places.mapOf', { place: request.city });
  if (request.view !== 'area') return <AreaMap label={label} centre={request} />;
  return (
    request.area && (
      <AreaMap approximate label={label} centre={request.area} radiusKm={AREA_RADIUS_KM} />
    )
  );
}

/** The address and pin for those who get them, and the 1 km area for everyone else. */
export function RequestPlace({ request }: Props): ReactNode {
  const { t } = useWords();
  if (request.view === 'area' && !request.area) return null;
  const contact =
    request.view === 'owner' &&
    [request.contactName, request.contactPhone && formatPhone(request.contactPhone)]
      .filter(Boolean)
      .join(' · ');
  return (
    <Column gap="sm">
      <SectionTitle title={t(request.view === 'area' ? 'request.area' : 'request.place')} />
      {request.view === 'area' && <Text color="secondary">{t('request.areaHint')}</Text>}
      {request.view === 'owner' && <Text selectable>{fullAddress(request)}</Text>}
      {contact ? <Fact icon="phone-outline">{t('contact.named', { contact })}</Fact> : null}
      <PlaceMap request={request} />
    </Column>
  );
}
