import { z } from 'zod';

import { readEmail } from '../email';
import { LIMITS } from '../limits';
import { withoutInvisibles } from '../visible-text';
import { LANGUAGES } from '../wording/languages';
import { TERMS_VERSION } from '../wording/terms';
import { installerState } from './availability';
import {
  anyPhone,
  characterCount,
  displayName,
  flag,
  id,
  orBlank,
  phone,
  readWith,
  requiredText,
  timestamp,
} from './fields';
import { suspension } from './trust';

const role = z.enum(['client', 'installer']);
export type Role = z.output<typeof role>;

export const language = z.enum(LANGUAGES);

export const email = readWith(readEmail).meta({ format: 'idn-email' });

const termsVersion = z.int().min(1).max(TERMS_VERSION);

const typedPassword = z.string().min(1);
const newPassword = z.string().refine((value) => {
  const length = characterCount(value);
  return length >= LIMITS.password.min && length <= LIMITS.password.max;
}, 'password_length');

const code = z
  .string()
  .overwrite((typed) => withoutInvisibles(typed).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'invalid_code');

export const signUpInput = z.object({
  email,
  password: newPassword,
  role,
  displayName,
  phone: orBlank(phone).optional(),
  language: language.default('ro'),
  /** The version of the terms that the person was shown. */
  termsVersion: termsVersion.default(TERMS_VERSION),
});
export type SignUpInput = z.output<typeof signUpInput>;

export const credentialsInput = z.object({ email, password: typedPassword });
export type Credentials = z.output<typeof credentialsInput>;

export const codeInput = z.object({ code });
export const forgotPasswordInput = z.object({ email });

export const codeState = z.object({
  /** A code was mailed that can still be entered. */
  isLive: z.boolean(),
  /** When another can be mailed, if not now. */
  resendAt: timestamp.nullable(),
});
export type CodeState = z.output<typeof codeState>;

/** The link of a reset mail, or a code with the address that it went to. */
export type MailedSecret = { token: string } | { email: string; code: string };

const secretFields = z.object({ email, code, token: z.string() }).partial();

function secretOf(given: z.output<typeof secretFields>, context: z.RefinementCtx): MailedSecret {
  if (given.token) return { token: given.token };
  if (given.email && given.code) return { email: given.email, code: given.code };
  flag(context, given.email ? 'code' : 'email', 'required');
  return z.NEVER;
}

export const mailedSecret = secretFields.transform(secretOf);

/** Asked of an account that holds a request and never confirmed its address. */
const phoneProof = orBlank(anyPhone).optional();

export const resetFields = z.object({ password: newPassword, phone: phoneProof });
export const resetByCodeInput = resetFields.extend({ email, code });
export type ResetByCodeInput = z.output<typeof resetByCodeInput>;

export const resetPasswordInput = secretFields
  .extend(resetFields.shape)
  .transform((given, context) => ({
    ...secretOf(given, context),
    password: given.password,
    phone: given.phone,
  }));
export type ResetPasswordInput = MailedSecret & z.output<typeof resetFields>;

export const deletionInput = z.object({ email, code, phone: phoneProof });

export const passwordChange = z.object({ password: typedPassword, newPassword });
export type PasswordChange = z.output<typeof passwordChange>;

export const profileChanges = z
  .object({
    displayName,
    phone: orBlank(phone),
    photoId: id.nullable(),
    language,
    emailAlerts: z.boolean(),
    termsVersion,
  })
  .partial();
export type ProfileChanges = z.output<typeof profileChanges>;

export const deviceInput = z.object({
  token: requiredText(200),
  platform: z.enum(['ios', 'android']),
});
export type DeviceInput = z.output<typeof deviceInput>;

export const profile = z.object({
  id: z.string(),
  role,
  displayName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  createdAt: timestamp,
  /** Null once its true owner has taken an address that this account never confirmed. */
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  pendingEmail: z.string().nullable(),
  /** The mail server said that `email` does not exist, so nothing more is sent to it. */
  mailboxMissing: z.boolean(),
  termsVersion: z.number().nullable(),
  termsAcceptedAt: timestamp.nullable(),
  suspension: suspension.nullable(),
  language,
  emailAlerts: z.boolean(),
  ...installerState.partial().shape,
});
export type Profile = z.output<typeof profile>;

export const session = z.object({ token: z.string(), profile });
export type Session = z.output<typeof session>;

export const operator = z.object({ name: z.string(), contact: z.string() });
export type Operator = z.output<typeof operator>;
