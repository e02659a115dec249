/** An installer's profile while it is being written. Saved, so that setup resumes where it stopped. */
import { formatPhone } from '@racord/domain/phone';
import type { Profile } from '@racord/domain/schemas/accounts';
import { category } from '@racord/domain/schemas/fields';
import { installerFields, type InstallerProfile } from '@racord/domain/schemas/installers';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

import { pinOf, savedPin } from './places';
import { type Destination, SETUP_STEPS, type SetupStep } from './routes';
import { createSavedStore } from './saved-state';

const savedSetup = z.object({
  /** The furthest step reached; unset until the fields have been filled in from the account. */
  step: z.enum(SETUP_STEPS).optional(),
  /** In an edit, the content that it began with. */
  unedited: z.string().optional(),
  photoUrl: z.string().nullable(),
  /** Left out while the photo is unchanged. */
  photoId: z.string().nullish(),
  displayName: z.string(),
  kind: installerFields.shape.kind,
  companyName: z.string().nullable(),
  phone: z.string(),
  categories: z.array(category),
  description: z.string(),
  radiusKm: z.number(),
  pin: savedPin.optional(),
});
type Setup = z.output<typeof savedSetup>;

export type AvatarChoice = Pick<Setup, 'photoUrl' | 'photoId'>;

export const identityFields = installerFields.pick({
  displayName: true,
  companyName: true,
  phone: true,
});
export const serviceFields = installerFields.pick({ categories: true, description: true });

const BLANK: Setup = {
  photoUrl: null,
  displayName: '',
  kind: 'person',
  companyName: '',
  phone: '',
  categories: [],
  description: '',
  radiusKm: 25,
};

export const useSetup = createSavedStore(
  { name: 'installer-setup', personal: true, version: 1, schema: savedSetup },
  BLANK,
);

export function changeSetup(changes: Partial<Setup>): void {
  useSetup.setState(changes);
}

export function clearSetup(): void {
  useSetup.setState(BLANK, true);
}

const contentOf = ({ step, unedited, ...content }: Setup): string => JSON.stringify(content);

export const hasEdits = (setup: Setup): boolean =>
  setup.unedited !== undefined &&
  hashKey([JSON.parse(setup.unedited)]) !== hashKey([JSON.parse(contentOf(setup))]);

/** Fills the first step in from the account, unless the steps are under way. */
export function beginSetup({ displayName, photoUrl, phone }: Profile | InstallerProfile): void {
  if (useSetup.getState().step) return;
  changeSetup({ step: 'SetupIdentity', displayName, photoUrl, phone: formatPhone(phone ?? '') });
}

/** Fills the steps in from a published profile, unless an edit of it was interrupted. */
export function beginEdit(published: InstallerProfile): void {
  if (hasEdits(useSetup.getState())) return;
  const { kind, companyName, categories, description, radiusKm } = published;
  clearSetup();
  beginSetup(published);
  changeSetup({ kind, companyName, categories, description, radiusKm, pin: pinOf(published) });
  changeSetup({ unedited: contentOf(useSetup.getState()) });
}

export function setupScreens(upTo: SetupStep = 'SetupIdentity'): Destination[] {
  return SETUP_STEPS.slice(0, SETUP_STEPS.indexOf(upTo) + 1).map((name) => ({ name }));
}
