import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { type ReactNode, useState } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { PagedList } from '@/components/data/paged-list';
import { CallButton } from '@/components/installers/call-button';
import { HeartButton } from '@/components/installers/heart-button';
import { InstallerSummary } from '@/components/installers/installer-item';
import { ProfileAbout, ProfileHead } from '@/components/installers/profile-parts';
import { ReviewItem } from '@/components/reviews/review-item';
import { BackHeader } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { codeOf } from '@/lib/api/failure';
import { useInstaller, useReviews } from '@/lib/api/installers';
import { stillThere } from '@/lib/api/queries';
import type { ScreenProps } from '@/lib/routes';
import { seenFrom, useLastResults } from '@/lib/search/last-results';
import { useOrigin } from '@/lib/search/state';

const PARTS = ['about', 'reviews'] as const;

function ProfileBody({
  installer,
  atReviews,
}: {
  installer: InstallerProfile;
  atReviews?: boolean;
}): ReactNode {
  const { t } = useWords();
  const now = useNow();
  const reviews = useReviews(installer.id);
  const [part, setPart] = useState<(typeof PARTS)[number]>(atReviews ? 'reviews' : 'about');
  const head = (
    <Column gap="lg">
      <ProfileHead installer={installer} />
      <Segments
        options={PARTS}
        value={part}
        labelOf={(option) => t(`installer.tab.${option}`)}
        onChange={setPart}
      />
    </Column>
  );
  if (part === 'about') {
    return (
      <Scroller>
        {head}
        <ProfileAbout installer={installer} />
      </Scroller>
    );
  }
  return (
    <PagedList
      query={reviews}
      items={reviews.data}
      header={head}
      renderItem={(review) => <ReviewItem review={review} now={now} />}
      empty={
        <EmptyState
          drawing="heart"
          title={t('installer.unrated')}
          hint={t('review.onlyAfterJobs')}
        />
      }
    />
  );
}

export default function InstallerProfileScreen({ route }: ScreenProps<'Installer'>): ReactNode {
  const { t } = useWords();
  const { id, saveOnArrival, atReviews } = route.params;
  const origin = useOrigin();
  const query = useInstaller(id, origin);
  const installer = stillThere(query);
  // With a voice signal but no data, the card from the last search is enough to call.
  const saved = useLastResults(({ cards }) => cards.find((card) => card.id === id));
  const card = installer ?? (codeOf(query.error) === 'not_found' ? undefined : saved);
  const footer = card && (
    <Row gap="md">
      <HeartButton id={id} saveOnArrival={saveOnArrival} />
      <CallButton phone={card.phone} disabled={card.inactiveUntil !== null} />
    </Row>
  );
  return (
    <Screen header={<BackHeader title={t('installer.title')} />} footer={footer}>
      {installer ? (
        <ProfileBody installer={installer} atReviews={atReviews} />
      ) : (
        <Scroller>
          {card && <InstallerSummary installer={seenFrom(origin, card)} />}
          <Awaiting query={query} gone={t('installer.gone', { returnObjects: true })} />
        </Scroller>
      )}
    </Screen>
  );
}
