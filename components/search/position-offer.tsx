import { type ReactNode, useRef } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { useLocate } from '@/hooks/use-locate';
import { useWords } from '@/hooks/use-words';
import type { LocationProblem } from '@/lib/device/location';
import { choosePosition } from '@/lib/search/state';

interface Props {
  /** Why Search could not find the position by itself. */
  earlierProblem: LocationProblem | undefined;
  onChosen: () => void;
}

/** "My position", at the top of the picker. It stops waiting when the person turns to the list. */
export function PositionOffer({ earlierProblem, onChosen }: Props): ReactNode {
  const { t } = useWords();
  const isLate = useRef(false);
  const locator = useLocate(
    (position) => {
      choosePosition(position);
      if (!isLate.current) onChosen();
    },
    () => void (isLate.current = true),
  );
  const problem = locator.problem ?? earlierProblem;
  return (
    <Column gap="sm">
      {problem && (
        <Notice tone="warning" icon="crosshairs-off" text={t(`places.problem.${problem}`)} />
      )}
      <Button
        kind="secondary"
        icon="crosshairs-gps"
        label={t('places.usePosition')}
        busy={locator.locating}
        onPress={() => {
          isLate.current = false;
          locator.start();
        }}
      />
    </Column>
  );
}
