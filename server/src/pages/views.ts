import type { Operator } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import { PRIVACY_NOTICE } from '@racord/domain/wording/privacy';

import { BUTTON_STYLE, html, htmlDocument } from '../platform/html';
import { WORDING } from '../wording';

/** Mail programs do not follow an app's own link scheme, so mail links here first. */
export function openAppPage(language: Language, appLink: string): string {
  const { alerts, open } = WORDING[language];
  return htmlDocument(
    language,
    alerts.open,
    html`<p>${open.hint}</p>
      <a href="${appLink}" style="${BUTTON_STYLE}">${alerts.open}</a>`,
    html`<meta http-equiv="refresh" content="0;url=${appLink}" />`,
  );
}

/** Only asks: mail scanners open every link. */
export function unsubscribePage(language: Language): string {
  const { action, warning } = WORDING[language].unsubscribe;
  return htmlDocument(
    language,
    action,
    html`<p>${warning}</p>
      <form method="post"><button style="${BUTTON_STYLE}">${action}</button></form>`,
  );
}

export function unsubscribedPage(language: Language): string {
  const { done, undo } = WORDING[language].unsubscribe;
  return htmlDocument(language, done, html`<p>${undo}</p>`);
}

/** In both languages, since no account is left to say which. */
export function deadLinkPage(): string {
  return htmlDocument(
    'ro',
    WORDING.ro.unsubscribe.dead,
    html`<p lang="en">${WORDING.en.unsubscribe.dead}</p>`,
  );
}

export function privacyPage(language: Language, operator: Operator): string {
  const { title, operatorSection, sections } = PRIVACY_NOTICE[language];
  const parts = [operatorSection(operator), ...sections].map(
    ({ heading, body }) =>
      html`<h2 style="font-size:18px">${heading}</h2>
        <p>${body}</p>`,
  );
  return htmlDocument(
    language,
    title,
    html`<p><a href="?lang=ro" lang="ro">Română</a> · <a href="?lang=en" lang="en">English</a></p>
      ${parts}`,
  );
}
