import type { Subject } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';

const ro = {
  subjects: {
    request: 'Cerere',
    application: 'Ofertă',
    installer: 'Profil',
    review: 'Recenzie',
  } satisfies Record<Subject, string>,
  fromWeb: 'Sesizare de pe site',
  flags: {
    phone: 'Conturi cu același telefon',
    mailbox: 'Conturi cu aceeași căsuță de e-mail',
    reviews: 'Mai multe recenzii de la același client',
  },
  toCheck: (count: number): string => `De verificat în Racord: ${count}`,
  openConsole: 'Deschide consola',
  noConsole: 'Ca să vezi autorii și să iei măsuri, pune adresa ta în setarea OPERATOR_EMAILS.',
  receipt: {
    subject: 'Am primit sesizarea ta',
    body: 'O citește un om din echipa Racord, apoi îți scriem ce am decis. Dacă nu ai trimis tu sesizarea, poți ignora acest mesaj.',
  },
};

const en: typeof ro = {
  subjects: { request: 'Request', application: 'Offer', installer: 'Profile', review: 'Review' },
  fromWeb: 'Report from the website',
  flags: {
    phone: 'Accounts with one phone number',
    mailbox: 'Accounts with one mailbox',
    reviews: 'Several reviews from one client',
  },
  toCheck: (count) => `To check in Racord: ${count}`,
  openConsole: 'Open the console',
  noConsole: 'To see the authors and take action, put your address in the OPERATOR_EMAILS setting.',
  receipt: {
    subject: 'We have received your report',
    body: 'Someone at Racord will read it, and we will write to say what we decided. If you did not send a report, you can ignore this message.',
  },
};

export const REPORT_WORDING: Record<Language, typeof ro> = { ro, en };
