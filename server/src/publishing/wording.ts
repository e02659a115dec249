/** The reminder that a profile is about to lapse, and its page. */
import { LIMITS } from '@racord/domain/limits';
import type { Language } from '@racord/domain/wording/languages';

const DAYS = LIMITS.unusedDays.withMail;

const ro = {
  question: 'Mai vrei să primești lucrări prin Racord?',
  warning: (day: string): string =>
    `Nu ai mai deschis aplicația de aproape două luni. Pe ${day} profilul tău iese din căutări și nu vei mai fi anunțat de cereri noi.`,
  why: 'Clienții văd doar instalatori care mai folosesc Racord. Apasă butonul ca să rămâi printre ei.',
  keep: 'Păstrează-mi profilul publicat',
  nothingLost:
    'Profilul și recenziile nu se șterg. Oricând deschizi aplicația, profilul este publicat din nou.',
  kept: 'Profilul tău este publicat',
  keptFor: `Clienții te găsesc încă ${DAYS} de zile. Termenul se reia de fiecare dată când deschizi aplicația.`,
};

const en: typeof ro = {
  question: 'Do you still want work through Racord?',
  warning: (day) =>
    `You have not opened the app for almost two months. On ${day} your profile leaves search, and you will no longer be alerted to new requests.`,
  why: 'Clients see only installers who still use Racord. Press the button to stay among them.',
  keep: 'Keep my profile published',
  nothingLost:
    'Your profile and reviews are not deleted. Whenever you open the app, the profile is published again.',
  kept: 'Your profile is published',
  keptFor: `Clients can find you for another ${DAYS} days. The count starts again each time you open the app.`,
};

export const LAPSE_WORDING: Record<Language, typeof ro> = { ro, en };
