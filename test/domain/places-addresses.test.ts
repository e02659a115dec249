import { hungarianName, neighbourhoodsOf } from '@racord/domain/places/aliases';
import { allCounties, allPlaces, countyName } from '@racord/domain/places/register';
import { searchPlaces } from '@racord/domain/places/search';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CLUJ } from '../support/places';

const describeResult = ({ kind, name, city, locality, countyCode }) =>
  [locality, kind === 'county' ? `county ${name}` : `${city} ${countyCode}`]
    .filter(Boolean)
    .join(', ');
const found = (typed, options) => searchPlaces(typed, options).map(describeResult);
const towns = allPlaces().filter(({ kind }) => kind === 'town');

const FIRST_BY_TYPED = {
  'Sat Roșu, Comuna Chiajna': 'Roșu, Chiajna IF',
  'luna de sus floresti': 'Luna de Sus, Florești CJ',
  'Sat Sălicea, Com. Ciurila': 'Sălicea, Ciurila CJ',
  'com. Ciurila, FILEA DE JOS': 'Filea de Jos, Ciurila CJ',
  'Sălicea nr. 25, Ciurila': 'Sălicea, Ciurila CJ',
  'Sat Sălicea, Com. Ciuri': 'Sălicea, Ciurila CJ',
  'Sălicea, jud. Cluj': 'Sălicea, county Cluj',
  'Loc. Buftea, Oraș Buftea': 'Buftea IF',
  'Iasi [IS]': 'Iași IS',
  'Cluj-Napoca, România': 'Cluj-Napoca CJ',
  '400114 Cluj': 'Cluj-Napoca CJ',
  '\u202aTurda\u200b': 'Turda CJ',
  'Str. Alba Iulia 5, bl. A3, sc. B, Sibiu': 'Sibiu SB',
  'Giroc, Timișoara': 'Giroc TM',
  'Turda ju': 'Turda CJ',
  'Municipiul Bucuresti, Sector 1': 'Sectorul 1, București B',
  'sec 3': 'Sectorul 3, București B',
  'Bucuresti S3': 'Sectorul 3, București B',
  Prahova: 'county Prahova',
  maramures: 'county Maramureș',
  dolj: 'county Dolj',
  'jud. Brașov': 'county Brașov',
  Militari: 'Militari, București B',
  'Iasi Copou': 'Copou, Iași IS',
  'Cluj Borhanci': 'Borhanci, Cluj-Napoca CJ',
  'cluj vad bogata de sus': 'Bogata de Sus, Vad CJ',
  'Cluj Manastur': 'Mănăștur, Cluj-Napoca CJ',
  Csíkszereda: 'Miercurea Ciuc HR',
  Kolozsvar: 'Cluj-Napoca CJ',
  Timisora: 'Timișoara TM',
  Constnata: 'Constanța CT',
  'Baia Mrae': 'Baia Mare MM',
  'Miroslva, Iasi': 'Miroslava IS',
};

describe('an address', () => {
  it.each(Object.entries(FIRST_BY_TYPED))('%s leads with %s', (typed, expected) => {
    expect(found(typed)[0]).toBe(expected);
  });

  it('gives a bundled village its own position', () => {
    const village = allPlaces().find(({ name, city }) => name === 'Roșu' && city === 'Chiajna');
    expect(searchPlaces('Sat Roșu, Comuna Chiajna')[0]).toBe(village);
  });

  it('does not cut an unknown village in two', () => {
    expect(searchPlaces('Zăpodioara de Sus')).toEqual([]);
    expect(searchPlaces('Ciurila de Sus')[0]).toMatchObject({
      city: 'Ciurila',
      locality: undefined,
    });
  });

  it('is read in any order, with a village that is bundled or not', () => {
    const inCommunes = allPlaces().filter(({ kind }) => kind === 'commune' || kind === 'village');
    const address = fc.constantFrom(...inCommunes).chain(({ locality, city, countyCode }) => {
      const village = locality ?? 'Zăpodia Ursului';
      const parts = [`sat ${village}`, `com. ${city}`, `jud. ${countyName(countyCode)}`];
      return fc.record({
        expected: fc.constant(`${village}, ${city} ${countyCode}`),
        parts: fc.shuffledSubarray([...parts, '407280', 'România'], { minLength: 5 }),
        separator: fc.constantFrom(', ', ' ', ' / ', '\n'),
      });
    });
    fc.assert(
      fc.property(address, ({ expected, parts, separator }) => {
        expect(found(parts.join(separator))[0]).toBe(expected);
      }),
      { numRuns: 500 },
    );
  });
});

describe('a county', () => {
  it('is offered for its name, after nothing but its own town of that name', () => {
    for (const { name, code } of allCounties().filter(({ code }) => code !== 'B')) {
      const isOwnTown = (result) => result.startsWith(name) && result.endsWith(code);
      const others = found(name).filter((result) => !isOwnTown(result));
      expect(others[0]).toBe(`county ${name}`);
    }
  });

  it('is its sectors in Bucharest', () => {
    const sectors = [1, 2, 3, 4, 5, 6].map((number) => `Sectorul ${number}, București B`);
    expect(found('bucuresti').slice(0, 7)).toEqual(['București B', ...sectors]);
  });
});

describe('other names', () => {
  it('lead to their town', () => {
    for (const town of towns.filter(hungarianName))
      expect(searchPlaces(hungarianName(town))[0]).toBe(town);
    for (const { seat } of allCounties()) {
      for (const locality of neighbourhoodsOf(seat))
        expect(found(`${locality} ${seat.name}`)[0]).toBe(describeResult({ ...seat, locality }));
    }
  });
});

describe('one typing mistake', () => {
  it('still finds a town', () => {
    const mistakes = [
      (name, at) => name.slice(0, at) + name.slice(at + 1),
      (name, at) => `${name.slice(0, at)}x${name.slice(at)}`,
      (name, at) => `${name.slice(0, at)}x${name.slice(at + 1)}`,
      (name, at) => name.slice(0, at - 1) + name[at] + name[at - 1] + name.slice(at + 1),
    ];
    const seats = allCounties().flatMap(({ seat }) => (seat.name.length > 6 ? seat : []));
    for (const seat of seats) {
      for (const mistake of mistakes) expect(searchPlaces(mistake(seat.name, 2))).toContain(seat);
    }
  });

  it('is not assumed of a name that is right', () => {
    expect(found('Sebiș')).not.toContain('Sebeș AB');
  });
});

describe('among equal names', () => {
  it('the one near the person comes first', () => {
    expect(found('floresti', { near: CLUJ })[0]).toBe('Florești CJ');
    expect(found('floresti', { near: { lat: 44.94, lng: 26.02 } })[0]).toBe('Florești PH');
  });

  it('a town gives way only to a namesake close by', () => {
    expect(found('gheorgheni', { near: CLUJ })[0]).toBe('Gheorgheni, Cluj-Napoca CJ');
    expect(found('slobozia', { near: CLUJ })[0]).toBe('Slobozia IL');
  });
});
