import { countyName } from '@racord/domain/places/register';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import { type ReactElement, type ReactNode, useState } from 'react';

import { PagedList } from '@/components/data/paged-list';
import { InstallerItem } from '@/components/installers/installer-item';
import { PlacePicker } from '@/components/places/place-picker';
import { Chip, Chips } from '@/components/ui/chip';
import { BackHeader } from '@/components/ui/header';
import { SectionTitle } from '@/components/ui/labels';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useListing } from '@/hooks/use-listing';
import { useWords } from '@/hooks/use-words';
import { useTopRated } from '@/lib/api/installers';
import { topRatedListing } from '@/lib/search/listings';
import { useOrigin, useOwnCountyCode } from '@/lib/search/state';

const renderInstaller = (installer: InstallerCard): ReactElement => (
  <InstallerItem installer={installer} />
);

interface ChoiceProps {
  countyCode: string | undefined;
  onChange: (countyCode: string | undefined) => void;
}

function CountyChoice({ countyCode, onChange }: ChoiceProps): ReactNode {
  const { t } = useWords();
  const [picking, setPicking] = useState(false);
  const offered = [...new Set([undefined, useOwnCountyCode(), countyCode])];
  return (
    <Chips>
      {offered.map((code) => (
        <Chip
          key={code ?? 'all'}
          role="radio"
          label={code ? countyName(code) : t('topRated.nationwide')}
          selected={code === countyCode}
          onPress={() => onChange(code)}
        />
      ))}
      <Chip
        role="radio"
        label={t('topRated.otherCounty')}
        selected={false}
        onPress={() => setPicking(true)}
      />
      {picking && <PlacePicker onPickCounty={onChange} onClose={() => setPicking(false)} />}
    </Chips>
  );
}

export default function TopRatedScreen(): ReactNode {
  const { t } = useWords();
  const origin = useOrigin();
  const [countyCode, setCountyCode] = useState<string>();
  const query = useTopRated(origin, countyCode);
  const { cards, isUnanswered } = useListing(query, topRatedListing(origin, countyCode));
  const nationwide = {
    label: t('topRated.seeNationwide'),
    onPress: () => setCountyCode(undefined),
  };
  return (
    <Screen header={<BackHeader title={t('topRated.title')} />}>
      <PagedList
        query={query}
        items={cards}
        header={
          <>
            <CountyChoice countyCode={countyCode} onChange={setCountyCode} />
            <Text color="secondary">{t('topRated.rule')}</Text>
            {cards && isUnanswered && <SectionTitle title={t('search.saved')} />}
          </>
        }
        renderItem={renderInstaller}
        empty={
          <EmptyState
            drawing="heart"
            title={t('topRated.empty')}
            hint={t('review.onlyAfterJobs')}
            action={countyCode ? nationwide : undefined}
          />
        }
      />
    </Screen>
  );
}
