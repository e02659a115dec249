import type { Language } from './languages';

export interface Section {
  heading: string;
  body: string;
}

/** A text that both the app and the server's pages show. */
export interface LegalDocument {
  title: string;
  /** The one part that needs the server: it says who runs the service. */
  operatorSection: (operator: { name: string; contact: string }) => Section;
  sections: Section[];
}

export type InEachLanguage<Text> = Record<Language, Text>;
