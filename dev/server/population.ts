/** Seeded, made-up people spread like Romania's population, for sample data and the benchmark. */
import { Faker, base, ro } from '@faker-js/faker';
import type { Category } from '@racord/domain/categories';
import { isInRomania } from '@racord/domain/places/border';
import { allCounties, type Place } from '@racord/domain/places/register';
import type { Pin } from '@racord/domain/schemas/location';

/** The share of installers who offer each category. */
const OFFERED: [Category, number][] = [
  ['thermal', 0.45],
  ['sanitary', 0.55],
  ['ventilation', 0.15],
  ['water', 0.25],
  ['electrical', 0.3],
  ['renewable', 0.02],
  ['post_install_repair', 0.12],
];

/** The share who choose just a city, and so stand on exactly the same point. */
const AT_THE_CENTRE = 0.05;

export class Population {
  readonly faker: Faker;
  /** One entry for every 500 inhabitants. */
  private readonly tickets = allCounties().flatMap(({ cities }) =>
    cities.flatMap((city) => Array<Place>(Math.ceil(city.population / 500)).fill(city)),
  );

  constructor(seed: number) {
    this.faker = new Faker({ locale: [ro, base], seed });
  }

  chance(probability: number): boolean {
    return this.faker.number.float() < probability;
  }

  /** Somewhere in a city, which is wider the more people it has. */
  pin(
    { lat, lng, countyCode, city, population }: Place = this.faker.helpers.arrayElement(
      this.tickets,
    ),
  ): Pin {
    const spread = 0.01 + Math.sqrt(population) / 18_000;
    const offset = (): number => (this.faker.number.float() - this.faker.number.float()) * spread;
    const near = { lat: lat + offset(), lng: lng + offset() * 1.4 };
    return {
      countyCode,
      city,
      ...(this.chance(AT_THE_CENTRE) || !isInRomania(near) ? { lat, lng } : near),
    };
  }

  trade(): { categories: Category[]; radiusKm: number } {
    const categories = OFFERED.filter(([, share]) => this.chance(share)).map(
      ([category]) => category,
    );
    return {
      categories: categories.length > 0 ? categories : ['sanitary'],
      radiusKm: this.faker.helpers.arrayElement([5, 10, 15, 15, 25, 25, 25, 35, 50, 100]),
    };
  }
}
