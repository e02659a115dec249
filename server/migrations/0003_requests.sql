-- Up Migration

-- A request reads as expired the moment its window ends, before any job has stored that.
CREATE FUNCTION request_status(stored text, window_end timestamptz, at timestamptz)
RETURNS text IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN stored = 'open' AND window_end <= at THEN 'expired' ELSE stored END;

-- The client, the pin and the position are null once the client's account is deleted.
CREATE TABLE requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  client_id uuid REFERENCES profiles ON DELETE SET NULL,
  idempotency_key text,
  category text NOT NULL,
  title text NOT NULL,
  description text NOT NULL,
  address text NOT NULL,
  lat float8,
  lng float8,
  -- Of the rounded pin: no radius test may use the exact one.
  position cube,
  county_code text NOT NULL,
  city text NOT NULL,
  window_start timestamptz NOT NULL,
  window_end timestamptz NOT NULL CHECK (window_end > window_start),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'assigned', 'completed', 'cancelled', 'expired')),
  assigned_installer_id uuid REFERENCES installers ON DELETE SET NULL,
  notified_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (client_id, idempotency_key)
);
CREATE INDEX ON requests (client_id, seq);
CREATE INDEX ON requests (assigned_installer_id);
CREATE INDEX requests_open_near ON requests USING gist (position) WHERE status = 'open';
CREATE INDEX requests_open_ending ON requests (window_end) WHERE status = 'open';

-- "Post again" reuses photos, so one photo can belong to several requests of its uploader.
CREATE TABLE request_photos (
  request_id uuid REFERENCES requests ON DELETE CASCADE,
  photo_id uuid REFERENCES photos,
  sort_order smallint NOT NULL CHECK (sort_order BETWEEN 0 AND 5),
  PRIMARY KEY (photo_id, request_id),
  UNIQUE (request_id, sort_order)
);

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  installer_id uuid NOT NULL REFERENCES installers ON DELETE CASCADE,
  message text NOT NULL,
  price_estimate_ron integer CHECK (price_estimate_ron >= 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'rejected', 'withdrawn')),
  created_at timestamptz NOT NULL,
  UNIQUE (request_id, installer_id)
);
CREATE UNIQUE INDEX applications_one_accepted ON applications (request_id) WHERE status = 'accepted';
CREATE INDEX ON applications (installer_id, seq);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  request_id uuid NOT NULL UNIQUE REFERENCES requests,
  installer_id uuid NOT NULL REFERENCES installers ON DELETE CASCADE,
  client_id uuid REFERENCES profiles ON DELETE SET NULL,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reviews (installer_id, seq);
CREATE INDEX ON reviews (client_id);
