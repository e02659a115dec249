import { randomUUID } from 'node:crypto';

export const newAddress = () => `${randomUUID()}@example.com`;
export const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

/** The steps that tests of accounts share. */
export function accountSteps(server) {
  const from = (address) => ({ 'x-forwarded-for': address });

  /** Empties one mailbox, once all mail has left. */
  async function takeMail(email) {
    await server.letMailGoOut();
    return server.inbox
      .filter(({ to }) => to === email)
      .map((mail) => {
        server.inbox.splice(server.inbox.indexOf(mail), 1);
        const token = /\/reset\/(\S+)/.exec(mail.text)?.[1];
        return { ...mail, code: /^\d{6}$/m.exec(mail.text)?.[0], token };
      });
  }

  return {
    takeMail,
    signIn: ({ email }, password, address = '192.0.2.1') =>
      server.guest.call('POST', '/auth/login', { email, password }, from(address)),
    reset: (body, address = '192.0.2.1') =>
      server.guest.call(
        'POST',
        '/auth/password/reset',
        { password: randomUUID(), ...body },
        from(address),
      ),
    /** Gives the mail that it brought, if any. */
    async askForReset(email) {
      await takeMail(email);
      await server.guest.post('/auth/password/forgot', { email });
      return (await takeMail(email))[0];
    },
    clientAt: async (email) => ({ ...(await server.client({ email })), email }),
    async confirmedClient() {
      const user = await server.client();
      await server.confirm(user);
      return user;
    },
    /** Opens a page, or sends its form, as a browser does. */
    async browse(path, form?) {
      const reply = await fetch(server.url + path, {
        headers: { accept: 'text/html' },
        ...(form && { method: 'POST', body: new URLSearchParams(form) }),
      });
      return { status: reply.status, page: (await reply.text()).replace(/\s+/g, ' ') };
    },
  };
}
