/** Inputs that several calls share. An issue's message is always a `FieldCode`. */
import { z } from 'zod';

import { CATEGORIES } from '../categories';
import type { FieldCode, Reading } from '../errors';
import { LIMITS } from '../limits';
import { hasOffensiveWord } from '../offensive-words';
import { readAnyPhone, readPhone } from '../phone';
import { asSeen, singleSpaced } from '../visible-text';

z.config({
  customError: ({ code, input }): FieldCode => {
    if (input === undefined || input === null || input === '') return 'required';
    return code === 'too_big' || code === 'too_small' ? 'out_of_range' : 'invalid';
  },
});

/** NUL and lone surrogates, which PostgreSQL cannot store as typed. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const characterCount = (value: string): number => Array.from(value).length;

/** Records a rule's verdict, if it has one, on a field. `value` names what was refused. */
export function flag(
  context: z.RefinementCtx,
  field: string,
  problem: FieldCode | undefined,
  value?: string,
): void {
  if (problem)
    context.addIssue({ code: 'custom', path: [field], message: problem, params: { value } });
}

/** Text that a reader such as `readPhone` turns into a value or a problem. */
export function readWith<Value>(read: (typed: string) => Reading<Value>): z.ZodType<Value, string> {
  return z.string().transform((typed, context) => {
    const reading: Reading<Value> = typed.trim() ? read(typed) : { problem: 'required' };
    if ('value' in reading) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  });
}

/** A field that may be left empty, which reads as null. */
export function orBlank<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(field.nullable());
}

export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(asSeen)
    .refine((value) => !UNSTORABLE.test(value), 'invalid_characters')
    .refine((value) => characterCount(value) <= maxLength, 'too_long')
    .meta({ maxLength });
}

export const requiredText = (maxLength: number): z.ZodString => text(maxLength).min(1, 'required');

/** Text that other people read. */
export const publicText = (maxLength: number): z.ZodString =>
  text(maxLength).refine((value) => !hasOffensiveWord(value), 'offensive');

export const requiredPublicText = (maxLength: number): z.ZodString =>
  publicText(maxLength).min(1, 'required');

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const category = z.enum(CATEGORIES);
export const displayName = requiredPublicText(LIMITS.name).overwrite(singleSpaced);
export const phone = readWith(readPhone);
export const anyPhone = readWith(readAnyPhone);

/** An ISO 8601 time with its offset, in this century, normalised to UTC. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().startsWith('20', { error: 'out_of_range', abort: true }));

/** A time in a reply. */
export const timestamp = z.string().meta({ format: 'date-time' });

/** A number in a query string. Unlike coercion, it does not read an empty value as 0. */
export function queryNumber(number: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(number);
}
