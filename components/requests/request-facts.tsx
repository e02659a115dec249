import type { ReactNode } from 'react';

import { Fact } from '@/components/ui/labels';
import { Column } from '@/components/ui/layout';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import type { AnyRequest } from '@/lib/api/requests';
import { cityLabel } from '@/lib/places';

/** Where and when. */
export function RequestFacts({ request }: { request: AnyRequest }): ReactNode {
  const { format } = useWords();
  const now = useNow();
  const distanceKm = request.view === 'owner' ? null : request.distanceKm;
  return (
    <Column gap="xs">
      <Fact icon="map-marker-outline">
        {cityLabel(request)}
        {distanceKm !== null && ` · ${format.distance(distanceKm)}`}
      </Fact>
      <Fact icon="clock-outline">{format.window(request, now)}</Fact>
    </Column>
  );
}
