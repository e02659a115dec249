import { useEffect, useRef, useState } from 'react';

import { type LocationProblem, type Position, readPosition } from '@/lib/device/location';

const PATIENCE_MS = 8000;

export interface Locator {
  locating: boolean;
  problem?: LocationProblem;
  start: () => void;
  /** For when the app locates by itself: it never asks the person to switch location on. */
  startUnasked: () => void;
  /** Call once the person has answered another way, so that a late position changes nothing. */
  cancel: () => void;
}

/** Reports silence 8 seconds after it is allowed to locate, but still takes a later position. */
export function useLocate(
  onFound: (position: Position) => void,
  onProblem?: (problem: LocationProblem) => void,
  { precise = false } = {},
): Locator {
  const [state, setState] = useState<LocationProblem | 'locating'>();
  const attempt = useRef<object>(undefined);

  useEffect(() => () => void (attempt.current = undefined), []);

  async function locate(askedFor: boolean): Promise<void> {
    const mine = (attempt.current = {});
    const report = (outcome: Position | LocationProblem): void => {
      if (attempt.current !== mine) return;
      setState(typeof outcome === 'string' ? outcome : undefined);
      if (typeof outcome === 'string') onProblem?.(outcome);
      else onFound(outcome);
    };
    setState('locating');
    let timer: ReturnType<typeof setTimeout> | undefined;
    const onAllowed = (): void => void (timer = setTimeout(() => report('silent'), PATIENCE_MS));
    report(await readPosition({ precise, askedFor, onAllowed }));
    clearTimeout(timer);
  }

  return {
    locating: state === 'locating',
    problem: state === 'locating' ? undefined : state,
    start: () => void locate(true),
    startUnasked: () => void locate(false),
    cancel() {
      attempt.current = undefined;
      setState(undefined);
    },
  };
}
