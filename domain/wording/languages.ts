/** The words that the app and the server's mail both use. */
import { en } from './en';
import { ro } from './ro';

export const LANGUAGES = ['ro', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const WORDS: Record<Language, typeof ro> = { ro, en };
