/** The sentences of the server's own mail and pages. */
import type { Language } from '@racord/domain/wording/languages';

const ro = {
  code: {
    subject: {
      confirm: 'Codul pentru confirmarea adresei de e-mail',
      reset: 'Codul pentru resetarea parolei',
    },
    advice: (minutes: number): string =>
      `Introdu codul în aplicația Racord. Este valabil ${minutes} minute. Dacă nu l-ai cerut tu, poți ignora acest mesaj.`,
  },
  alerts: {
    several: (count: number): string =>
      `Ai ${count} ${new Intl.PluralRules('ro').select(count) === 'few' ? '' : 'de '}notificări noi`,
    open: 'Deschide în Racord',
    why: 'Primești acest e-mail pentru că notificarea nu a putut fi afișată pe telefonul tău.',
  },
  open: {
    hint: 'Dacă aplicația nu se deschide singură, intră pe această pagină de pe telefonul cu Racord și apasă butonul.',
  },
  unsubscribe: {
    action: 'Oprește alertele pe e-mail',
    warning: 'Cât timp aplicația este închisă, nu vei mai afla de cereri sau de oferte noi.',
    done: 'Alertele pe e-mail sunt oprite',
    dead: 'Linkul nu mai este valabil',
    undo: 'Le poți porni din nou în aplicație, din Cont.',
  },
};

const en: typeof ro = {
  code: {
    subject: {
      confirm: 'Your code to confirm your e-mail address',
      reset: 'Your code to reset your password',
    },
    advice: (minutes) =>
      `Enter the code in the Racord app. It is valid for ${minutes} minutes. If you did not ask for it, you can ignore this message.`,
  },
  alerts: {
    several: (count) => `You have ${count} new notifications`,
    open: 'Open in Racord',
    why: 'You get this e-mail because the notification could not be shown on your phone.',
  },
  open: {
    hint: 'If the app does not open by itself, press the button on the phone that has it installed.',
  },
  unsubscribe: {
    action: 'Turn off e-mail alerts',
    warning: 'While the app is closed, you will no longer hear about new requests or applications.',
    done: 'E-mail alerts are off',
    dead: 'This link is no longer valid.',
    undo: 'You can turn them on again in the app, under Account.',
  },
};

export const WORDING: Record<Language, typeof ro> = { ro, en };
