import { alertPath } from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';
import { formatsFor } from '@racord/domain/wording/format';
import { type Language, WORDS } from '@racord/domain/wording/languages';

import type { Config } from '../config';
import { BUTTON_STYLE, card, html, htmlDocument } from '../platform/html';
import type { Mail } from '../platform/mail';
import { WORDING } from '../wording';

export interface Recipient {
  email: string;
  language: Language;
  unsubscribeToken: string;
}

export function alertMail({ PUBLIC_URL }: Config, recipient: Recipient, alerts: Alert[]): Mail {
  const { language } = recipient;
  const { alerts: words, unsubscribe } = WORDING[language];
  const format = formatsFor(language);
  const unsubscribeUrl = `${PUBLIC_URL}/unsubscribe/${recipient.unsubscribeToken}`;
  const entries = alerts.map((alert) => ({
    headline: WORDS[language].alertType[alert.type],
    // On one line, so that a title cannot pose as another line of the message.
    title: format.requestTitle(alert).replace(/\s+/g, ' '),
    facts: format.alertFacts(alert),
    window: format.window(alert),
    url: `${PUBLIC_URL}/open/${alertPath(alert)}?lang=${language}`,
  }));
  const only = entries.length === 1 ? entries[0] : undefined;
  const heading = only?.headline ?? words.several(entries.length);

  const paragraphs = entries.map(({ headline, title, facts, window, url }) =>
    [headline, title, facts, window, `${words.open}: ${url}`].join('\n'),
  );
  const cards = entries.map(({ headline, title, facts, window, url }) =>
    card(html`
      ${only ? '' : html`<div style="color:#4621c0">${headline}</div>`}
      <strong style="font-size:18px">${title}</strong>
      <p style="margin:4px 0 16px;color:#5a5a70">${facts}<br />${window}</p>
      <a href="${url}" style="${BUTTON_STYLE}">${words.open}</a>
    `),
  );
  const footer = html`<p style="color:#5a5a70;font-size:14px">
    ${words.why} <a href="${unsubscribeUrl}">${unsubscribe.action}</a>
  </p>`;

  return {
    to: recipient.email,
    subject: only ? `${heading}: ${only.title}` : heading,
    text: [...paragraphs, `${words.why}\n${unsubscribe.action}: ${unsubscribeUrl}\n`].join('\n\n'),
    html: htmlDocument(language, heading, html`${cards}${footer}`),
    unsubscribeUrl,
  };
}
