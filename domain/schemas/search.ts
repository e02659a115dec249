import { z } from 'zod';

import { pageQuery } from './envelopes';
import { category, flag, queryNumber } from './fields';
import { givenPoint, knownCity, pinFields, pointQuery } from './location';

export const SORTS = ['distance', 'rating'] as const;
export type Sort = (typeof SORTS)[number];

const optionalPoint = pointQuery.partial();

export const originQuery = optionalPoint.transform((query, context) => ({
  origin: givenPoint(query, context),
}));

export const cardsQuery = pageQuery
  .extend(optionalPoint.shape)
  .transform((query, context) => ({ ...query, origin: givenPoint(query, context) }));
export type CardsQuery = z.output<typeof cardsQuery>;

export const topRatedQuery = pageQuery
  .extend({ ...optionalPoint.shape, countyCode: pinFields.countyCode.optional() })
  .transform((query, context) => ({ ...query, origin: givenPoint(query, context) }));
export type TopRatedQuery = z.output<typeof topRatedQuery>;

const queryFlag = z.stringbool().default(false);

export const searchQuery = pageQuery
  .extend({
    ...optionalPoint.shape,
    radiusKm: queryNumber(z.number().min(0.1).max(1000)).optional(),
    category: z.union([category, z.array(category)]).optional(),
    countyCode: pinFields.countyCode.optional(),
    city: pinFields.city.optional(),
    based: z.enum(['there', 'elsewhere']).default('there'),
    availableNow: queryFlag,
    coversOrigin: queryFlag,
    sort: z.enum(SORTS).default('distance'),
  })
  .transform((query, context) => {
    const { cursor, limit, radiusKm, countyCode, based, availableNow, coversOrigin, sort } = query;
    if (query.city && !countyCode) flag(context, 'countyCode', 'required');
    if (based === 'elsewhere' && !query.city) flag(context, 'city', 'required');
    if (query.lat === undefined && !query.city) flag(context, 'lat', 'required');
    const city = countyCode && query.city ? knownCity(countyCode, query.city, context) : undefined;
    const origin = givenPoint(query, context) ?? city;
    const categories = [...new Set([query.category ?? []].flat())];
    return {
      cursor,
      limit,
      origin,
      radiusKm,
      categories,
      countyCode,
      city,
      based,
      availableNow,
      coversOrigin,
      sort,
    };
  });
export type SearchQuery = z.output<typeof searchQuery>;
