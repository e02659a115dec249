import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { CLUJ, hoursFromNow } from './places';

export const picture = (background = 'teal', width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background } });

export const requestBody = (changes = {}) => ({
  category: 'sanitary',
  title: 'Țeavă spartă în baie',
  description: 'Curge apă sub chiuvetă.',
  address: 'Strada Ascunsă 17',
  ...CLUJ,
  windowStart: hoursFromNow(1),
  windowEnd: hoursFromNow(5),
  photoIds: [],
  ...changes,
});

export const installerBody = (changes = {}) => ({
  displayName: 'Ion Instalatorul',
  phone: '0733 111 222',
  kind: 'person',
  description: 'Lucrez curat.',
  categories: ['sanitary'],
  ...CLUJ,
  radiusKm: 25,
  ...changes,
});

export function fileForm(bytes, name = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), name);
  return form;
}

/** `call` gives the whole reply; the verbs give its body, and throw unless it succeeded. */
export function caller(url, token?) {
  async function call(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await reply.text();
    const json = text && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, body: json ? JSON.parse(text) : text };
  }
  const verb = (method) => async (path, body?, headers?) => {
    const reply = await call(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(reply)}`);
    return reply.body;
  };
  return {
    call,
    get: (path, query?) => verb('GET')(withQuery(path, query)),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

export function withQuery(path, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => [name, String(one)]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

/** Accounts made through the API, each with credentials of its own. */
export function people(url) {
  const guest = caller(url);

  async function signUp(role, changes = {}) {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const { token, profile } = await guest.post('/auth/signup', {
      ...credentials,
      role,
      displayName: 'Ana Popescu',
      ...changes,
    });
    const user = caller(url, token);
    return {
      ...user,
      ...credentials,
      id: profile.id,
      token,
      alerts: async () => (await user.get('/notifications', { limit: 100 })).items,
      alertTypes: async () => (await user.get('/notifications')).items.map(({ type }) => type),
      upload: async (bytes?) =>
        user.post('/photos', fileForm(bytes ?? (await picture().jpeg().toBuffer()))),
    };
  }

  async function client(changes = {}) {
    const user = await signUp('client', { phone: '0722 123 456', ...changes });
    return { ...user, postRequest: (fields?) => user.post('/requests', requestBody(fields)) };
  }

  async function installer(fields = {}, account = {}) {
    const user = await signUp('installer', account);
    const publish = (changes = {}) =>
      user.put(`/installers/${user.id}`, installerBody({ ...fields, ...changes }));
    await publish();
    return {
      ...user,
      publish,
      apply: (request, offer = {}) =>
        user.post(`/requests/${request.id}/applications`, { message: 'Pot veni azi.', ...offer }),
    };
  }

  /** A request of `owner` that `worker` has been given. */
  async function assignedJob(owner, worker, fields?) {
    const request = await owner.postRequest(fields);
    const { id: applicationId } = await worker.apply(request);
    return owner.post(`/requests/${request.id}/accept`, { applicationId });
  }

  async function completedJob(owner, worker, fields?) {
    return owner.post(`/requests/${(await assignedJob(owner, worker, fields)).id}/complete`);
  }

  async function rate(worker, starsGiven, fields?) {
    const owner = await client();
    for (const stars of starsGiven) {
      await owner.post(`/requests/${(await completedJob(owner, worker, fields)).id}/review`, {
        stars,
      });
    }
  }

  return { guest, signUp, client, installer, assignedJob, completedJob, rate };
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export const idsOf = (items) => items.map(({ id }) => id);
