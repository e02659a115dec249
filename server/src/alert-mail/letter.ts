import { alertPath, isStillUrgent, shownAlertType } from '@racord/domain/alerts';
import type { Alert } from '@racord/domain/schemas/alerts';
import { isolated } from '@racord/domain/visible-text';
import { formatsFor } from '@racord/domain/wording/format';
import { type Language, WORDS } from '@racord/domain/wording/languages';

import type { Config } from '../config';
import type { Block, Letter } from '../mail/letter';
import { oneLine } from '../mail/render';
import { ALERT_MAIL_WORDS } from './wording';

const MOST_CARDS = 20;
const EXCERPT_LENGTH = 200;

export interface Recipient {
  email: string;
  language: Language;
  unsubscribeToken: string;
}

/** What a mail says beyond the alert itself. Never the address, or whom to call. */
export interface Details {
  description: string;
  photoCount: number;
  application: {
    name: string;
    priceRon: number | null;
    ratingAvg: number | null;
    ratingCount: number;
  } | null;
}

type Entry = Alert & Details;

/** Links go first, since the cut could leave one unrecognisable or make a new one. */
function excerpt(description: string): string {
  const characters = Array.from(oneLine(description));
  return characters.length > EXCERPT_LENGTH
    ? `${characters.slice(0, EXCERPT_LENGTH).join('').trimEnd()}…`
    : characters.join('');
}

function particulars(entry: Entry, language: Language): Block[] {
  const words = ALERT_MAIL_WORDS[language];
  const format = formatsFor(language);
  const { type, description, photoCount, application } = entry;
  if (type === 'new_request_nearby') {
    const photos = photoCount > 0 ? [{ note: words.photos(photoCount) }] : [];
    return [{ quote: excerpt(description) }, ...photos];
  }
  if (!application || !['new_application', 'application_updated'].includes(type)) return [];
  const { name, priceRon, ratingAvg, ratingCount } = application;
  const price = priceRon === null ? words.noPrice : format.price(priceRon);
  const rating =
    ratingAvg === null
      ? words.noReviews
      : `★ ${format.decimal(ratingAvg)} (${words.reviews(ratingCount)})`;
  return [[isolated(oneLine(name)), price, rating].join(' · ')];
}

export function alertLetter(
  { PUBLIC_URL }: Config,
  { email, language, unsubscribeToken }: Recipient,
  entries: [Entry, ...Entry[]],
): Letter {
  const words = ALERT_MAIL_WORDS[language];
  const format = formatsFor(language);
  const unsubscribeUrl = `${PUBLIC_URL}/unsubscribe/${unsubscribeToken}`;
  const isDigest = entries.length > 1;
  const flagged = (text: string, about: Entry[]): string =>
    about.some(isStillUrgent) ? `${WORDS[language].urgent} · ${text}` : text;
  const headline = (entry: Entry): string =>
    flagged(WORDS[language].alertType[shownAlertType(entry)], [entry]);

  const cards = entries.slice(0, MOST_CARDS).map((entry) => ({
    card: [
      ...(isDigest ? [{ note: headline(entry) }] : []),
      { title: format.requestTitle(entry) },
      { note: `${oneLine(format.alertFacts(entry))}\n${format.window(entry)}` },
      ...particulars(entry, language),
      { button: words.open, url: `${PUBLIC_URL}/open/${alertPath(entry)}?lang=${language}` },
    ],
  }));
  const [first] = entries;
  const heading = isDigest ? flagged(words.several(entries.length), entries) : headline(first);
  return {
    to: email,
    language,
    subject: isDigest
      ? heading
      : `${heading}${heading.endsWith('?') ? '' : ':'} ${isolated(format.requestTitle(first))}`,
    heading,
    body: [
      ...cards,
      ...(entries.length > MOST_CARDS ? [words.more(entries.length - MOST_CARDS)] : []),
      { note: words.why },
      { link: words.unsubscribe, url: unsubscribeUrl },
    ],
    unsubscribeUrl,
  };
}
