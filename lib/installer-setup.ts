/** An installer's profile while it is being written. Saved, so that setup resumes where it stopped. */
import type { Category } from '@racord/domain/categories';
import { formatPhone } from '@racord/domain/phone';
import type { Profile } from '@racord/domain/schemas/accounts';
import { installerFields, type InstallerProfile } from '@racord/domain/schemas/installers';
import type { Pin } from '@racord/domain/schemas/location';

import { pinOf } from './places';
import { type Destination, SETUP_STEPS, type SetupStep } from './routes';
import { createSavedStore } from './saved-state';

export interface AvatarChoice {
  photoUrl: string | null;
  /** Left out while the photo is unchanged. */
  photoId?: string | null;
}

interface Setup extends AvatarChoice {
  /** The furthest step reached; unset until the fields have been filled in from the account. */
  step?: SetupStep;
  /** In an edit, the content that it began with. */
  unedited?: string;
  displayName: string;
  kind: InstallerProfile['kind'];
  companyName: string | null;
  phone: string;
  categories: Category[];
  description: string;
  pin?: Pin;
  radiusKm: number;
}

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

export const useSetup = createSavedStore<Setup>({ name: 'installer-setup', personal: true }, BLANK);

export function changeSetup(changes: Partial<Setup>): void {
  useSetup.setState(changes);
}

export function clearSetup(): void {
  useSetup.setState(BLANK, true);
}

const contentOf = ({ step, unedited, ...content }: Setup): string => JSON.stringify(content);

export const hasEdits = (setup: Setup): boolean =>
  setup.unedited !== undefined && setup.unedited !== contentOf(setup);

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
