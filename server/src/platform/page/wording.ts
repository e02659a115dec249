import type { Language } from '@racord/domain/wording/languages';

const ro = {
  name: 'Română',
  menu: 'Meniu',
  about: 'Despre Racord',
  home: 'Mergi la prima pagină',
  links: {
    '/support': 'Ajutor',
    '/terms': 'Termeni',
    '/privacy': 'Confidențialitate',
    '/delete-account': 'Ștergerea contului',
  },
  deadLink: {
    title: 'Linkul nu funcționează',
    advice:
      'Poate a fost copiat doar în parte, a expirat sau a fost deja folosit. Deschide-l din nou, întreg, din cel mai recent e-mail, sau intră direct în aplicație.',
  },
  tooOften: { title: 'Prea multe încercări', advice: 'Așteaptă puțin, apoi încearcă din nou.' },
  failure: {
    title: 'Ceva nu a mers',
    advice: 'Problema este la noi. Reîncarcă pagina peste câteva momente.',
  },
};

const en: typeof ro = {
  name: 'English',
  menu: 'Menu',
  about: 'About Racord',
  home: 'Go to the home page',
  links: {
    '/support': 'Help',
    '/terms': 'Terms',
    '/privacy': 'Privacy',
    '/delete-account': 'Account deletion',
  },
  deadLink: {
    title: 'This link does not work',
    advice:
      'It may have been cut off, or it has expired or been used. Open the whole link from the latest e-mail, or go straight to the app.',
  },
  tooOften: { title: 'Too many tries', advice: 'Wait a little, then try again.' },
  failure: {
    title: 'Something went wrong',
    advice: 'The fault is on our side. Reload the page in a moment.',
  },
};

export const FRAME_WORDING: Record<Language, typeof ro> = { ro, en };
