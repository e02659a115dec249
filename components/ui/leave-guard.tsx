import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { useWords } from '@/hooks/use-words';

import { Question } from './confirm';

interface Props {
  /** There is typed text that leaving would lose. */
  when: boolean;
  /** It has been saved and the screen should close. */
  done?: boolean;
  /** The person chose to leave without saving. */
  onLeave?: () => unknown;
}

export function LeaveGuard({ when, done, onLeave }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  // A reset is the app's own move at the end of a flow, not the person leaving.
  usePreventRemove(when && !done, ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : setLeaving(action),
  );
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
  return (
    leaving && (
      <Question
        danger
        words={t('common.leave', { returnObjects: true })}
        onYes={() => {
          setLeaving(undefined);
          navigation.dispatch(leaving);
          onLeave?.();
        }}
        onClose={() => setLeaving(undefined)}
      />
    )
  );
}
