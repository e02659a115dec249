import type { Language } from '@racord/domain/wording/languages';

/** A plain string is a paragraph. Only a `url` and `verbatim` text can hold a link. */
export type Block =
  | string
  | { title: string }
  | { note: string }
  | { quote: string }
  | { code: string }
  | { button: string; url: string }
  | { link: string; url: string }
  /** For what the operator has set, such as their contact. Never for what a user wrote. */
  | { verbatim: string }
  | { card: Block[] };

/** What a mail says. Its text and its HTML are both drawn from this. */
export interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** Left out, it is the subject. */
  heading?: string;
  body: Block[];
  unsubscribeUrl?: string;
}
