import { eventually } from './surroundings';

export const OPERATOR = 'operator@racord.example';

/** Takes the next mailed link to the console out of the inbox, and gives its path. */
export async function nextConsoleLink({ inbox }) {
  const linkIn = ({ text }) => /\/console\/sign-in\/\S+/.exec(text)?.[0];
  const mail = await eventually(() => inbox.find(linkIn));
  inbox.splice(inbox.indexOf(mail), 1);
  return linkIn(mail);
}

/** A browser without a screen, which reads English: it keeps cookies and the latest CSRF token. */
export function visitor(url, headers = {}) {
  const cookies = new Map([['language', 'en']]);
  let csrf;
  async function call(method, path, fields?) {
    const reply = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: fields && new URLSearchParams(fields),
      headers: { cookie: [...cookies].map((pair) => pair.join('=')).join('; '), ...headers },
    });
    for (const cookie of reply.headers.getSetCookie())
      cookies.set(...cookie.split(';')[0].split('='));
    const html = await reply.text();
    csrf = /name="_csrf" value="(.+?)"/.exec(html)?.[1] ?? csrf;
    const text = html.replace(/<style>.*?<\/style>|<.*?>/gs, ' ').replace(/\s+/g, ' ');
    return { status: reply.status, headers: reply.headers, html, text };
  }
  const submit = (path, fields = {}) =>
    call(
      'POST',
      path,
      Object.entries({ _csrf: csrf, ...fields }).flatMap(([name, value]) =>
        [value].flat().map((one) => [name, one]),
      ),
    );
  return {
    cookies,
    call,
    submit,
    open: (path) => call('GET', path),
    async askForLink(email = OPERATOR) {
      await call('GET', '/console/sign-in');
      return submit('/console/sign-in', { email });
    },
  };
}

export async function signInOperator(server) {
  const operator = visitor(server.url);
  await operator.askForLink();
  await operator.submit(await nextConsoleLink(server));
  return {
    ...operator,
    /** Throws unless the decision was carried out. */
    async decide(action, id, { report, ...fields } = {}) {
      const path = `/console/decide/${action}/${id}${report ? `?report=${report}` : ''}`;
      const reply = await operator.submit(path, {
        ground: 'fraud',
        reason: 'Cere avans.',
        ...fields,
      });
      if (reply.status >= 400) throw new Error(`${action}: ${reply.status} ${reply.text}`);
      return reply;
    },
    async queued(kind) {
      const { html } = await operator.open('/console');
      return [...html.matchAll(RegExp(`/console/${kind}/([\\w-]+)`, 'g'))].map(([, id]) => id);
    },
  };
}
