import { useClock } from '@/lib/clock';

/** The server's time, to within half a minute, for what a screen shows. */
export function useNow(): Date {
  return useClock(({ now }) => now);
}
