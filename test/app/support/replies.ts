/** What the server would answer, checked against the schemas that it uses. */
import { randomUUID } from 'node:crypto';

import { session } from '@racord/domain/schemas/accounts';
import { installerProfile } from '@racord/domain/schemas/installers';
import { installerRequest } from '@racord/domain/schemas/requests';

const CLUJ = { lat: 46.78, lng: 23.61, countyCode: 'CJ', city: 'Cluj-Napoca' };

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const newSession = (role) =>
  session.parse({
    token: randomUUID(),
    profile: {
      id: randomUUID(),
      role,
      displayName: 'Ana Pop',
      phone: null,
      photoUrl: null,
      createdAt: inHours(0),
      email: `${randomUUID()}@example.com`,
      emailConfirmed: true,
      pendingEmail: null,
      mailboxMissing: false,
      termsVersion: null,
      termsAcceptedAt: null,
      suspension: null,
      language: 'en',
      emailAlerts: true,
      ...(role === 'installer' && { isPublished: true, isActive: true }),
    },
  });

export const newInstaller = () =>
  installerProfile.parse({
    ...CLUJ,
    id: randomUUID(),
    displayName: 'Ion Mureșan',
    kind: 'person',
    companyName: null,
    description: '',
    phone: null,
    photoUrl: null,
    categories: ['sanitary'],
    ratingAvg: null,
    ratingCount: 0,
    radiusKm: 25,
    distanceKm: 1.3,
    coversOrigin: true,
    isPublished: true,
    availableNow: true,
    availableUntil: inHours(1),
    inactiveUntil: null,
    schedule: [],
  });

export const newRequest = () =>
  installerRequest.parse({
    id: randomUUID(),
    category: 'sanitary',
    title: 'Burst pipe',
    description: 'Water runs under the sink.',
    countyCode: CLUJ.countyCode,
    city: CLUJ.city,
    area: CLUJ,
    distanceKm: 2.4,
    windowStart: inHours(1),
    windowEnd: inHours(5),
    status: 'open',
    createdAt: inHours(0),
    photos: [],
    view: 'area',
    locality: null,
    urgent: false,
    cancelReason: null,
    backedOut: false,
    actions: ['apply', 'decline'],
    applicationCount: 0,
    opened: false,
    declined: false,
    myApplication: null,
    earlierApplication: null,
  });

export const alertAbout = (request) => ({
  ...request,
  id: randomUUID(),
  type: 'new_request_nearby',
  targetId: request.id,
  read: false,
  isNews: true,
  requestStatus: request.status,
});

const EMPTY_PAGE = { items: [], nextCursor: null };

/** The calls of a guest's start, with nobody to find. */
export const GUEST_START = { 'GET /installers': EMPTY_PAGE, 'GET /installers/top': EMPTY_PAGE };

/** The calls of a start for an account that has nothing yet. */
export const startOf = ({ profile }) => ({
  'GET /me': profile,
  'GET /notices': EMPTY_PAGE,
  'GET /notifications': { ...EMPTY_PAGE, unreadCount: 0 },
  'POST /devices': null,
  ...(profile.role === 'client'
    ? { ...GUEST_START, 'GET /favourites': EMPTY_PAGE }
    : {
        [`GET /installers/${profile.id}`]: newInstaller(),
        'GET /requests/open': EMPTY_PAGE,
        'GET /applications/mine': EMPTY_PAGE,
      }),
});
