/** Dates and numbers as each language writes them, with no more of `Intl` than Hermes has. */
import { formatMinute, type Weekday } from '../schedule';
import type { Alert } from '../schemas/alerts';
import { inBucharest, wallClock, ZONE } from '../time';
import type { TimeWindow } from '../window';
import { type Language, WORDS } from './languages';

export interface Formats {
  /** "15 august", with the year unless it is the year of `now`. */
  day: (instant: string, now: Date) => string;
  shortDay: (instant: string) => string;
  weekday: (day: Weekday) => string;
  hour: (instant: string) => string;
  moment: (instant: string) => string;
  window: (window: TimeWindow) => string;
  decimal: (value: number) => string;
  distance: (km: number) => string;
  price: (ron: number) => string;
  requestTitle: (request: { title: string }) => string;
  /** "Sanitare · Otopeni · 2,4 km" */
  alertFacts: (alert: Alert) => string;
}

const LOCALES: Record<Language, string> = { ro: 'ro-RO', en: 'en-GB' };

function createFormats(language: Language): Formats {
  const locale = LOCALES[language];
  const dates = (options: Intl.DateTimeFormatOptions): ((instant: string) => string) => {
    const format = new Intl.DateTimeFormat(locale, { timeZone: ZONE, day: 'numeric', ...options });
    return (instant) => format.format(new Date(instant));
  };
  const dayAndMonth = dates({ month: 'long' });
  const fullDate = dates({ month: 'long', year: 'numeric' });
  const shortDay = dates({ weekday: 'short', month: 'short' });
  const tenths = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const whole = new Intl.NumberFormat(locale);
  const hour = (instant: string): string => formatMinute(wallClock(new Date(instant)).minute);
  const moment = (instant: string): string => `${shortDay(instant)}, ${hour(instant)}`;
  const distance = (km: number): string => `${tenths.format(km)} km`;

  return {
    day: (instant, now) =>
      inBucharest(instant).year === inBucharest(now).year
        ? dayAndMonth(instant)
        : fullDate(instant),
    shortDay,
    weekday: (day) => WORDS[language].weekdays[day],
    hour,
    moment,
    window: ({ windowStart, windowEnd }) =>
      inBucharest(windowStart).hasSame(inBucharest(windowEnd), 'day')
        ? `${moment(windowStart)}–${hour(windowEnd)}`
        : `${moment(windowStart)} – ${moment(windowEnd)}`,
    decimal: (value) => tenths.format(value),
    distance,
    // Never a comma, which in Romania marks decimals.
    price: (ron) => `${whole.format(ron).replace(/,/g, '\u00a0')} lei`,
    requestTitle: ({ title }) => title || WORDS[language].erasedRequest,
    alertFacts: ({ category, city, distanceKm }) =>
      [
        WORDS[language].category[category],
        city,
        ...(distanceKm === null ? [] : [distance(distanceKm)]),
      ].join(' · '),
  };
}

const built: Partial<Record<Language, Formats>> = {};

export function formatsFor(language: Language): Formats {
  return (built[language] ??= createFormats(language));
}
