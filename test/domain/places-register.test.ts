import {
  allCounties,
  allPlaces,
  countyName,
  findCity,
  findCounty,
} from '@racord/domain/places/register';
import { spellings } from '@racord/domain/places/spelling';
import { describe, expect, it } from 'vitest';

const names = (things: { name: string }[]): string[] => things.map(({ name }) => name);
const alphabetical = (texts: string[]): string[] => texts.toSorted(new Intl.Collator('ro').compare);

describe('the register', () => {
  it('lists 41 counties and Bucharest alphabetically', () => {
    expect(new Set(allCounties().map(({ code }) => code)).size).toBe(42);
    expect(names(allCounties())).toEqual(alphabetical(names(allCounties())));
  });

  it.each(Object.entries({ town: 319, commune: 2862, sector: 6 }))(
    'has every %s',
    (kind, count) => {
      expect(allPlaces().filter((place) => place.kind === kind)).toHaveLength(count);
    },
  );

  it('orders towns by size, then communes alphabetically', () => {
    for (const { cities } of allCounties()) {
      const towns = cities.filter(({ kind }) => kind === 'town');
      expect(names(cities)).toEqual([
        ...names(towns.toSorted((a, b) => b.population - a.population)),
        ...alphabetical(names(cities.slice(towns.length))),
      ]);
    }
  });

  it('knows a seat that is not the largest town', () => {
    expect(findCounty('HD')?.seat.name).toBe('Deva');
  });

  it('files a village under its town or commune', () => {
    expect(findCounty('CT')?.aliases).toContainEqual(
      expect.objectContaining({ name: 'Vama Veche', kind: 'village', city: 'Limanu' }),
    );
  });

  it('gives every place a clean Romanian name and some people', () => {
    for (const { name, population } of allPlaces()) {
      expect(name).toMatch(/^[A-ZÎȘȚ\d]([ -]?[a-zăâîșțA-ZÎȘȚ\d.])+$/);
      expect(population, name).toBeGreaterThan(0);
    }
  });

  it('names a county by its code', () => {
    expect(['CJ', 'B', 'XX'].map(countyName)).toEqual(['Cluj', 'București', 'XX']);
    expect(findCounty('XX')).toBeUndefined();
  });
});

describe('findCity', () => {
  it('never confuses two units of a county, in any accepted spelling', () => {
    for (const city of allCounties().flatMap(({ cities }) => cities)) {
      for (const spelling of spellings(city.name)) {
        expect(findCity(city.countyCode, spelling)).toBe(city);
      }
    }
  });

  it.each([
    ['part of a name', 'CJ', 'Cluj'],
    ['a city of another county', 'CJ', 'Brașov'],
    ['a name followed by another county', 'CJ', 'Florești, Mehedinți'],
    ['a village', 'CT', 'Vama Veche'],
    ['a sector', 'B', 'Sectorul 3'],
    ['an i for a plain a', 'BV', 'Brisov'],
    ['blank text', 'CJ', ' . '],
    ['a property of every object', 'CJ', 'constructor'],
    ['an unknown county', 'XX', 'Turda'],
  ])('refuses %s', (_, countyCode, typed) => {
    expect(findCity(countyCode, typed)).toBeUndefined();
  });
});
