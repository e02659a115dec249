import type { Language } from '@racord/domain/wording/languages';

const romanianPlurals = new Intl.PluralRules('ro');

/** "1 poză", "2 poze", "20 de poze" */
function inRomanian(count: number, one: string, many: string): string {
  const form = romanianPlurals.select(count);
  return `${count} ${form === 'other' ? 'de ' : ''}${form === 'one' ? one : many}`;
}

const inEnglish = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const ro = {
  several: (count: number): string =>
    `Ai ${inRomanian(count, 'notificare nouă', 'notificări noi')}`,
  more: (count: number): string =>
    `În aplicație mai ai ${inRomanian(count, 'notificare', 'notificări')}.`,
  photos: (count: number): string => inRomanian(count, 'fotografie', 'fotografii'),
  reviews: (count: number): string => inRomanian(count, 'recenzie', 'recenzii'),
  noReviews: 'încă fără recenzii',
  noPrice: 'fără preț estimat',
  open: 'Deschide în Racord',
  why: 'Primești acest e-mail pentru că notificarea nu a putut fi afișată pe telefonul tău.',
  unsubscribe: 'Oprește alertele pe e-mail',
};

const en: typeof ro = {
  several: (count) => `You have ${inEnglish(count, 'new notification')}`,
  more: (count) => `The app has ${inEnglish(count, 'more notification')} for you.`,
  photos: (count) => inEnglish(count, 'photo'),
  reviews: (count) => inEnglish(count, 'review'),
  noReviews: 'no reviews yet',
  noPrice: 'no price estimate',
  open: 'Open in Racord',
  why: 'You get this e-mail because the notification could not be shown on your phone.',
  unsubscribe: 'Turn off e-mail alerts',
};

export const ALERT_MAIL_WORDS: Record<Language, typeof ro> = { ro, en };
