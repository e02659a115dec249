import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props<Value extends string> {
  /** Gives each value its label. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {(Object.keys(options) as Value[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
        >
          <Row>
            <Column fill>
              <Text variant="medium">{options[option]}</Text>
            </Column>
            {option === value ? (
              <Icon name="radiobox-marked" color="brand" />
            ) : (
              <Icon name="radiobox-blank" />
            )}
          </Row>
        </Tappable>
      ))}
    </View>
  );
}
