/** Grouped rows, as in a settings list. */
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Switch } from 'react-native-paper';

import { space } from '@/lib/theme';
import { type Tone, tones } from '@/lib/theme/colors';

import { Card } from './card';
import { Icon, type IconName, IconTile } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

export function GroupCaption({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" color="secondary" style={styles.caption}>
      {text}
    </Text>
  );
}

export function RowGroup({
  caption,
  children,
}: {
  caption?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      {caption && <GroupCaption text={caption} />}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
  /** Makes the row a switch. */
  on?: boolean;
  onPress: () => void;
}

export function ActionRow({ icon, tone = 'brand', label, detail, on, onPress }: Props): ReactNode {
  const content = (
    <Row gap="md">
      <IconTile name={icon} look={tones[tone]} size={32} />
      <Column fill>
        <Text variant="medium" tone={tone === 'danger' ? tone : undefined}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text color="secondary" numberOfLines={4}>
            {detail}
          </Text>
        )}
      </Column>
      {on === undefined && <Icon name="chevron-right" size={20} />}
    </Row>
  );
  if (on === undefined)
    return (
      <Tappable onPress={onPress} style={styles.row}>
        {content}
      </Tappable>
    );
  // The whole row takes a press, and screen readers meet only the switch.
  return (
    <View>
      <Tappable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.row, styles.besideSwitch]}
      >
        {content}
      </Tappable>
      <View style={styles.switch}>
        <Switch aria-label={label} value={on} onValueChange={() => onPress()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.sm, paddingTop: space.sm },
  group: { gap: 0, paddingVertical: space.xs },
  row: { paddingVertical: space.md },
  besideSwitch: { paddingRight: 72 },
  switch: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
