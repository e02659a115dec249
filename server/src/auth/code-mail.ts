import type { Language } from '@racord/domain/wording/languages';

import { card, html, htmlDocument } from '../platform/html';
import type { Mail } from '../platform/mail';
import { WORDING } from '../wording';

export type CodePurpose = 'confirm' | 'reset';

export const CODE_MINUTES = 15;

export function codeMail(order: {
  email: string;
  language: Language;
  purpose: CodePurpose;
  code: string;
}): Mail {
  const words = WORDING[order.language].code;
  const subject = words.subject[order.purpose];
  const advice = words.advice(CODE_MINUTES);
  const digits = html`<strong style="font-size:32px;letter-spacing:6px">${order.code}</strong>`;
  return {
    to: order.email,
    subject,
    text: `${subject}\n\n${order.code}\n\n${advice}\n`,
    html: htmlDocument(
      order.language,
      subject,
      html`${card(digits)}
        <p>${advice}</p>`,
    ),
  };
}
