import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/hooks/use-theme';
import { radii, space } from '@/lib/theme';

import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Option extends string> {
  options: readonly Option[];
  value: Option;
  labelOf: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function Segments<Option extends string>({
  options,
  value,
  labelOf,
  onChange,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.segment, option === value && styles.selected]}>
            <Text variant="medium" centred color={option === value ? 'ink' : 'secondary'}>
              {labelOf(option)}
            </Text>
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  target: { flexGrow: 1, padding: space.xs },
  segment: { padding: space.sm, borderRadius: radii.sm },
  selected: { backgroundColor: colors.thumb },
}));
