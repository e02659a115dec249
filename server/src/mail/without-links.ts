import { withoutInvisibles } from '@racord/domain/visible-text';
import { LinkifyIt } from 'linkify-it';
import tlds from 'tlds' with { type: 'json' };

const LEFT_OUT = '[…]';

const linkify = new LinkifyIt({ fuzzyLink: true, fuzzyIP: true, tlds });

/** "baie.Nu" is a missing space, though .nu is a domain ending too. */
const RUN_ON_SENTENCE = /^\p{L}+\.\p{Lu}\p{Ll}+$/u;

/** A link whatever its ending: it has a scheme, starts with "www." or has a path. */
const LINK_SHAPE = /:\/\/|www\.|\.\p{L}{2,}\/./iu;

const DOT_INSIDE_WORD = /(?<=[^.])\.(?=[\p{L}\p{So}]{2})/gu;

function isLink(word: string): boolean {
  // The library misses a name that is glued to punctuation, as in "aici:example.ro".
  const matches = linkify.match(word.replace(/[^\p{L}\p{M}\p{N}.@-]/gu, ' ')) ?? [];
  return LINK_SHAPE.test(word) || matches.some(({ raw }) => !RUN_ON_SENTENCE.test(raw));
}

function harmless(word: string): string {
  // Browsers skip invisible characters in a domain name, and take these three for dots.
  const asBrowsed = withoutInvisibles(word).replace(/[。．｡]/g, '.');
  if (isLink(asBrowsed)) return LEFT_OUT;
  // Mail programs find links in their own ways, but none finds one across a space.
  const spaced = asBrowsed.replace(DOT_INSIDE_WORD, '. ');
  return spaced === asBrowsed ? word : spaced;
}

/** Leaves out links, domain names and e-mail addresses, so that nobody can phish in our name. */
export const withoutLinks = (text: string): string => text.replace(/\P{White_Space}+/gu, harmless);
