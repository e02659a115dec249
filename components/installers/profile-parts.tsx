import type { InstallerProfile } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AreaMap } from '@/components/places/area-map';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/labels';
import { AfterFirstPaint, Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/use-words';
import { cityLabel } from '@/lib/places';
import { space } from '@/lib/theme';

import { CategoryTile } from './category-tile';
import { AvailabilityBadges } from './installer-facts';
import { WeeklyHours } from './weekly-hours';

interface Props {
  installer: InstallerProfile;
}

function Figure({ value = '–', label }: { value: string | undefined; label: string }): ReactNode {
  return (
    <Card style={styles.figure}>
      <Text variant="cardTitle">{value}</Text>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

export function ProfileHead({ installer }: Props): ReactNode {
  const { t, format } = useWords();
  const { displayName, companyName, kind, ratingAvg, distanceKm } = installer;
  const trader =
    companyName && companyName !== displayName ? companyName : t(`installer.kind.${kind}`);
  return (
    <>
      <Column gap="sm" style={styles.centred}>
        <Avatar person={installer} size={80} />
        <Text role="heading" variant="pageTitle" centred>
          {displayName}
        </Text>
        <Text color="secondary" centred>
          {trader} · {cityLabel(installer)}
        </Text>
        <Row wrap style={styles.badges}>
          <AvailabilityBadges installer={installer} />
        </Row>
      </Column>
      {!installer.isPublished && (
        <Notice tone="neutral" icon="information-outline" text={t('installer.unpublishedHint')} />
      )}
      <Row wrap>
        <Figure
          label={t('installer.rating')}
          value={ratingAvg === null ? undefined : format.decimal(ratingAvg)}
        />
        <Figure label={t('installer.tab.reviews')} value={String(installer.ratingCount)} />
        <Figure
          label={t('installer.distance')}
          value={distanceKm === null ? undefined : format.distance(distanceKm)}
        />
      </Row>
    </>
  );
}

export function ProfileAbout({ installer }: Props): ReactNode {
  const { t, format } = useWords();
  const area = t('installer.area', { km: installer.radiusKm, city: installer.city });
  return (
    <>
      {installer.description !== '' && (
        <Card>
          <Text>{installer.description}</Text>
        </Card>
      )}
      <SectionTitle title={t('installer.services')} />
      <Card>
        {installer.categories.map((category) => (
          <Row key={category} gap="md">
            <CategoryTile category={category} size={32} />
            <Text variant="medium">{format.category(category)}</Text>
          </Row>
        ))}
      </Card>
      <AfterFirstPaint>
        <SectionTitle title={t('installer.workArea')} />
        <Text color="secondary">{area}</Text>
        <AreaMap label={area} centre={installer} radiusKm={installer.radiusKm} />
        <SectionTitle title={t('schedule.title')} />
        <Card>
          <WeeklyHours slots={installer.schedule} />
        </Card>
      </AfterFirstPaint>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  badges: { justifyContent: 'center' },
  figure: { flexGrow: 1, alignItems: 'center', gap: 0, padding: space.md },
});
