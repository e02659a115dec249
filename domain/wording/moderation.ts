/** What people read of the operator's decisions, in the app and in mail alike. */
import type { DecisionAction, Ground, Notice } from '../schemas/trust';
import { isolated } from '../visible-text';
import type { Language } from './languages';

type ByAction = Partial<Record<DecisionAction, string>>;

const ro = {
  grounds: {
    spam: 'Spam sau reclamă',
    fraud: 'Înșelătorie sau fals',
    abuse: 'Jigniri sau amenințări',
    illegal: 'Conținut ilegal',
    personal_data: 'Datele personale ale altcuiva',
    other: 'Altceva',
  } satisfies Record<Ground, string>,
  toAuthor: {
    remove_request: 'Ți-am șters o cerere',
    remove_application: 'Ți-am șters o ofertă',
    remove_review: 'Ți-am șters o recenzie',
    remove_photo: 'Ți-am șters o fotografie',
    suspend: 'Contul tău a fost suspendat',
    lift_suspension: 'Contul tău nu mai este suspendat',
    export: 'Am făcut o copie a datelor tale',
    erase: 'Contul tău a fost șters',
  } as ByAction,
  toReporter: {
    dismiss: 'Am verificat și nu am luat măsuri.',
    remove_request: 'Am șters cererea. Îți mulțumim!',
    remove_application: 'Am șters oferta. Îți mulțumim!',
    remove_review: 'Am șters recenzia. Îți mulțumim!',
    remove_photo: 'Am șters fotografia. Îți mulțumim!',
    suspend: 'Am suspendat contul. Îți mulțumim!',
  } as ByAction,
  decided: 'Am luat o decizie care te privește',
  answered: 'Răspuns la sesizarea ta',
  acted: 'Am verificat și am luat măsuri. Îți mulțumim!',
  about: 'Despre',
  ground: 'Regula încălcată',
  reason: 'Motivul',
  redress: (contact: string): string =>
    `Decizia a fost luată de un om, nu de un program. Dacă nu ești de acord, scrie-ne la ${contact} și o reanalizăm. Te poți adresa și unui organism de soluționare extrajudiciară a litigiilor sau instanței.`,
  suspensionLasts:
    'Suspendarea ține până când o ridicăm. Între timp îți poți descărca datele sau șterge contul.',
};

const en: typeof ro = {
  grounds: {
    spam: 'Spam or advertising',
    fraud: 'A scam or a fake',
    abuse: 'Insults or threats',
    illegal: 'Illegal content',
    personal_data: 'Someone else’s personal data',
    other: 'Something else',
  },
  toAuthor: {
    remove_request: 'We removed a request of yours',
    remove_application: 'We removed an offer of yours',
    remove_review: 'We removed a review of yours',
    remove_photo: 'We removed a photo of yours',
    suspend: 'Your account has been suspended',
    lift_suspension: 'Your account is no longer suspended',
    export: 'We made a copy of your data',
    erase: 'Your account has been erased',
  },
  toReporter: {
    dismiss: 'We looked into it and took no action.',
    remove_request: 'We removed the request. Thank you!',
    remove_application: 'We removed the offer. Thank you!',
    remove_review: 'We removed the review. Thank you!',
    remove_photo: 'We removed the photo. Thank you!',
    suspend: 'We suspended the account. Thank you!',
  },
  decided: 'We took a decision that concerns you',
  answered: 'An answer to your report',
  acted: 'We looked into it and took action. Thank you!',
  about: 'About',
  ground: 'The rule that was broken',
  reason: 'The reason',
  redress: (contact) =>
    `A person took this decision, not a program. If you disagree, write to ${contact} and we will look again. You may also turn to an out-of-court dispute settlement body or to a court.`,
  suspensionLasts:
    'The suspension lasts until we lift it. Meanwhile you can download your data or delete your account.',
};

export const MODERATION: Record<Language, typeof ro> = { ro, en };

export type NoticeFacts = Pick<Notice, 'audience' | 'action' | 'label' | 'ground' | 'reason'>;

/** With `redress` after them, the lines are the statement of reasons that the Digital Services Act asks for. */
export function noticeText(
  language: Language,
  { audience, action, label, ground, reason }: NoticeFacts,
): { title: string; lines: string[] } {
  const words = MODERATION[language];
  const toAuthor = audience === 'author';
  const rule = ground && ground !== 'other' ? words.grounds[ground] : undefined;
  const lines = [
    !toAuthor && (words.toReporter[action] ?? words.acted),
    label && `${words.about}: ${isolated(label)}`,
    rule && `${words.ground}: ${rule}`,
    reason && `${words.reason}: ${reason}`,
    toAuthor && action === 'suspend' && words.suspensionLasts,
  ];
  return {
    title: toAuthor ? (words.toAuthor[action] ?? words.decided) : words.answered,
    lines: lines.filter((line): line is string => Boolean(line)),
  };
}
