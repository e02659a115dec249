import type { Reading } from './errors';
import { singleSpaced } from './visible-text';

const AMOUNT = /^(\d+|[1-9]\d{0,2}([. ])\d{3}(?:\2\d{3})*)(?:[.,]00?)?$/;

/** Reads whole lei: "1500", "1.500", "1 500" and "1500 lei" are the same price. */
export function readPrice(typed: string): Reading<number> {
  const amount = singleSpaced(typed)
    .replace(/^ ?ron|(de )?(lei|leu|ron)\.? ?$/i, '')
    .trim();
  const whole = AMOUNT.exec(amount)?.[1];
  if (whole) return { value: Number(whole.replace(/\D/g, '')) };
  return { problem: /^[\d. ]*[.,]\d+$/.test(amount) ? 'fractional_price' : 'invalid_price' };
}
