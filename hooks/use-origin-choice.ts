import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { followPosition, isChosen, losePosition, useSearch } from '@/lib/search/state';

import { type Locator, useLocate } from './use-locate';

interface OriginChoice extends Pick<Locator, 'locating' | 'problem'> {
  /** The place picker should be open. */
  asking: boolean;
  setAsking: (asking: boolean) => void;
}

/**
 * Follows the phone's position unless a place was chosen, and asks for a place when there is none.
 * Whenever the position comes, and if it never does, the list and whatever is open stay.
 */
export function useOriginChoice(): OriginChoice {
  const [asking, setAsking] = useState(false);
  const { locating, problem, startUnasked } = useLocate(followPosition, (cause) => {
    const { origin } = useSearch.getState();
    if (!origin || (origin.fromDevice && cause === 'denied')) setAsking(true);
    if (cause !== 'silent') losePosition();
  });

  const locate = useEffectEvent(() => {
    if (!locating) startUnasked();
  });
  useEffect(() => {
    if (!isChosen(useSearch.getState().origin)) locate();
    return focusManager.subscribe((inFront) => {
      if (inFront && useSearch.getState().origin?.fromDevice) locate();
    });
  }, []);

  return { locating, problem, asking, setAsking };
}
