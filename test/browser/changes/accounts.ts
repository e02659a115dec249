import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

const newAddress = () => `${randomUUID()}@example.com`;

const signsIn =
  (server, { email }, password) =>
  async () =>
    expect((await server.guest.call('POST', '/auth/login', { email, password })).status).toBe(200);

async function atSignIn(openPhone) {
  const phone = await openPhone();
  await phone.tap('Have an account? Sign in');
  return phone;
}

async function atReset({ server, openPhone }, user) {
  await server.nextCode(user.email);
  const phone = await atSignIn(openPhone);
  await phone.fill({ 'E-mail': user.email });
  await phone.tap('Forgot your password?', 'Send the code');
  await phone.fill({
    'Six-digit code': await server.nextCode(user.email),
    'New password': randomUUID(),
  });
  return phone;
}

async function inAccount({ server, openPhone }, ...taps) {
  const user = await server.client();
  const phone = await openPhone({ user });
  await phone.tap('Account', ...taps);
  return { user, phone };
}

export const accountChanges = [
  {
    name: 'signing up',
    route: 'POST /auth/signup',
    async reach({ server, openPhone }) {
      const phone = await atSignIn(openPhone);
      await phone.tap('No account? Create one', 'I need an installer');
      await phone.fill({
        'First and last name': 'Ana',
        'E-mail': newAddress(),
        Password: randomUUID(),
      });
      return {
        phone,
        button: 'Create account',
        edit: () => phone.fill({ 'First and last name': 'Ioana' }),
        shows: 'Hello, Ioana',
        stored: async () => expect(await server.query('SELECT FROM profiles')).toHaveLength(1),
      };
    },
  },
  {
    name: 'signing in',
    route: 'POST /auth/login',
    async reach({ server, openPhone }) {
      const [first, second] = [
        await server.client(),
        await server.client({ displayName: 'Ioana' }),
      ];
      const phone = await atSignIn(openPhone);
      const enter = ({ email, password }) => phone.fill({ 'E-mail': email, Password: password });
      await enter(first);
      const stored = async () => expect(await phone.stored()).toContain(second.id);
      return { phone, button: 'Sign in', edit: () => enter(second), shows: 'Hello, Ioana', stored };
    },
  },
  {
    name: 'asking for a reset',
    route: 'POST /auth/password/forgot',
    async reach({ server, openPhone }) {
      const { email } = await server.client();
      await server.nextCode(email);
      const phone = await atSignIn(openPhone);
      await phone.fill({ 'E-mail': newAddress() });
      await phone.tap('Forgot your password?');
      const edit = () => phone.fill({ 'E-mail': email });
      return {
        phone,
        button: 'Send the code',
        edit,
        shows: 'Six-digit code',
        stored: () => server.nextCode(email),
      };
    },
  },
  {
    name: 'resetting the password',
    route: 'POST /auth/password/reset',
    async reach(world) {
      const [user, password] = [await world.server.client(), randomUUID()];
      const phone = await atReset(world, user);
      const edit = () => phone.fill({ 'New password': password });
      return {
        phone,
        button: 'Change the password',
        edit,
        shows: 'Hello, Ana',
        stored: signsIn(world.server, user, password),
      };
    },
  },
  {
    name: 'freeing an address',
    route: 'POST /auth/email/release',
    async reach(world) {
      const user = await world.server.client();
      await user.postRequest();
      const phone = await atReset(world, user);
      await phone.tap('Change the password');
      const stored = () => world.server.client({ email: user.email });
      return { phone, button: 'Free my address', shows: /^Your address is free/, stored };
    },
  },
  {
    name: 'confirming the address',
    route: 'POST /auth/email/confirm',
    async reach(world) {
      const { user, phone } = await inAccount(world, 'Confirm your e-mail');
      const code = await world.server.nextCode(user.email);
      await phone.fill({
        'Six-digit code': code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10),
      });
      return {
        phone,
        button: 'Confirm',
        edit: () => phone.fill({ 'Six-digit code': code }),
        shows: 'Your e-mail address is confirmed.',
        stored: async () => expect((await user.get('/me')).emailConfirmed).toBe(true),
      };
    },
  },
  {
    name: 'asking for another code',
    route: 'POST /auth/email/resend',
    async reach(world) {
      const { user, phone } = await inAccount(world, 'Confirm your e-mail');
      await world.server.nextCode(user.email);
      const stored = () => world.server.nextCode(user.email);
      return { phone, button: 'Send another code', shows: 'A new code is on its way.', stored };
    },
  },
  {
    name: 'changing the address',
    route: 'PUT /me/email',
    async reach(world) {
      const { user, phone } = await inAccount(world, 'Change e-mail');
      const email = newAddress();
      await phone.fill({ 'E-mail': newAddress(), Password: user.password });
      const stored = async () => expect((await user.get('/me')).email).toBe(email);
      return {
        phone,
        button: 'Save',
        edit: () => phone.fill({ 'E-mail': email }),
        shows: 'Six-digit code',
        stored,
      };
    },
  },
  {
    name: 'changing the password',
    route: 'PUT /me/password',
    async reach(world) {
      const { user, phone } = await inAccount(world, 'Change the password');
      const password = randomUUID();
      await phone.fill({ 'Current password': user.password, 'New password': randomUUID() });
      return {
        phone,
        button: /^(Save|Change the password)$/,
        edit: () => phone.fill({ 'New password': password }),
        shows: 'Your password is changed.',
        stored: signsIn(world.server, user, password),
      };
    },
  },
  {
    name: "editing a client's profile",
    route: 'PATCH /me',
    async reach(world) {
      const { user, phone } = await inAccount(world, 'Edit profile');
      await phone.fill({ 'First and last name': 'Ana Ionescu' });
      const stored = async () => expect((await user.get('/me')).phone).toBe('+40744000111');
      return {
        phone,
        button: 'Save',
        edit: () => phone.fill({ Phone: '0744000111' }),
        shows: 'Ana Ionescu',
        stored,
      };
    },
  },
  {
    name: 'turning alert mail off',
    route: 'PATCH /me',
    async reach(world) {
      const { user, phone } = await inAccount(world);
      async function stored() {
        await expect(phone.control('E-mail alerts').first()).not.toBeChecked();
        expect((await user.get('/me')).emailAlerts).toBe(false);
      }
      return { phone, button: 'E-mail alerts', shows: 'E-mail alerts', stored };
    },
  },
  {
    name: 'deleting the account',
    route: 'DELETE /account',
    async reach({ server, openPhone }) {
      const phone = await openPhone({ user: await server.client() });
      await phone.describeJob('A private draft');
      await phone.tap('Back', 'Back', 'Account', 'Delete account');
      await phone.see('Delete your account for good?');
      async function stored() {
        await expect.poll(() => phone.stored()).not.toContain('A private draft');
        await expect.poll(() => server.query('SELECT FROM profiles')).toEqual([]);
      }
      return { phone, button: 'Delete account', shows: 'Find an installer', stored };
    },
  },
];
