/** A form that is refused comes back with what was typed, and each error beside its field. */
import { asFieldCode, type FieldCode } from '@racord/domain/errors';
import type { Language } from '@racord/domain/wording/languages';
import { z } from 'zod';

import { Refusal } from '../platform/errors';
import { type Content, html } from '../platform/html';
import { inputField, notice } from '../platform/page/parts';
import { WORDING } from './wording';

export const formBody = z.record(z.string(), z.string());

export interface RefusedForm {
  typed: Record<string, string | undefined>;
  refusal: Refusal;
}

/** Gives nothing if `action` went through. */
export async function submitForm<Input>(
  typed: RefusedForm['typed'],
  schema: z.ZodType<Input>,
  action: (input: Input) => Promise<void>,
): Promise<RefusedForm | undefined> {
  const reading = schema.safeParse(typed);
  if (!reading.success) {
    const fields = Object.fromEntries(
      reading.error.issues.map(({ path, message }) => [String(path[0]), asFieldCode(message)]),
    );
    return { typed, refusal: new Refusal('invalid_input', { fields }) };
  }
  try {
    await action(reading.data);
    return undefined;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { typed, refusal: error };
  }
}

export function fieldOf(
  form: Partial<RefusedForm> | undefined,
  name: string,
  language: Language,
): { name: string; value?: string; error?: string } {
  const problems: Partial<Record<FieldCode, string>> = WORDING[language].problems;
  const code = form?.refusal?.fields?.[name];
  return { name, value: form?.typed?.[name], error: code && (problems[code] ?? problems.invalid) };
}

/** For a refusal that belongs to no field. */
export function refusalNotice(refusal: Refusal | undefined, language: Language): Content {
  if (!refusal || refusal.fields) return undefined;
  const { tooOften, unavailable } = WORDING[language].refusals;
  return notice('danger', refusal.statusCode === 429 ? tooOften : unavailable);
}

export function phoneProofField(
  form: Partial<RefusedForm> | undefined,
  language: Language,
): Content {
  const { why, label } = WORDING[language].phoneProof;
  return [
    notice('info', why),
    inputField({
      ...fieldOf(form, 'phone', language),
      label,
      attributes: html`type="tel" required`,
    }),
  ];
}

/** Not `type="email"`, with which browsers rewrite or refuse a domain that has accents. */
export const EMAIL_ATTRIBUTES = html`inputmode="email" autocomplete="email" autocapitalize="none"`;
