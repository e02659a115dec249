import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { LIMITS } from '../limits';
import { slot } from './availability';
import { category, displayName, id, orBlank, phone, publicText, timestamp } from './fields';
import { pinFields, settlePin } from './location';

export const INSTALLER_KINDS = ['person', 'company'] as const;

export const installerFields = z.object({
  displayName,
  phone,
  kind: z.enum(INSTALLER_KINDS),
  companyName: orBlank(publicText(LIMITS.name)).optional(),
  photoId: id.nullish(),
  description: publicText(LIMITS.description),
  categories: z
    .array(category)
    .min(1, 'no_category')
    .overwrite((chosen) => CATEGORIES.filter((known) => chosen.includes(known))),
  ...pinFields,
  radiusKm: z.int().min(LIMITS.radiusKm.min).max(LIMITS.radiusKm.max),
});

export const installerInput = installerFields.transform(settlePin);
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
