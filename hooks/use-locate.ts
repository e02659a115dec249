import type { Point } from '@racord/domain/geo';
import { useEffect, useRef, useState } from 'react';

import { type LocationProblem, readPosition } from '@/lib/device/location';

const PATIENCE_MS = 8000;

export interface Locator {
  locating: boolean;
  problem?: LocationProblem;
  start: () => void;
  /** Call once the person has answered another way, so that a late position changes nothing. */
  cancel: () => void;
}

/** Reports silence after 8 seconds, but still takes a position that comes later. */
export function useLocate(
  onFound: (position: Point) => void,
  onProblem?: (problem: LocationProblem) => void,
): Locator {
  const [state, setState] = useState<LocationProblem | 'locating'>();
  const attempt = useRef<object>(undefined);

  useEffect(() => () => void (attempt.current = undefined), []);

  async function locate(): Promise<void> {
    const mine = (attempt.current = {});
    const report = (outcome: Point | LocationProblem): void => {
      if (attempt.current !== mine) return;
      setState(typeof outcome === 'string' ? outcome : undefined);
      if (typeof outcome === 'string') onProblem?.(outcome);
      else onFound(outcome);
    };
    setState('locating');
    const timer = setTimeout(() => report('silent'), PATIENCE_MS);
    report(await readPosition());
    clearTimeout(timer);
  }

  return {
    locating: state === 'locating',
    problem: state === 'locating' ? undefined : state,
    start: () => void locate(),
    cancel() {
      attempt.current = undefined;
      setState(undefined);
    },
  };
}
