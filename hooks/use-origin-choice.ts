import type { Place } from '@racord/domain/places/register';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { measureFromDevice, measureFromPlace, useSearch } from '@/lib/search/state';

import { type Locator, useLocate } from './use-locate';

interface OriginChoice {
  locator: Locator;
  /** The place picker should be open. */
  asking: boolean;
  ask: () => void;
  stopAsking: () => void;
  choose: (place: Place) => void;
}

/** Follows the phone's position unless a place was chosen, and asks for a place when there is none. */
export function useOriginChoice(): OriginChoice {
  const [asking, setAsking] = useState(false);
  const hasAnswered = useRef(false);
  const locator = useLocate(
    (position) => {
      hasAnswered.current = true;
      measureFromDevice(position);
      setAsking(false);
    },
    (problem) => {
      // Indoors a later reading can time out, which is no reason to drop a working search.
      if (problem === 'silent' && hasAnswered.current) return;
      // Offline, the last position still gives the saved results their distances.
      if (useSearch.getState().origin?.fromDevice && onlineManager.isOnline())
        useSearch.setState({ origin: undefined });
      if (!useSearch.getState().origin) setAsking(true);
    },
  );

  const locate = useEffectEvent(() => {
    if (!locator.locating) locator.start();
  });
  useEffect(() => {
    if (useSearch.getState().origin?.fromDevice !== false) locate();
    return focusManager.subscribe((inFront) => {
      if (inFront && onlineManager.isOnline() && useSearch.getState().origin?.fromDevice) locate();
    });
  }, []);

  return {
    locator,
    asking,
    ask: () => setAsking(true),
    stopAsking: () => setAsking(false),
    choose(place) {
      locator.cancel();
      measureFromPlace(place);
    },
  };
}
