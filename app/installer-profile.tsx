import type { InstallerProfile } from '@racord/domain/schemas/installers';
import { type ReactNode, useState } from 'react';

import { Awaiting } from '@/components/data/awaiting';
import { PagedList } from '@/components/data/paged-list';
import { CallButton } from '@/components/installers/call-button';
import { HeartButton } from '@/components/installers/heart-button';
import { InstallerSummary } from '@/components/installers/installer-item';
import { ProfileAbout, ProfileHead } from '@/components/installers/profile-parts';
import { ReviewItem } from '@/components/reviews/review-item';
import { ReportButton } from '@/components/trust/report-button';
import { BackHeader } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Scroller } from '@/components/ui/scroller';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { useIsInactive } from '@/hooks/use-is-inactive';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/hooks/use-words';
import { codeOf } from '@/lib/api/failure';
import { useInstaller, useReviews } from '@/lib/api/installers';
import { stillThere } from '@/lib/api/queries';
import type { ScreenProps } from '@/lib/routes';
import { seenFrom } from '@/lib/search/listings';
import { replaceSavedCard, useSavedCard } from '@/lib/search/saved-cards';
import { useOrigin } from '@/lib/search/state';
import { useAccount } from '@/lib/session';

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

export default function InstallerProfileScreen({
  route,
  navigation,
}: ScreenProps<'Installer'>): ReactNode {
  const { t } = useWords();
  const { id, saveOnArrival, atReviews } = route.params;
  const origin = useOrigin();
  const query = useInstaller(id, origin);
  const installer = stillThere(query);
  // With a voice signal but no data, a saved card is enough to call.
  const saved = useSavedCard(id);
  const card = installer ?? (codeOf(query.error) === 'not_found' ? undefined : saved);
  const isInactive = useIsInactive(card);
  const isOwn = useAccount()?.id === id;

  function leaveBlocked(): void {
    replaceSavedCard(id);
    navigation.goBack();
  }

  const report = card && !isOwn && (
    <ReportButton subject="installer" id={id} onBlocked={leaveBlocked} />
  );
  const footer = card && (
    <Row gap="md">
      <HeartButton installer={card} saveOnArrival={saveOnArrival} />
      <CallButton phone={card.phone} disabled={isInactive} />
    </Row>
  );
  return (
    <Screen header={<BackHeader title={t('installer.title')} action={report} />} footer={footer}>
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
