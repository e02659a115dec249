import { z } from 'zod';

import { LIMITS } from '../limits';
import { characterCount, displayName, id, orBlank, phone, requiredText, timestamp } from './fields';
import { LANGUAGES } from '../wording/languages';

const role = z.enum(['client', 'installer']);
export type Role = z.output<typeof role>;

export const language = z.enum(LANGUAGES);

const email = requiredText(LIMITS.email).toLowerCase().pipe(z.email('invalid_email'));

const typedPassword = z.string().min(1);
const newPassword = z.string().refine((value) => {
  const length = characterCount(value);
  return length >= LIMITS.password.min && length <= LIMITS.password.max;
}, 'password_length');

const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'invalid_code');

export const signUpInput = z.object({
  email,
  password: newPassword,
  role,
  displayName,
  phone: orBlank(phone).optional(),
  language: language.default('ro'),
});
export type SignUpInput = z.output<typeof signUpInput>;

export const credentialsInput = z.object({ email, password: typedPassword });
export type Credentials = z.output<typeof credentialsInput>;

export const codeInput = z.object({ code });
export const forgotPasswordInput = z.object({ email });

export const resetPasswordInput = z.object({ email, code, password: newPassword });
export type ResetPasswordInput = z.output<typeof resetPasswordInput>;

export const profileChanges = z
  .object({
    displayName,
    phone: orBlank(phone),
    photoId: id.nullable(),
    language,
    emailAlerts: z.boolean(),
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
  email: z.string(),
  emailConfirmed: z.boolean(),
  language,
  emailAlerts: z.boolean(),
  isPublished: z.boolean().optional(),
  isActive: z.boolean().optional(),
  inactiveFrom: timestamp.nullish(),
  inactiveUntil: timestamp.nullish(),
});
export type Profile = z.output<typeof profile>;

export const session = z.object({ token: z.string(), profile });
export type Session = z.output<typeof session>;

export const operator = z.object({ name: z.string(), contact: z.string() });
export type Operator = z.output<typeof operator>;
