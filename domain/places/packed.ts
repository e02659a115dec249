/** The layout of counties.json, shared by the script that writes it and the code that reads it. */

/** A place's kind is stored as its index here. */
export const PLACE_KINDS = ['town', 'sector', 'commune', 'village'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Coordinates are stored as whole numbers, which take half the bytecode of fractions. */
export const STEPS_PER_DEGREE = 10_000;

/**
 * A county's places, a column for each field: an array for each place would cost bytecode of its
 * own. Towns and communes are in the order shown, each followed by its villages or sectors.
 */
export interface PackedCounty {
  code: string;
  name: string;
  seat: string;
  names: string[];
  /** A digit for each place. */
  kinds: string;
  lats: number[];
  lngs: number[];
  populations: number[];
}
