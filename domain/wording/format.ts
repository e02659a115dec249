/** Dates and numbers as each language writes them, with no more of `Intl` than Hermes has. */
import type { DateTime } from 'luxon';

import { formatMinute, MINUTES_PER_DAY, type Weekday } from '../schedule';
import type { Alert } from '../schemas/alerts';
import { inBucharest, isInOtherZone, isMidnight, toInstant, ZONE } from '../time';
import type { TimeWindow } from '../window';
import { type Language, WORDS } from './languages';

export interface DayAndHour {
  day: string;
  hour: string;
}

/**
 * A screen passes `now`, and gets "today" and "tomorrow", with "Romanian time" on a phone in
 * another zone. Mail leaves it out, since it may be read on another day.
 */
export interface Formats {
  /** "15 august", with the year unless it is the year of `now`. */
  day: (instant: string, now: Date) => string;
  weekday: (day: Weekday) => string;
  start: (instant: string, now?: Date) => DayAndHour;
  /** Midnight is 24:00 of the day that it ends. */
  end: (instant: string, now?: Date) => DayAndHour;
  moment: (instant: string, now?: Date) => string;
  window: (window: TimeWindow, now?: Date) => string;
  /** To a hundredth, as finely as ratings are ordered. */
  decimal: (value: number) => string;
  distance: (km: number) => string;
  price: (ron: number) => string;
  /** A category that only a newer server knows gets a general name. */
  category: (category: string) => string;
  requestTitle: (request: { title: string }) => string;
  /** "Sanitare · Otopeni · 2,4 km" */
  alertFacts: (alert: Alert) => string;
}

const LOCALES: Record<Language, string> = { ro: 'ro-RO', en: 'en-GB' };

const TIME_WORDS: Record<Language, { daysAhead: Record<number, string>; zone: string }> = {
  ro: { daysAhead: { [-1]: 'ieri', 0: 'azi', 1: 'mâine' }, zone: 'ora României' },
  en: { daysAhead: { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' }, zone: 'Romanian time' },
};

const dayNumber = ({ year, month, day }: DateTime): number =>
  Date.UTC(year, month - 1, day) / (MINUTES_PER_DAY * 60_000);

const joined = ({ day, hour }: DayAndHour): string => `${day}, ${hour}`;

/** From the smallest part to the largest, each once: "Florești, Cluj", but just "Brașov". */
export const placeName = (...parts: (string | null | undefined)[]): string =>
  [...new Set(parts.map((part) => part?.trim()))].filter(Boolean).join(', ');

function createFormats(language: Language): Formats {
  const locale = LOCALES[language];
  const { daysAhead, zone } = TIME_WORDS[language];
  const categories: Record<string, string> = WORDS[language].category;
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
  const hundredths = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });
  const whole = new Intl.NumberFormat(locale);
  const distance = (km: number): string => `${tenths.format(km)} km`;
  const category = (name: string): string => categories[name] ?? WORDS[language].otherCategory;

  function start(instant: string, now?: Date): DayAndHour {
    const time = inBucharest(instant);
    const nearDay = now && daysAhead[dayNumber(time) - dayNumber(inBucharest(now))];
    return { day: nearDay ?? shortDay(instant), hour: formatMinute(time.hour * 60 + time.minute) };
  }

  function end(instant: string, now?: Date): DayAndHour {
    const time = inBucharest(instant);
    if (!isMidnight(time)) return start(instant, now);
    return {
      ...start(toInstant(time.minus({ days: 1 })), now),
      hour: formatMinute(MINUTES_PER_DAY),
    };
  }

  const zoned = (text: string, now?: Date): string =>
    now && isInOtherZone(now) ? `${text} (${zone})` : text;

  return {
    day: (instant, now) =>
      inBucharest(instant).year === inBucharest(now).year
        ? dayAndMonth(instant)
        : fullDate(instant),
    weekday: (day) => WORDS[language].weekdays[day],
    start,
    end,
    moment: (instant, now) => zoned(joined(start(instant, now)), now),
    window({ windowStart, windowEnd }, now) {
      const [from, until] = [start(windowStart, now), end(windowEnd, now)];
      const ending = from.day === until.day ? `–${until.hour}` : ` – ${joined(until)}`;
      return zoned(joined(from) + ending, now);
    },
    decimal: (value) => hundredths.format(value),
    distance,
    // Never a comma, which in Romania marks decimals.
    price: (ron) => `${whole.format(ron).replace(/,/g, '\u00a0')} lei`,
    category,
    requestTitle: ({ title }) => title || WORDS[language].erasedRequest,
    alertFacts: (alert) =>
      [
        category(alert.category),
        placeName(alert.locality, alert.city),
        ...(alert.distanceKm === null ? [] : [distance(alert.distanceKm)]),
      ].join(' · '),
  };
}

const built: Partial<Record<Language, Formats>> = {};

export function formatsFor(language: Language): Formats {
  return (built[language] ??= createFormats(language));
}
