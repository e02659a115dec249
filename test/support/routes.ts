import { randomUUID } from 'node:crypto';

import { installerBody, requestBody } from './api';
import { CLUJ, hoursFromNow } from './places';

const page = { limit: 5, cursor: undefined };
const near = { lat: CLUJ.lat, lng: CLUJ.lng };
const credentials = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });

/**
 * Every route but the console's: who may call it, and a well-formed input. Those who may, succeed.
 * The exceptions are `stranger`, for a thing that is someone else's, and `gives`, where the input
 * holds a made-up secret or no file, or the answer is a redirect.
 */
export const routeTable = ({ application }) => ({
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'GET /operator': { access: 'public' },
  'GET /': { access: 'public', input: { lang: 'en' } },
  'GET /store/{platform}': { access: 'public', gives: 302 },
  'GET /terms': { access: 'public', input: { lang: 'en' } },
  'GET /support': { access: 'public', input: { location: 'Ion, Cluj' } },
  'POST /support': {
    access: 'public',
    input: { location: 'Ion', reason: 'spam', details: 'Reclamă', email: '', goodFaith: 'on' },
  },
  'GET /delete-account': { access: 'public' },
  'POST /delete-account': { access: 'public', input: { email: credentials().email } },
  'GET /reset/{token}': { access: 'public', gives: 400 },
  'POST /reset/{token}': { access: 'public', gives: 400, input: { password: randomUUID() } },
  'POST /auth/email/release': { access: 'public', gives: 400, input: { token: randomUUID() } },
  'GET /privacy': { access: 'public', input: { lang: 'en' } },
  'GET /open/{kind}/{id}': { access: 'public', input: { lang: 'en' } },
  'GET /unsubscribe/{token}': { access: 'public', gives: 404 },
  'POST /unsubscribe/{token}': { access: 'public', gives: 404 },
  'GET /keep/{token}': { access: 'public', gives: 404 },
  'POST /keep/{token}': { access: 'public', gives: 404 },
  'GET /photos/{folder}/{file}': { access: 'public', gives: 404 },
  'POST /auth/signup': {
    access: 'public',
    input: {
      ...credentials(),
      role: 'client',
      displayName: 'Ana',
      phone: '0722123456',
      language: 'en',
    },
  },
  'POST /auth/login': { access: 'public', gives: 401, input: credentials() },
  'POST /auth/password/forgot': { access: 'public', input: { email: credentials().email } },
  'POST /auth/password/reset': {
    access: 'public',
    gives: 400,
    input: { ...credentials(), code: '123456' },
  },
  'GET /installers': {
    access: 'public',
    input: {
      ...page,
      ...CLUJ,
      radiusKm: 25,
      category: 'water',
      sort: 'rating',
      based: 'elsewhere',
    },
  },
  'GET /installers/top': { access: 'public', input: { ...page, ...near } },
  'GET /installers/{id}': { access: 'public', input: near },
  'GET /installers/{id}/reviews': { access: 'public', input: page },

  'POST /auth/email/confirm': { access: 'anyone', gives: 400, input: { code: '123456' } },
  'POST /auth/email/resend': { access: 'anyone' },
  'PUT /me/email': { access: 'anyone', gives: 401, input: credentials() },
  'GET /auth/email/code': { access: 'anyone' },
  'PUT /auth/email/code': { access: 'anyone' },
  'PUT /me/password': {
    access: 'anyone',
    gives: 401,
    input: { password: randomUUID(), newPassword: randomUUID() },
  },
  'GET /me/export': { access: 'anyone' },
  'GET /me': { access: 'anyone' },
  'PATCH /me': {
    access: 'anyone',
    input: {
      displayName: 'Ana',
      phone: '0722123456',
      photoId: null,
      language: 'en',
      emailAlerts: true,
    },
  },
  'POST /devices': { access: 'anyone', input: { token: randomUUID(), platform: 'ios' } },
  'POST /photos': { access: 'anyone', gives: 400, input: { file: '' } },
  'GET /requests/{id}': { access: 'anyone', stranger: 404 },
  'GET /notifications': { access: 'anyone', input: { ...page, unseen: true } },
  'POST /notifications/read': { access: 'anyone', input: { ids: [] } },
  'POST /notifications/delivered': { access: 'anyone', input: { ids: [] } },
  'GET /notices': { access: 'anyone', input: page },
  'POST /notices/read': { access: 'anyone', input: { ids: [] } },
  'POST /reports': {
    access: 'anyone',
    stranger: 404,
    input: { subject: 'application', id: application.id, reason: 'spam', details: 'Reclamă' },
  },
  'GET /blocks': { access: 'anyone', input: page },
  'GET /blocks/assigned': {
    access: 'anyone',
    stranger: 404,
    input: { subject: 'application', id: application.id },
  },
  'POST /blocks': {
    access: 'anyone',
    stranger: 404,
    input: { subject: 'application', id: application.id, endAssigned: false },
  },
  'DELETE /blocks/{id}': { access: 'anyone', stranger: 404 },
  'POST /auth/logout': { access: 'anyone', endsSignIn: true },
  'DELETE /account': { access: 'anyone', endsSignIn: true },

  'GET /favourites': { access: 'client', input: { ...page, ...near } },
  'GET /favourites/{installerId}': { access: 'client' },
  'PUT /favourites/{installerId}': { access: 'client' },
  'DELETE /favourites/{installerId}': { access: 'client' },
  'GET /requests/reach': { access: 'client', input: requestBody() },
  'GET /requests/mine': { access: 'client', input: { ...page, status: 'open' } },
  'POST /requests': { access: 'client', input: requestBody() },
  'PUT /requests/{id}': { access: 'client', stranger: 404, input: requestBody() },
  'POST /requests/{id}/accept': {
    access: 'client',
    stranger: 404,
    input: { applicationId: application.id },
  },
  'POST /requests/{id}/cancel': { access: 'client', stranger: 404 },
  'POST /requests/{id}/complete': { access: 'client', stranger: 404 },
  'POST /requests/{id}/review': {
    access: 'client',
    stranger: 404,
    input: { stars: 5, comment: 'Bine' },
  },

  'PUT /installers/{id}': {
    access: 'installer',
    stranger: 403,
    input: installerBody({ companyName: 'SRL', photoId: null }),
  },
  'PUT /me/schedule': { access: 'installer', input: { slots: [] } },
  'PUT /me/inactive': {
    access: 'installer',
    input: { inactiveFrom: hoursFromNow(90), inactiveUntil: hoursFromNow(99) },
  },
  'PUT /me/inactive-periods': {
    access: 'installer',
    input: { periods: [{ from: hoursFromNow(90), until: hoursFromNow(99) }] },
  },
  'GET /requests/open': { access: 'installer', input: page },
  'GET /applications/mine': { access: 'installer', input: page },
  'POST /requests/{id}/applications': {
    access: 'installer',
    stranger: 404,
    input: { message: 'Vin', priceEstimateRon: 5 },
  },
  'PUT /applications/{id}': {
    access: 'installer',
    stranger: 404,
    input: { message: 'Vin', priceEstimateRon: 5 },
  },
  'POST /requests/{id}/decline': { access: 'installer', stranger: 404 },
  'DELETE /requests/{id}/decline': { access: 'installer', stranger: 404 },
  'POST /requests/{id}/back-out': { access: 'installer', stranger: 404 },
  'POST /applications/{id}/withdraw': { access: 'installer', stranger: 404 },
});

/** A client, an installer, and a request that ties them. */
export async function ownedThings(server) {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  return { installer, client, request, application: await installer.apply(request) };
}

export function fillPath(template, { installer, request, application }) {
  const [, collection] = template.split('/');
  const id =
    { installers: installer.id, favourites: installer.id, applications: application.id }[
      collection
    ] ?? request.id;
  return template
    .replace('{kind}', 'requests')
    .replace('{platform}', 'ios')
    .replace(/\{\w+\}/g, id);
}
