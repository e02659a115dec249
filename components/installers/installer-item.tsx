import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useWords } from '@/hooks/use-words';

import { AvailabilityBadges, Rating } from './installer-facts';

export function InstallerSummary({ installer }: { installer: InstallerCard }): ReactNode {
  const { t, format } = useWords();
  const { displayName, categories, city, distanceKm } = installer;
  return (
    <Column gap="md">
      <Row top gap="md">
        <Avatar person={installer} />
        <Column fill gap="xs">
          <Row spread wrap gap="xs">
            <Text variant="cardTitle">{displayName}</Text>
            {distanceKm !== null && (
              <Text variant="strong" color="brand">
                {format.distance(distanceKm)}
              </Text>
            )}
          </Row>
          <Text color="secondary">
            {categories.map((category) => t(`category.${category}`)).join(', ')}
          </Text>
          <Row wrap>
            <Rating installer={installer} />
            <Fact icon="map-marker-outline">{city}</Fact>
          </Row>
        </Column>
      </Row>
      <Row wrap>
        <AvailabilityBadges installer={installer} />
      </Row>
    </Column>
  );
}

/** An installer's card in a list. It opens their profile. */
export function InstallerItem({
  installer,
  onOpen,
}: {
  installer: InstallerCard;
  onOpen?: () => void;
}): ReactNode {
  const go = useGo();
  return (
    <Card
      role="link"
      onPress={() => {
        onOpen?.();
        go.navigate('Installer', { id: installer.id });
      }}
    >
      <InstallerSummary installer={installer} />
    </Card>
  );
}
