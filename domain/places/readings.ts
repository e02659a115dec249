/**
 * Weighs how well one county or place explains a text. A reading takes a phrase for the area's own
 * name, and perhaps one each for its commune and its county. Whatever it must assume adds doubt.
 */

import { type Area, isExact, isPartial, type Match, SHORTEST_PART } from './name-index';
import { isLink, type Label, type Phrase, type Span, type Word } from './typed-text';

export interface Mention {
  phrase: Phrase;
  match: Match;
}

export interface Text {
  words: Word[];
  mentions: Map<Area, Mention[]>;
  /** The phrases that are some county's whole name or code. */
  countyPhrases: Phrase[];
}

export interface Reading {
  area: Area;
  match: Match;
  doubt: number;
  /** The words taken for a village or neighbourhood that is not bundled. */
  locality?: Span;
}

/** Only their order and sums matter. `npm run places:measure` shows what a change does. */
export const DOUBT = {
  unknownWord: 1,
  shortenedTown: 1,
  /** "Tușnad" may be Băile Tușnad, but "Harghita, Tușnad" is an address. */
  unfinishedInCounty: 1,
  /** People still call a young town a commune. */
  nearlyRightLabel: 2,
  seatForCounty: 5,
  /** Nothing marks where the locality ends, or the name beside it is unfinished. */
  unclearLocality: 5,
  /** Addresses run from the village to the county, or the other way. */
  unusualOrder: 10,
  labelledLocality: 15,
  locality: 20,
  /** In "Sălicea, Cluj", the name is the county's rather than its seat's. */
  missingCommune: 20,
  shortenedName: 22,
  mistake: 24,
  wrongLabel: 30,
  strayWords: 45,
};

const KINDS_BY_LABEL: Record<Label, { right: Area['kind'][]; nearly: Area['kind'][] }> = {
  street: { right: [], nearly: [] },
  // A commune also stands for the village that bears its name.
  village: { right: ['village', 'neighbourhood', 'commune'], nearly: ['town', 'sector'] },
  commune: { right: ['commune'], nearly: ['town', 'village'] },
  town: { right: ['town', 'sector'], nearly: ['commune', 'village'] },
  county: { right: ['county', 'sector'], nearly: [] },
};

const isSame = (a: Span, b: Span): boolean => a.from === b.from && a.to === b.to;

const overlap = (a: Mention | undefined, b: Mention | undefined): boolean =>
  a !== undefined && b !== undefined && a.phrase.from < b.phrase.to && b.phrase.from < a.phrase.to;

function labelDoubt({ kind }: Area, label: Label | undefined): number {
  if (!label || KINDS_BY_LABEL[label].right.includes(kind)) return 0;
  return KINDS_BY_LABEL[label].nearly.includes(kind) ? DOUBT.nearlyRightLabel : DOUBT.wrongLabel;
}

/** As "Cluj" is for Cluj-Napoca. */
const isShortForSeat = ({ place, county }: Area, match: Match): boolean =>
  match === 'firstWords' && place === county.seat;

function matchDoubt(area: Area, { match, phrase }: Mention): number {
  if (match === 'mistyped') return DOUBT.mistake;
  if (match === 'seat') return DOUBT.seatForCounty;
  if (isExact(match) || phrase.isLast || isShortForSeat(area, match)) return 0;
  return area.kind === 'town' && match === 'firstWords' ? DOUBT.shortenedTown : DOUBT.shortenedName;
}

function mentionDoubt(area: Area | undefined, mention: Mention | undefined): number {
  return area && mention ? matchDoubt(area, mention) + labelDoubt(area, mention.phrase.label) : 0;
}

/** The runs of words that are in no taken phrase, and are neither fillers nor a street. */
function runsOutside(words: Word[], taken: (Mention | undefined)[]): Span[] {
  const runs: Span[] = [];
  words.forEach(({ isFiller, label, part }, at) => {
    if (isFiller || label === 'street') return;
    if (taken.some((mention) => mention && mention.phrase.from <= at && at < mention.phrase.to))
      return;
    const last = runs.at(-1);
    if (last?.to === at && words[last.from]?.part === part) last.to++;
    else runs.push({ from: at, to: at + 1 });
  });
  return runs;
}

const isCounty = ({ countyPhrases }: Text, span: Span): boolean =>
  countyPhrases.some((phrase) => isSame(phrase, span));

/** As the second name is in "Loc. Buftea, Oraș Buftea". */
function repeats(text: Text, area: Area | undefined, run: Span): boolean {
  return mentionsOf(text, area).some(
    (mention) =>
      isExact(mention.match) &&
      isSame(mention.phrase, run) &&
      mentionDoubt(area, mention) < DOUBT.wrongLabel,
  );
}

/** The doubt in taking these words for a locality of the area. */
function localityDoubt(text: Text, area: Area, run: Span, own: Mention, county?: Mention): number {
  const { label, part } = text.words[run.from] ?? {};
  if (isLink(text.words[run.from]) || isLink(text.words[run.to - 1])) return Infinity;
  if (area.cityArea || (label ? label !== 'village' : !county && isCounty(text, run)))
    return Infinity;

  const { phrase } = own;
  const isCountyFirst = county !== undefined && county.phrase.from < phrase.from;
  const isInOrder = label || phrase.label || run.from < phrase.from !== isCountyFirst;
  const isClear = !isPartial(own.match) && text.words[phrase.from]?.part !== part;
  const hasCommune = area.kind !== 'county' && (phrase.label || county || !isCounty(text, phrase));
  return (
    (label ? DOUBT.labelledLocality : DOUBT.locality) +
    (isInOrder ? 0 : DOUBT.unusualOrder) +
    (isClear ? 0 : DOUBT.unclearLocality) +
    (hasCommune ? 0 : DOUBT.missingCommune)
  );
}

/** The unknown village "Bogata de Sus" is no part of Vișeu de Sus, nor "Valea Mică" of Valea lui Mihai. */
function standsBesideUnknown(area: Area, { match, phrase }: Mention): boolean {
  if (!isPartial(match)) return true;
  if (phrase.spelling.length < SHORTEST_PART || match === 'laterWord') return false;
  return phrase.isLast || isShortForSeat(area, match);
}

function read(text: Text, area: Area, own: Mention, city?: Mention, county?: Mention): Reading {
  const unknown = runsOutside(text.words, [own, city, county]).filter(
    (run) =>
      !repeats(text, area, run) &&
      !(city && repeats(text, area.cityArea, run)) &&
      !(county && isExact(county.match) && repeats(text, area.countyArea, run)),
  );
  const { match } = own;
  let doubt =
    mentionDoubt(area, own) +
    mentionDoubt(area.cityArea, city) +
    mentionDoubt(area.countyArea, county) +
    (county && isPartial(match) ? DOUBT.unfinishedInCounty : 0);
  if (unknown.length === 0) return { area, match, doubt };
  if (!standsBesideUnknown(area, own)) return { area, match, doubt: Infinity };

  const asLocality = unknown.map((run) => localityDoubt(text, area, run, own, county));
  const least = Math.min(...asLocality);
  const locality = least < Infinity ? unknown[asLocality.lastIndexOf(least)] : undefined;
  if (isPartial(match) && !locality) doubt = Infinity;
  for (const run of unknown)
    doubt +=
      (run === locality ? least : DOUBT.strayWords) + (run.to - run.from) * DOUBT.unknownWord;
  return { area, match, doubt, locality };
}

function mentionsOf({ mentions }: Text, area: Area | undefined): Mention[] {
  return (area && mentions.get(area)) ?? [];
}

/** The least doubtful way to read the text as this area. */
export function bestReading(text: Text, area: Area): Reading {
  let best: Reading = { area, match: 'whole', doubt: Infinity };
  for (const own of mentionsOf(text, area)) {
    if (own.match === 'seat') continue;
    for (const city of [undefined, ...mentionsOf(text, area.cityArea)]) {
      for (const county of [undefined, ...mentionsOf(text, area.countyArea)]) {
        if (overlap(own, city) || overlap(own, county) || overlap(city, county)) continue;
        const reading = read(text, area, own, city, county);
        if (reading.doubt < best.doubt) best = reading;
      }
    }
  }
  return best;
}
