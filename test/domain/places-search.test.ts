import { allCounties, countyName, findCity, type Place } from '@racord/domain/places/register';
import { searchPlaces } from '@racord/domain/places/search';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const cities = allCounties().flatMap((county) => county.cities);
const label = ({ name, countyCode }) => `${name} ${countyCode}`;
const unaccented = (text: string): string => text.normalize('NFD').replace(/\p{Mark}/gu, '');

const CITY_BY_TYPED = {
  brasov: 'Brașov BV',
  Braşov: 'Brașov BV',
  'cluj napoca': 'Cluj-Napoca CJ',
  'Tirgu Mures': 'Târgu Mureș MS',
  'Tg. Mureș': 'Târgu Mureș MS',
  'Rm. Valcea': 'Râmnicu Vâlcea VL',
  'Sf. Gheorghe': 'Sfântu Gheorghe CV',
  'Sfântul Gheorghe, Tulcea': 'Sfântu Gheorghe TL',
  'Dr. Tr. Severin': 'Drobeta-Turnu Severin MH',
  Bucharest: 'București B',
  'floresti cluj': 'Florești CJ',
  'jud. Cluj, com. Floresti': 'Florești CJ',
  'Ilfov, Chiajna': 'Chiajna IF',
  'com. Florești, jud. Mehedinți': 'Florești MH',
  'mun. Slobozia': 'Slobozia IL',
  'comuna Voluntari': 'Voluntari IF',
  'Vânători Neamț': 'Vânători-Neamț NT',
};

const PLACE_BY_TYPED = {
  b: 'București B',
  cluj: 'Cluj-Napoca CJ',
  severin: 'Drobeta-Turnu Severin MH',
  'floresti meh': 'Florești MH',
  'sectorul 3': 'Sectorul 3 B',
  'sector 6, Bucuresti': 'Sectorul 6 B',
  'București, sector 2': 'Sectorul 2 B',
  'sat vama veche': 'Vama Veche CT',
};

const TYPED_AS: Partial<Record<string, string[]>> = {
  ă: ['a', 'ã'],
  â: ['a', 'î', 'i'],
  î: ['i'],
  ș: ['s', 'ş'],
  ț: ['t', 'ţ'],
  ' ': ['-', '  ', '\u00a0'],
  '-': [' ', ' – ', ''],
  '.': ['', ' '],
};

function typing(text: string): fc.Arbitrary<string> {
  const letters = [...text.toLowerCase()].map((letter) => {
    const forms = [letter, letter.normalize('NFD'), ...(TYPED_AS[letter] ?? [])];
    return fc.constantFrom(...forms, ...forms.map((form) => form.toUpperCase()));
  });
  return fc.tuple(...letters).map((typed) => typed.join(''));
}

function addressOf({ name, kind, countyCode }: Place): fc.Arbitrary<string> {
  const titles = kind === 'town' ? ['oraș', 'Mun.'] : ['comuna', 'Com.'];
  const county = fc.constantFrom('', countyCode, `județul ${countyName(countyCode)}`);
  return fc
    .tuple(fc.constantFrom('', ...titles), typing(name), county.chain(typing))
    .map((parts) => parts.join(' '));
}

describe('spelling, in the picker and on the server alike', () => {
  it.each(Object.entries(CITY_BY_TYPED))('reads %s as %s', (typed, expected) => {
    const found = searchPlaces(typed, { limit: 1 });
    expect(found.map(label)).toEqual([expected]);
    expect(found.map(({ countyCode }) => findCity(countyCode, typed))).toEqual(found);
  });

  it('finds a town or commune however it is typed', () => {
    const typedCity = fc
      .constantFrom(...cities)
      .chain((city) => fc.tuple(fc.constant(city), addressOf(city)));
    fc.assert(
      fc.property(typedCity, ([city, typed]) => {
        expect(findCity(city.countyCode, typed)).toBe(city);
        expect(searchPlaces(typed)).toContain(city);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('searchPlaces', () => {
  it.each(Object.entries(PLACE_BY_TYPED))('answers %s with %s first', (typed, expected) => {
    expect(searchPlaces(typed).map(label)[0]).toBe(expected);
  });

  it('finds every town and commune by its name without accents', () => {
    const missed = cities.filter((city) => !searchPlaces(unaccented(city.name)).includes(city));
    expect(missed).toEqual([]);
  });

  it('puts a town first for its own name', () => {
    for (const { name } of cities.filter(({ kind }) => kind === 'town')) {
      expect(searchPlaces(unaccented(name))[0]).toMatchObject({ name, kind: 'town' });
    }
  });

  it('ranks towns above a commune of the exact name, unless a commune is asked for', () => {
    expect(searchPlaces('baia')[0]?.name).toBe('Baia Mare');
    expect(searchPlaces('comuna baia')[0]).toMatchObject({ name: 'Baia', kind: 'commune' });
  });

  it('puts the chosen county first before it cuts at the limit', () => {
    const found = searchPlaces('c', { countyCode: 'CJ', limit: 5 });
    expect(found.map(({ countyCode }) => countyCode)).toEqual(Array(5).fill('CJ'));
  });

  it('finds a place outside the chosen county', () => {
    expect(label(searchPlaces('brasov', { countyCode: 'CJ' })[0])).toBe('Brașov BV');
    expect(label(searchPlaces('floresti', { countyCode: 'MH' })[0])).toBe('Florești MH');
  });

  it('gives 30 different places by default', () => {
    expect(new Set(searchPlaces('t')).size).toBe(30);
  });

  it('finds nothing for blank, unknown or very long text', () => {
    const texts = ['', ' .-', 'zzz', '💧', '\ud800', 'a '.repeat(30_000)];
    expect(texts.flatMap((typed) => searchPlaces(typed))).toEqual([]);
  });
});
