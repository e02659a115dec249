/** The mails about an account's address and password. */
import { LIMITS } from '@racord/domain/limits';
import type { Language } from '@racord/domain/wording/languages';

import type { Letter } from '../mail/letter';

export type CodePurpose = 'confirm' | 'reset' | 'delete';

const ro = {
  confirm: {
    subject: 'Codul pentru confirmarea adresei de e-mail',
    use: 'Introdu codul în aplicația Racord.',
  },
  reset: { subject: 'Codul pentru resetarea parolei', use: 'Introdu codul în aplicația Racord.' },
  delete: {
    subject: 'Codul pentru ștergerea contului',
    use: 'Introdu codul pe pagina de pe care l-ai cerut, iar contul va fi șters definitiv.',
  },
  validity: `Codul este valabil ${LIMITS.codeMinutes} minute.`,
  linkHint: `Dacă nu merge codul, folosește linkul de mai jos. Este valabil o singură dată, timp de ${LIMITS.resetLinkHours} de ore.`,
  link: 'Alege o parolă nouă',
  notYou: 'Dacă nu tu ai cerut codul, ignoră acest mesaj și nu îl da nimănui.',
  changeAsked: {
    subject: 'S-a cerut schimbarea adresei tale de e-mail',
    text: 'Din contul tău Racord s-a cerut trecerea la altă adresă. Aceasta rămâne valabilă până la confirmarea celei noi.',
    advice:
      'Dacă nu ai fost tu, resetează-ți acum parola din aplicație: schimbarea se anulează. Ne poți scrie la:',
  },
  changed: {
    subject: 'Adresa de e-mail a contului tău a fost schimbată',
    text: 'De acum, intri în contul Racord și primești alertele cu noua adresă.',
    advice: 'Dacă nu ai fost tu, scrie-ne imediat la:',
  },
};

const en: typeof ro = {
  confirm: {
    subject: 'Your code to confirm your e-mail address',
    use: 'Enter the code in the Racord app.',
  },
  reset: { subject: 'Your code to reset your password', use: 'Enter the code in the Racord app.' },
  delete: {
    subject: 'Your code to delete your account',
    use: 'Enter the code on the page where you asked for it, and the account is deleted for good.',
  },
  validity: `The code is valid for ${LIMITS.codeMinutes} minutes.`,
  linkHint: `If the code does not work, use the link below. It works once, within ${LIMITS.resetLinkHours} hours.`,
  link: 'Choose a new password',
  notYou: 'If you did not ask for the code, ignore this message and give it to nobody.',
  changeAsked: {
    subject: 'A change of your e-mail address was asked for',
    text: 'Your Racord account has asked to move to another address. This one stays until the new one is confirmed.',
    advice:
      'If it was not you, reset your password in the app now, which cancels the change. You can write to us at:',
  },
  changed: {
    subject: 'The e-mail address of your account has changed',
    text: 'From now on, you sign in to Racord and get alerts with the new address.',
    advice: 'If it was not you, write to us at once at:',
  },
};

const WORDING: Record<Language, typeof ro> = { ro, en };

export interface Recipient {
  id: string;
  email: string;
  language: Language;
}

export function codeLetter(
  { email, language }: Recipient,
  purpose: CodePurpose,
  code: string,
  resetUrl?: string,
): Letter {
  const words = WORDING[language];
  return {
    to: email,
    language,
    subject: words[purpose].subject,
    body: [
      { code },
      `${words[purpose].use} ${words.validity}`,
      ...(resetUrl ? [words.linkHint, { button: words.link, url: resetUrl }] : []),
      { note: words.notYou },
    ],
  };
}

export function addressChangeLetter(
  { email, language }: Recipient,
  stage: 'changeAsked' | 'changed',
  operatorContact: string,
): Letter {
  const { subject, text, advice } = WORDING[language][stage];
  return { to: email, language, subject, body: [text, advice, { verbatim: operatorContact }] };
}
