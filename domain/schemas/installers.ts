import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { asFieldCode } from '../errors';
import { LIMITS } from '../limits';
import { slot } from './availability';
import { category, displayName, flag, id, phone, publicText, timestamp } from './fields';
import { pinFields, settlePin } from './location';

export const INSTALLER_KINDS = ['person', 'company'] as const;
export type InstallerKind = (typeof INSTALLER_KINDS)[number];

const typedCompanyName = z.string().nullish();

/** A company must have a name. Whatever an individual has left in the field is dropped unread. */
export function companyNameOf(
  kind: InstallerKind,
): z.ZodType<string | null, string | null | undefined> {
  return typedCompanyName
    .transform((typed) => (kind === 'company' ? (typed ?? '') : null))
    .pipe(displayName.nullable());
}

export const installerFields = z.object({
  displayName,
  phone,
  kind: z.enum(INSTALLER_KINDS),
  companyName: typedCompanyName,
  photoId: id.nullish(),
  description: publicText(LIMITS.description),
  categories: z
    .array(category)
    .min(1, 'no_category')
    .overwrite((chosen) => CATEGORIES.filter((known) => chosen.includes(known))),
  ...pinFields,
  radiusKm: z.int().min(LIMITS.radiusKm.min).max(LIMITS.radiusKm.max),
});

export const installerInput = installerFields.transform((input, context) => {
  const { data: companyName, error } = companyNameOf(input.kind).safeParse(input.companyName);
  flag(context, 'companyName', error && asFieldCode(error.issues[0]?.message));
  return settlePin({ ...input, companyName }, context);
});
export type InstallerInput = z.output<typeof installerInput>;

export const installerCard = z.object({
  id: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  categories: z.array(category),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  lat: z.number(),
  lng: z.number(),
  countyCode: z.string(),
  city: z.string(),
  radiusKm: z.number(),
  distanceKm: z.number().nullable(),
  coversOrigin: z.boolean().nullable(),
  /** False once its owner has long not used the app. Only favourites and the profile show such a card. */
  isPublished: z.boolean(),
  availableNow: z.boolean(),
  /** `availableNow` holds at least until then. */
  availableUntil: timestamp.nullable(),
  inactiveUntil: timestamp.nullable(),
});
export type InstallerCard = z.output<typeof installerCard>;

export const installerProfile = installerCard.extend({
  kind: z.enum(INSTALLER_KINDS),
  companyName: z.string().nullable(),
  description: z.string(),
  schedule: z.array(slot),
});
export type InstallerProfile = z.output<typeof installerProfile>;

export const favouriteParams = z.object({ installerId: id });
export const favouriteState = z.object({ saved: z.boolean() });
export type FavouriteState = z.output<typeof favouriteState>;
