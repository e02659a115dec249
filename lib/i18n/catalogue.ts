/** A translation of a Romanian catalogue: the same keys, less the plural form that English lacks. */
export type Translated<Catalogue> = {
  [Key in keyof Catalogue as Exclude<Key, `${string}_few`>]: Catalogue[Key] extends string
    ? string
    : Translated<Catalogue[Key]>;
};
