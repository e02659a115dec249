-- Up Migration

CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- A place as a point in space, in km from the Earth's centre. Straight lines between such points
-- sort as haversine distances do, so a GiST nearest-neighbour scan over them is exact.
CREATE FUNCTION earth_point(lat float8, lng float8) RETURNS cube IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
  6371 * cos(radians(lat)) * cos(radians(lng)),
  6371 * cos(radians(lat)) * sin(radians(lng)),
  6371 * sin(radians(lat))
]);

-- The straight line under a distance along the surface.
CREATE FUNCTION chord_km(km float8) RETURNS float8 IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * sin(km / (2 * 6371));

-- The one definition of "active". It compares with the time, so no job has to have run.
CREATE FUNCTION is_active(inactive_from timestamptz, inactive_until timestamptz, at timestamptz)
RETURNS boolean IMMUTABLE PARALLEL SAFE
RETURN inactive_until IS NULL OR at >= inactive_until OR (at < inactive_from) IS TRUE;

-- An installer is published once they have a row here.
CREATE TABLE installers (
  id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  radius_km integer NOT NULL CHECK (radius_km BETWEEN 5 AND 100),
  rating_count integer NOT NULL DEFAULT 0,
  -- Ascending is best first: by average, then by count, with the unrated last.
  rating_rank bigint NOT NULL
    GENERATED ALWAYS AS (-(coalesce(rating_avg, 0) * 1e9 + rating_count)::bigint) STORED,
  inactive_from timestamptz,
  inactive_until timestamptz CHECK (inactive_until > inactive_from),
  position cube NOT NULL GENERATED ALWAYS AS (earth_point(lat, lng)) STORED,
  categories text[] NOT NULL CHECK (cardinality(categories) > 0),
  county_code text NOT NULL,
  city text NOT NULL,
  rating_avg numeric(3, 2),
  kind text NOT NULL CHECK (kind IN ('person', 'company')),
  company_name text,
  description text NOT NULL
);

-- Each filter that can leave few installers has an index of its own, so that a nearest-neighbour
-- scan never wades through those whom the filter drops.
CREATE INDEX installers_near ON installers USING gist (position);
CREATE INDEX installers_near_county ON installers USING gist (county_code, position);
CREATE INDEX installers_near_city ON installers USING gist (city, position);
CREATE INDEX installers_near_elsewhere ON installers USING gist (position, (county_code || city));
CREATE INDEX installers_near_thermal ON installers USING gist (position)
  WHERE categories @> '{thermal}';
CREATE INDEX installers_near_sanitary ON installers USING gist (position)
  WHERE categories @> '{sanitary}';
CREATE INDEX installers_near_ventilation ON installers USING gist (position)
  WHERE categories @> '{ventilation}';
CREATE INDEX installers_near_water ON installers USING gist (position)
  WHERE categories @> '{water}';
CREATE INDEX installers_near_electrical ON installers USING gist (position)
  WHERE categories @> '{electrical}';
CREATE INDEX installers_near_renewable ON installers USING gist (position)
  WHERE categories @> '{renewable}';
CREATE INDEX installers_near_post_install_repair ON installers USING gist (position)
  WHERE categories @> '{post_install_repair}';

CREATE INDEX installers_best ON installers (rating_rank, lat, lng);
CREATE INDEX installers_best_county ON installers (county_code, rating_rank);
CREATE INDEX installers_top ON installers (rating_rank) WHERE rating_count >= 3;
CREATE INDEX installers_box ON installers (lat, lng);
CREATE INDEX installers_returning ON installers (inactive_until) WHERE inactive_until IS NOT NULL;

CREATE TABLE schedule_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  installer_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_min smallint NOT NULL,
  end_min smallint NOT NULL,
  CHECK (0 <= start_min AND start_min < end_min AND end_min <= 1440)
);
CREATE INDEX ON schedule_slots (installer_id, weekday, start_min, end_min);

CREATE TABLE favourites (
  client_id uuid REFERENCES profiles ON DELETE CASCADE,
  installer_id uuid REFERENCES installers ON DELETE CASCADE,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (client_id, installer_id)
);
CREATE INDEX ON favourites (installer_id);
