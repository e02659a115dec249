/** An installer's profile while it is being written. Saved, so that setup resumes where it stopped. */
import { formatPhone } from '@racord/domain/phone';
import { MINUTES_PER_DAY, WEEK } from '@racord/domain/schedule';
import type { Profile } from '@racord/domain/schemas/accounts';
import type { Slot } from '@racord/domain/schemas/availability';
import { category } from '@racord/domain/schemas/fields';
import {
  companyNameOf,
  installerFields,
  type InstallerProfile,
} from '@racord/domain/schemas/installers';
import { pinInput } from '@racord/domain/schemas/location';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

import { pinOf, savedPin } from './places';
import { type Destination, SETUP_STEPS, type SetupStep } from './routes';
import { createSavedStore } from './saved-state';

export const USUAL_HOURS = ['weekdays', 'sixDays', 'always', 'later'] as const;
export type UsualHours = (typeof USUAL_HOURS)[number];

/** `days` count from Monday. */
const USUAL_WEEKS = {
  weekdays: { days: 5, startMin: 8 * 60, endMin: 17 * 60 },
  sixDays: { days: 6, startMin: 8 * 60, endMin: 20 * 60 },
  always: { days: 7, startMin: 0, endMin: MINUTES_PER_DAY },
};

export function usualSlots(hours: UsualHours): Slot[] {
  if (hours === 'later') return [];
  const { days, ...range } = USUAL_WEEKS[hours];
  return WEEK.slice(0, days).map((weekday) => ({ weekday, ...range }));
}

const content = z.object({
  photoUrl: z.string().nullable(),
  /** Left out while the photo is unchanged. */
  photoId: z.string().nullish(),
  displayName: z.string(),
  kind: installerFields.shape.kind,
  companyName: z.string().nullish(),
  phone: z.string(),
  categories: z.array(category),
  description: z.string(),
  radiusKm: z.number(),
  pin: savedPin.optional(),
});
type Content = z.output<typeof content>;

const savedSetup = content.extend({
  /** The furthest step reached; unset until the fields have been filled in from the account. */
  step: z.enum(SETUP_STEPS).optional(),
  /** In an edit, the published content as JSON. */
  unedited: z.string().optional(),
  hours: z.enum(USUAL_HOURS).default('weekdays'),
  /** This phone has asked the server to publish it. */
  sent: z.boolean().optional(),
});
export type Setup = z.output<typeof savedSetup>;

export type AvatarChoice = Pick<Setup, 'photoUrl' | 'photoId'>;

const BLANK: Setup = {
  photoUrl: null,
  displayName: '',
  kind: 'person',
  companyName: '',
  phone: '',
  categories: [],
  description: '',
  radiusKm: 25,
  hours: 'weekdays',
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

export function profileBody({
  step,
  unedited,
  hours,
  sent,
  photoUrl,
  pin,
  ...fields
}: Setup): object {
  return { ...fields, ...pin };
}

const contactFields = installerFields.pick({ displayName: true, phone: true });

export const identityFields = {
  person: contactFields.extend({ companyName: companyNameOf('person') }),
  company: contactFields.extend({ companyName: companyNameOf('company') }),
};
export const serviceFields = installerFields.pick({ categories: true, description: true });

export function unfinishedStep(setup: Setup): SetupStep | undefined {
  if (!identityFields[setup.kind].safeParse(setup).success) return 'SetupIdentity';
  if (!serviceFields.safeParse(setup).success) return 'SetupServices';
  return pinInput.safeParse(setup.pin).success ? undefined : 'SetupArea';
}

const FIELDS = content.keyof().options;

const agreeOn = (field: keyof Content, one: Content, other: Content | undefined): boolean =>
  other !== undefined && hashKey([{ value: one[field] }]) === hashKey([{ value: other[field] }]);

const uneditedOf = ({ unedited }: Setup): Content | undefined =>
  unedited === undefined ? undefined : (JSON.parse(unedited) as Content);

export function hasEdits(setup: Setup): boolean {
  const unedited = uneditedOf(setup);
  return unedited !== undefined && !FIELDS.every((field) => agreeOn(field, setup, unedited));
}

function identityOf({
  displayName,
  photoUrl,
  phone,
}: Profile | InstallerProfile): Pick<Content, 'displayName' | 'photoUrl' | 'phone'> {
  return { displayName, photoUrl, phone: formatPhone(phone ?? '') };
}

function contentOf(published: InstallerProfile): Content {
  const { kind, companyName, categories, description, radiusKm } = published;
  return {
    ...identityOf(published),
    kind,
    companyName,
    categories,
    description,
    radiusKm,
    pin: pinOf(published),
  };
}

/** Fills the first step in from the account, unless the steps are under way. */
export function beginSetup(profile: Profile): void {
  if (!useSetup.getState().step) changeSetup({ step: 'SetupIdentity', ...identityOf(profile) });
}

/**
 * Brings an edit up to date with the server's profile. Only what was typed and not yet `sent` is
 * kept, so that saving never undoes what another phone changed in the other fields.
 */
export function followProfile(published: InstallerProfile, sent?: Content): void {
  const setup = useSetup.getState();
  const unedited = uneditedOf(setup);
  if (!unedited) return;
  const latest = contentOf(published);
  const settled = FIELDS.filter(
    (field) => agreeOn(field, setup, unedited) || agreeOn(field, setup, sent),
  );
  changeSetup({
    ...Object.fromEntries(settled.map((field) => [field, latest[field]])),
    unedited: JSON.stringify(latest),
  });
}

/** Fills the steps in from a published profile. An edit that was interrupted goes on. */
export function beginEdit(published: InstallerProfile): void {
  if (!hasEdits(useSetup.getState()))
    useSetup.setState({ ...BLANK, unedited: JSON.stringify(BLANK) }, true);
  followProfile(published);
}

export function setupScreens(upTo: SetupStep = 'SetupIdentity'): Destination[] {
  return SETUP_STEPS.slice(0, SETUP_STEPS.indexOf(upTo) + 1).map((name) => ({ name }));
}
