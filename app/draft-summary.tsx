import type { ReactNode } from 'react';

import { ClientSummary } from '@/components/draft/client-summary';
import { GuestSummary } from '@/components/draft/guest-summary';
import { GUEST_DRAFT } from '@/lib/draft/state';
import type { ScreenProps } from '@/lib/routes';

export default function DraftSummaryScreen({ route }: ScreenProps<'DraftSummary'>): ReactNode {
  const { draftId, sendAtOnce } = route.params;
  return draftId === GUEST_DRAFT ? <GuestSummary /> : <ClientSummary sendAtOnce={sendAtOnce} />;
}
