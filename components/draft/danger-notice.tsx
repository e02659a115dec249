import { type Danger, dangerIn } from '@racord/domain/danger';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { makeStyles } from '@/hooks/use-theme';
import { useWords } from '@/hooks/use-words';
import { dial } from '@/lib/dial';
import { type Draft, useDraft } from '@/lib/draft/state';
import { radii, sizes, space } from '@/lib/theme';

const EMERGENCY_NUMBER = '112';

function dangerOf({ category, title, description }: Draft): Danger | undefined {
  const danger = dangerIn(`${title}\n${description}`);
  // An air conditioner drips its own condensate, which no valve stops.
  return danger === 'leak' && category === 'ventilation' ? undefined : danger;
}

function Emergency({ danger }: { danger: Exclude<Danger, 'leak'> }): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { title, text } = t(`danger.${danger}`, { returnObjects: true });
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${text}`), [title, text]);
  return (
    <Column gap="sm" style={styles.panel}>
      <Row top>
        <Icon name="alert" size={22} color="onDanger" />
        <Text role="heading" variant="cardTitle" tone="danger">
          {title}
        </Text>
      </Row>
      <Text>{text}</Text>
      <Tappable style={styles.call} onPress={() => dial(EMERGENCY_NUMBER)}>
        <Icon name="phone" size={20} color="danger" />
        <Text variant="label" color="danger">
          {t('common.call', { phone: EMERGENCY_NUMBER })}
        </Text>
      </Tappable>
    </Column>
  );
}

/** Says what to do first when a draft's text speaks of a danger. It never stops the draft. */
export function DangerNotice({ draftId }: { draftId: string }): ReactNode {
  const { t } = useWords();
  const danger = useDraft(draftId, dangerOf);
  if (danger !== 'leak') return danger && <Emergency danger={danger} />;
  return <Notice tone="warning" icon="valve" {...t('danger.leak', { returnObjects: true })} />;
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    padding: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.onDanger,
    backgroundColor: colors.danger,
  },
  call: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.onDanger,
  },
}));
