/** An installer's profile while it is being written. Saved, so that setup resumes where it stopped. */
import type { Category } from '@racord/domain/categories';
import { formatPhone } from '@racord/domain/phone';
import type { Profile } from '@racord/domain/schemas/accounts';
import { installerFields, type InstallerProfile } from '@racord/domain/schemas/installers';
import type { Pin } from '@racord/domain/schemas/location';

import { pinOf } from './places';
import type { SetupStep } from './routes';
import { createSavedStore } from './saved-state';

export interface AvatarChoice {
  photoUrl: string | null;
  /** Left out while the photo is unchanged. */
  photoId?: string | null;
}

export interface Setup extends AvatarChoice {
  /** The furthest step reached; unset until the fields have been filled in from the account. */
  step?: SetupStep;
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

export function hasEdits(before: Setup, after: Setup): boolean {
  return JSON.stringify({ ...before, step: after.step }) !== JSON.stringify(after);
}

/** Fills the steps in from a new account or a published profile, unless they are under way. */
export function beginSetup(source: Profile | InstallerProfile): void {
  if (useSetup.getState().step) return;
  const { displayName, photoUrl, phone } = source;
  changeSetup({ step: 'SetupIdentity', displayName, photoUrl, phone: formatPhone(phone ?? '') });
  if ('categories' in source) {
    const { kind, companyName, categories, description, radiusKm } = source;
    changeSetup({ kind, companyName, categories, description, radiusKm, pin: pinOf(source) });
  }
}
