import type { InstallerCard } from '@racord/domain/schemas/installers';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Fact } from '@/components/ui/labels';
import { Column, Row } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useIsInactive } from '@/hooks/use-is-inactive';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';
import { radii, sizes, space } from '@/lib/theme';

import { AvailabilityBadges, Rating } from './installer-facts';

export function InstallerSummary({ installer }: { installer: InstallerCard }): ReactNode {
  const styles = useStyles();
  const { format } = useWords();
  const { displayName, categories, city, distanceKm } = installer;
  return (
    <>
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
          <Text color="secondary">{[...new Set(categories.map(format.category))].join(', ')}</Text>
          <Row wrap>
            <Rating installer={installer} />
            <Fact icon="map-marker-outline">{city}</Fact>
          </Row>
        </Column>
      </Row>
      <Row wrap gap="xs" style={styles.badges}>
        <AvailabilityBadges installer={installer} />
      </Row>
    </>
  );
}

interface Props {
  installer: InstallerCard;
  onOpen?: () => void;
}

/** An installer's card in a list. Call lies beside its link, where a screen reader can reach it. */
export const InstallerItem = memo(function InstallerItem({ installer, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const go = useGo();
  const { id, displayName: name, phone } = installer;
  const isInactive = useIsInactive(installer);
  return (
    <View>
      <Card
        role="link"
        onPress={() => {
          onOpen?.();
          go.navigate('Installer', { id });
        }}
      >
        <InstallerSummary installer={installer} />
      </Card>
      {!isInactive && phone && (
        <Tappable
          aria-label={t('installer.call', { name })}
          onPress={() => dial(phone)}
          style={styles.call}
        >
          <Icon name="phone" size={22} color="onBrand" />
        </Tappable>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  badges: {
    minHeight: sizes.target - space.sm,
    alignContent: 'center',
    paddingRight: sizes.target,
  },
  call: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.brand,
  },
}));
