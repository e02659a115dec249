import { haversineKm } from '@racord/domain/geo';
import { isInRomania } from '@racord/domain/places/border';
import { suggestPlace } from '@racord/domain/places/nearest';
import { allCounties, allPlaces, findCity } from '@racord/domain/places/register';
import { describe, expect, it } from 'vitest';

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
