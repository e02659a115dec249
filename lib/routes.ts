/** Every screen and its parameters. */
import type { InactivePeriod } from '@racord/domain/inactive-periods';
import type { Profile, Role } from '@racord/domain/schemas/accounts';
import type { Slot } from '@racord/domain/schemas/availability';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export const DRAFT_STEPS = [
  'DraftCategory',
  'DraftDescription',
  'DraftPlace',
  'DraftWindow',
  'DraftSummary',
] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export const SETUP_STEPS = ['SetupIdentity', 'SetupServices', 'SetupArea', 'SetupHours'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

type PlainScreen =
  | SetupStep
  | 'Welcome'
  | 'SignIn'
  | 'SignUpRole'
  | 'Tabs'
  | 'TopRated'
  | 'Notifications'
  | 'Notices'
  | 'Blocks'
  | 'EmailChange'
  | 'EmailConfirm'
  | 'PasswordChange'
  | 'Help'
  | 'Terms'
  | 'Privacy'
  | 'About';

export type Routes = Record<PlainScreen, undefined> &
  Record<DraftStep, { draftId: string; fromSummary?: boolean; sendAtOnce?: boolean }> & {
    SignUpDetails: { role: Role };
    AccountEdit: Pick<Profile, 'displayName' | 'phone' | 'photoUrl'>;
    Schedule: { slots: Slot[] };
    InactivePeriod: { period?: InactivePeriod };
    PasswordForgot: { email: string };
    PasswordReset: { email: string };
    Installer: { id: string; saveOnArrival?: boolean; atReviews?: boolean };
    Request: { id: string };
  };

export type TabName =
  | 'search'
  | 'requests'
  | 'favourites'
  | 'opportunities'
  | 'applications'
  | 'availability'
  | 'account';
export type TabRoutes = Record<TabName, undefined>;

export type Destination = {
  [Name in keyof Routes]: { name: Name; params?: Routes[Name] };
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;

/** The screen that an alert's link leads to. */
export function destinationOf(
  link: string,
): { name: 'Request' | 'Installer'; params: Routes['Installer'] } | undefined {
  const [, kind, id] = /\b(requests|installers)\/([\da-f-]{36})/.exec(link) ?? [];
  if (!id) return undefined;
  return kind === 'requests'
    ? { name: 'Request', params: { id } }
    : { name: 'Installer', params: { id, atReviews: true } };
}
