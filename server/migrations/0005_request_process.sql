-- Up Migration

-- One coordinate of the centre of a pin's 1 km area. `width` is the cell's, in thousandths of a degree.
CREATE FUNCTION area_centre(degrees float8, width integer) RETURNS float8 IMMUTABLE PARALLEL SAFE
RETURN floor(floor(degrees * 1000 + 0.5) / width + 0.5) * width / 1000;

-- `placement` says in which order installers took their base and radius, and requests their pin.
-- It is a counter, because two servers' clocks can disagree. What was stored before is all at 0.
CREATE SEQUENCE placements;

CREATE FUNCTION take_next_placement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.placement := nextval('placements');
  RETURN NEW;
END $$;

ALTER TABLE installers ADD placement bigint NOT NULL DEFAULT 0;
ALTER TABLE installers ALTER placement SET DEFAULT nextval('placements');
CREATE INDEX installers_placement ON installers (placement);
CREATE TRIGGER place BEFORE UPDATE OF lat, lng, radius_km ON installers FOR EACH ROW
  WHEN ((OLD.lat, OLD.lng, OLD.radius_km) <> (NEW.lat, NEW.lng, NEW.radius_km))
  EXECUTE FUNCTION take_next_placement();

-- With the id, a few of thousands who share one pin can be picked without reading them all.
DROP INDEX installers_box;
CREATE INDEX installers_box ON installers (lat, lng, id);

DROP INDEX requests_open_near;
ALTER TABLE requests
  ADD placement bigint NOT NULL DEFAULT 0,
  ADD area_position cube
    GENERATED ALWAYS AS (
      CASE WHEN lat IS NOT NULL THEN earth_point(area_centre(lat, 9), area_centre(lng, 13)) END
    ) STORED,
  ADD locality text,
  ADD urgent boolean NOT NULL DEFAULT false,
  ADD contact_name text,
  ADD contact_phone text,
  ADD cancel_reason text CHECK (cancel_reason IS NULL OR status = 'cancelled'),
  ADD backed_out boolean NOT NULL DEFAULT false,
  -- It outlives the review itself, so that a removed one cannot be written again.
  ADD review_removed boolean NOT NULL DEFAULT false,
  ADD repost_of uuid REFERENCES requests ON DELETE SET NULL,
  ADD left_out_installer_ids uuid[] NOT NULL DEFAULT '{}',
  -- When its client is due a timed alert: `no_offers_yet` while it is open, and `window_ended`
  -- once it is assigned. Requests that were stored before have none due.
  ADD follow_up_at timestamptz;
ALTER TABLE requests ALTER placement SET DEFAULT nextval('placements');
CREATE TRIGGER place BEFORE UPDATE OF position ON requests FOR EACH ROW
  WHEN (OLD.position <> NEW.position) EXECUTE FUNCTION take_next_placement();

CREATE INDEX ON requests (repost_of) WHERE repost_of IS NOT NULL;
CREATE INDEX requests_leaving_out ON requests USING gin (left_out_installer_ids)
  WHERE left_out_installer_ids <> '{}';
CREATE INDEX requests_follow_up ON requests (follow_up_at) WHERE follow_up_at IS NOT NULL;
CREATE INDEX requests_to_do ON requests (assigned_installer_id) WHERE status = 'assigned';
CREATE INDEX requests_open_near ON requests USING gist (category, position) WHERE status = 'open';
CREATE INDEX requests_open_listed ON requests (urgent, seq, lat, lng) WHERE status = 'open';
CREATE INDEX requests_with_room_near ON requests USING gist (category, position)
  WHERE status = 'open' AND notified_count < 20;

-- What each installer has had to do with a request short of applying. Unlike alerts, these rows
-- are never removed for their age, so a request's counts and who may see it do not change.
CREATE TABLE candidates AS
SELECT request_id, user_id AS installer_id, true AS alerted, opened, false AS declined
FROM notifications WHERE type = 'new_request_nearby';
ALTER TABLE candidates
  ADD PRIMARY KEY (request_id, installer_id),
  ADD FOREIGN KEY (request_id) REFERENCES requests ON DELETE CASCADE,
  ADD FOREIGN KEY (installer_id) REFERENCES profiles ON DELETE CASCADE,
  ALTER alerted SET NOT NULL,
  ALTER alerted SET DEFAULT false,
  ALTER opened SET NOT NULL,
  ALTER opened SET DEFAULT false,
  ALTER declined SET NOT NULL,
  ALTER declined SET DEFAULT false;
CREATE INDEX ON candidates (installer_id);
ALTER TABLE notifications DROP opened;

CREATE UNIQUE INDEX notifications_timed_once ON notifications (request_id, type)
  WHERE type IN ('no_offers_yet', 'window_ended');
CREATE INDEX notifications_unseen ON notifications (user_id, seq) WHERE (read OR delivered) IS FALSE;
CREATE INDEX notifications_age ON notifications (created_at);

ALTER TABLE applications ADD revision integer NOT NULL DEFAULT 1;
CREATE INDEX applications_pending ON applications (installer_id) WHERE status = 'pending';
CREATE OR REPLACE TRIGGER signal AFTER INSERT OR UPDATE OF status, revision ON applications
  FOR EACH ROW EXECUTE FUNCTION signal_change('id', 'installer_id');
CREATE OR REPLACE TRIGGER signal_client AFTER INSERT OR UPDATE OF status, revision ON applications
  FOR EACH ROW EXECUTE FUNCTION signal_application_to_client();

-- Running totals, so that a rating is recounted without reading all of an installer's reviews.
-- A trigger keeps them, so the rating is right however a review comes or goes.
CREATE TABLE review_totals (
  installer_id uuid PRIMARY KEY REFERENCES installers ON DELETE CASCADE,
  reviews integer NOT NULL DEFAULT 0,
  stars integer NOT NULL DEFAULT 0
);
INSERT INTO review_totals SELECT installer_id, count(*), sum(stars) FROM reviews GROUP BY installer_id;

CREATE FUNCTION recount_ratings() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  direction integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
BEGIN
  -- The join leaves out an installer whose own deletion is what removes the reviews.
  WITH totals AS (
    INSERT INTO review_totals
    SELECT i.id, direction * count(*), direction * sum(stars)
    FROM changed JOIN installers i ON i.id = changed.installer_id GROUP BY i.id
    ON CONFLICT (installer_id) DO UPDATE
    SET reviews = review_totals.reviews + excluded.reviews, stars = review_totals.stars + excluded.stars
    RETURNING *
  )
  UPDATE installers
  SET rating_count = totals.reviews, rating_avg = totals.stars::numeric / nullif(totals.reviews, 0)
  FROM totals WHERE id = totals.installer_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_in AFTER INSERT ON reviews REFERENCING NEW TABLE AS changed
  EXECUTE FUNCTION recount_ratings();
CREATE TRIGGER count_out AFTER DELETE ON reviews REFERENCING OLD TABLE AS changed
  EXECUTE FUNCTION recount_ratings();
