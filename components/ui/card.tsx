import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/hooks/use-theme';
import { radii, space } from '@/lib/theme';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

export function Card({ style, ...rest }: TappableProps): ReactNode {
  const styles = useStyles();
  return rest.onPress ? (
    <Tappable {...rest} style={[styles.card, style]} />
  ) : (
    <View style={[styles.card, style]}>{rest.children}</View>
  );
}

interface ChoiceProps {
  tile: ReactNode;
  title: string;
  detail: string;
  selected?: boolean;
  onPress: () => void;
}

/** One of a few large answers to a screen's question. */
export function ChoiceCard({
  tile,
  title,
  detail,
  selected = false,
  onPress,
}: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={selected && styles.selected}
    >
      <Row gap="md">
        {tile}
        <Column fill gap="xs">
          <Text variant="cardTitle">{title}</Text>
          <Text color="secondary">{detail}</Text>
        </Column>
        {selected && <Icon name="check-circle" color="brand" />}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
