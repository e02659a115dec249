import { haversineKm } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import { movePin } from '@racord/domain/places/moved-pin';
import { suggestPlace } from '@racord/domain/places/nearest';
import { allCounties, allPlaces, findCity } from '@racord/domain/places/register';
import { describe, expect, it } from 'vitest';

import { BRASOV, FLORESTI, northOf } from '../support/places';

describe('a pin on a bundled place', () => {
  it('is in Romania', () => {
    expect(allPlaces().filter((place) => !isInRomania(place))).toEqual([]);
  });

  it('is within 50 km of the centre of its town or commune', () => {
    const strays = allPlaces().filter((place) => {
      const city = findCity(place.countyCode, place.city);
      return !city || haversineKm(place, city) > 50;
    });
    expect(strays).toEqual([]);
  });

  it('suggests the town or commune that was picked', () => {
    const cities = allCounties().flatMap((county) => county.cities);
    expect(cities.filter((city) => suggestPlace(city) !== city)).toEqual([]);
  });
});

describe('suggestPlace', () => {
  it.each([
    ['Piața Unirii', 44.427, 26.103, 'București'],
    ['Colentina', 44.474, 26.155, 'București'],
    ['Aviației', 44.485, 26.102, 'București'],
    ['the middle of Voluntari', 44.49, 26.18, 'Voluntari'],
    ['Mănăștur', 46.755, 23.553, 'Cluj-Napoca'],
    ['Vama Veche', 43.753, 28.573, 'Limanu'],
  ])('places %s', (_, lat, lng, city) => {
    expect(suggestPlace({ lat, lng }).city).toBe(city);
  });
});

describe('movePin', () => {
  const dudu = allPlaces().find(({ name, city }) => name === 'Dudu' && city === 'Chiajna');

  it('keeps the chosen village for a nudge that a guess would give to Bucharest', () => {
    const nudged = { lat: dudu.lat, lng: dudu.lng + 0.025 };
    expect(suggestPlace(nudged).city).toBe('București');
    expect(movePin(dudu, nudged)).toEqual({
      ...nudged,
      countyCode: 'IF',
      city: 'Chiajna',
      locality: 'Dudu',
    });
  });

  it('lets a typed village be found anywhere in its commune', () => {
    const typed = { ...findCity('CJ', 'Ciurila'), locality: 'Sălicea' };
    expect(movePin(typed, northOf(typed, 9))).toMatchObject({
      city: 'Ciurila',
      locality: 'Sălicea',
    });
  });

  it('guesses afresh after a long move, and for a first pin', () => {
    expect(movePin(dudu, BRASOV)).toEqual(BRASOV);
    expect(movePin(undefined, FLORESTI)).toEqual(FLORESTI);
  });
});

describe('isInRomania', () => {
  it.each([
    ['Ruse', 43.849, 25.953],
    ['Vidin', 43.992, 22.873],
    ['Szeged', 46.253, 20.148],
    ['Cahul', 45.904, 28.199],
    ['Chernivtsi', 48.292, 25.94],
    ['the open sea', 44, 30.5],
    ['no position at all', NaN, NaN],
  ])('refuses %s', (_, lat, lng) => {
    expect(isInRomania({ lat, lng })).toBe(false);
  });
});
