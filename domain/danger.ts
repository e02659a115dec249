/** Finds what cannot wait for an installer in a request's text, in Romanian or English. */
import { withoutAccents } from './visible-text';

/** The gravest first. */
const DANGERS = ['gas', 'monoxide', 'smoke', 'sparks', 'leak'] as const;
export type Danger = (typeof DANGERS)[number];

/** Matches any of the phrases as whole words. In a phrase, " … " stands for up to six words. */
const anyOf = (...phrases: string[]): RegExp =>
  new RegExp(`\\b(?:${phrases.join('|').replaceAll(' … ', '(?: \\w+){0,6}? ')})\\b`, 'g');

const GAS = '(gas|gaz|gaze|gazul|gazele|gazului|gazelor|gpl|lpg|metan|propane?|buteli[ae])';
const SMELL = '(miro[sa]\\w*|pute|duhneste|smell\\w*|smelt|stink\\w*|reek\\w*|odou?r|whiff)';
const ESCAPE = '(scurger\\w+|scapa\\w*|pierde\\w*|emana\\w*|s?curge|leak\\w*|escap\\w+)';
const BROKEN = '(spart[ae]?|fisurat[ae]?|crapat[ae]?|rupt[ae]?|gaurit[ae]?|burst|broken|cracked)';
const DETECTOR = '(detect(or|oare)\\w*|sen[sz]or\\w*|alarm\\w*)';
const SOUNDING =
  '(suna\\w*|piuie|tiuie|bipaie|declans\\w+|pornit|beep\\w*|ring\\w*|sound\\w*|triggered|(going|gone|goes|went) off)';
const FITTING = '(mont\\w+|instal\\w+|inlocui\\w*|schimb\\w*|fit\\w*|replac\\w+|new)';
const WIRING = '(priz|tablo|cablu|prelungitor|socket|cable|wir(e|ing)|fuse bo)\\w*';
const MONOXIDE = '((carbon )?monoxid\\w*|co)';

const detectorOf = (what: string): string =>
  `(${DETECTOR}( de| pentru)? ${what}|${what} ${DETECTOR})`;

const sounding = (what: string): string =>
  `${detectorOf(what)} … ${SOUNDING}|${SOUNDING} ${detectorOf(what)}`;

/** Each is read as the one word "gasappliance", so that a gas boiler that leaks is no gas leak. */
const GAS_APPLIANCE = anyOf(
  '(central|cazan|boiler|sob|plit|cuptor|instant|convector)\\w*( termic[ae]?)?( pe| cu| de)? gaze?',
  `(?<!(${SMELL}|leak\\w*)( of| like)? )gas (boiler|heater|heating|furnace|cooker|stove|hob|oven)s?`,
);

/** These name a thing or a job, although they hold a word of danger. They are read past. */
const HARMLESS = anyOf(
  `${DETECTOR}( de| pentru)? ${ESCAPE}( de)? ${GAS}(?! … ${SOUNDING})`,
  `(gas )?leak ${DETECTOR}(?! … ${SOUNDING})`,
  '(hidrant|instalat|sistem|senzor|detect|alarm|robinet)\\w*( de| la)? incendiu',
  '(cos|horn|burlan|tub|racord|evacuar|extractor)\\w*( de| a)? fum\\w*',
  `(?<!${SOUNDING} )${detectorOf('(fum|smoke)')}(?! … ${SOUNDING})`,
  `${FITTING} … ${detectorOf(MONOXIDE)}(?! … ${SOUNDING})`,
  'smoke (pipe|flue|extract|vent)\\w*|spark (ignit|plug|electrode)\\w*|aprindere (prin|cu) scanteie',
  'curge( apa)?( foarte| doar)? (slab|greu|incet|rece|tulbure|maro|ruginie)',
  'flood ?lights?|drip irrigation|roof … leak\\w*|leak\\w* … roof|curge … acoperis\\w*',
);

const SIGNS: Record<Danger, RegExp> = {
  gas: anyOf(
    `${SMELL} … ${GAS}`,
    `${GAS}( \\w+){0,2}? (${SMELL}|${ESCAPE}|suiera|fasaie|hiss\\w*)`,
    `${ESCAPE}( \\w+){0,3}? ${GAS}`,
    `(simt\\w*|iese)( a)? ${GAS}`,
    `(teava|conducta|furtun\\w*) de ${GAS} … ${BROKEN}|${BROKEN}( o)? (teava|conducta|furtun\\w*) de ${GAS}`,
    `${BROKEN} gas (pipe|line|hose)|gas (pipe|line|hose) … ${BROKEN}`,
    `${SMELL} … gasappliance|gasappliance( \\w+)? ${SMELL}`,
    sounding(GAS),
  ),
  monoxide: anyOf(
    '(carbon )?monoxid\\w*',
    'co (poisoning|leak)|intoxica\\w+ cu co',
    sounding(MONOXIDE),
  ),
  smoke: anyOf(
    'fum|fumul|fumeg\\w+|smok(e|es|ed|ing|y)',
    `${SMELL} … (ars|arsa|topit|burning|burnt|burned)|(burning|burnt)( \\w+)? ${SMELL}`,
    '(luat|ia) foc|incendiu|in flacari|(on|caught) fire|in flames',
    `(arde|topit[ae]?|melted) ${WIRING}|${WIRING}( \\w+){0,2}? (arde|topit[ae]?|melted|burning)`,
  ),
  sparks: anyOf('sc[ai]nte(i|ie|ile|iaza|iat)|spark(s|ed|ing)?|arcing|flama'),
  leak: anyOf(
    'curge|curg|picura|tasneste|inund\\w*|leak\\w*|flood\\w*|drip\\w*|gushing|burst',
    `${ESCAPE}( de)? apa`,
    `(teava|tevi|conducta|pipe)\\w* … ${BROKEN}|${BROKEN}( o| water)? (teava|conducta|pipes?)`,
  ),
};

const NOT =
  'nu|n|fara|nici|niciun|nicio|no|not|never|without|nor|(do|does|did|is|are|ca|wo)nt|cannot';
/** Only these may stand between a "not" and the sign: in "nu merge, miroase a gaz" it does smell. */
const LINKING =
  'se|mai|am|a|are|au|e|este|sunt|exista|simt\\w*|vad|vede|vazut|iese|ies|scoate|face|da|sau|urme|de|' +
  'fum|scantei|any|visible|signs?|of|see|seen|smell|or|smoke|sparks|gas|water';
/** In "miroase ciudat, cred că e gaz" the comma ends nothing. */
const COMMA_BEFORE_GAS = new RegExp(`(${SMELL}( \\w+){0,2}),(?=( ?\\w+ ){0,4}? ?${GAS}\\b)`, 'g');
const DENIAL_BEFORE = new RegExp(`\\b(${NOT})( (${LINKING}))* $`);
const DENIAL_WITHIN = new RegExp(`\\b(${NOT})\\b`);

/** Without case or accents, so that text reads the same however it was typed. */
const clausesOf = (text: string): string[] =>
  withoutAccents(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(COMMA_BEFORE_GAS, '$1 ')
    .split(/[.,;!?\n]|\b(?:dar|insa|but)\b/)
    .map((clause) =>
      clause.replace(/\W+/g, ' ').replace(GAS_APPLIANCE, 'gasappliance').replace(HARMLESS, '_'),
    );

/** After a denied sign it goes on from that sign's second word, where a real one may begin. */
function affirms(clause: string, signs: RegExp): boolean {
  signs.lastIndex = 0;
  for (let sign = signs.exec(clause); sign; sign = signs.exec(clause)) {
    if (!DENIAL_WITHIN.test(sign[0]) && !DENIAL_BEFORE.test(clause.slice(0, sign.index)))
      return true;
    signs.lastIndex = sign.index + 1;
  }
  return false;
}

/** The gravest danger that the text speaks of, if any. */
export function dangerIn(text: string): Danger | undefined {
  const clauses = clausesOf(text);
  return DANGERS.find((danger) => clauses.some((clause) => affirms(clause, SIGNS[danger])));
}
