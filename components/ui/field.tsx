import { asFieldCode } from '@racord/domain/errors';
import type { ReactNode } from 'react';

import { useProblemRef } from '@/hooks/use-problem-ref';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { radii, sizes, space } from '@/lib/theme';

import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface FieldProps {
  label: string;
  hint?: string;
  /** A `FieldCode`. It takes the hint's place. */
  problem?: string;
  /** Shown across from the label. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Field({ label, hint, problem, aside, children }: FieldProps): ReactNode {
  const { t } = useWords();
  const message = problem && t(`field.${asFieldCode(problem)}`);
  const ref = useProblemRef(message && `${label}: ${message}`);
  return (
    <Column ref={ref} gap="xs">
      <Row spread wrap>
        <Text variant="label">{label}</Text>
        {aside}
      </Row>
      {children}
      {message ? (
        <Text role="alert" variant="meta" color="error">
          {message}
        </Text>
      ) : null}
      {hint && !problem && (
        <Text variant="meta" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface SelectProps {
  label: string;
  value: string | undefined;
  placeholder?: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. It fills the `Row` that it stands in. */
export function Select({
  label,
  value,
  placeholder = '',
  icon,
  invalid,
  onPress,
}: SelectProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[styles.select, invalid && styles.invalid]}
    >
      <Row>
        <Icon name={icon} size={20} />
        <Text variant="label" color={value ? 'ink' : 'secondary'}>
          {value ?? placeholder}
        </Text>
      </Row>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  select: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
}));
