-- Up Migration

-- The relay said that this address has no mailbox.
ALTER TABLE profiles ADD mailbox_missing boolean NOT NULL DEFAULT false;

-- Every mail waits here until the relay has taken it. A row holds either a finished letter, or
-- the alerts from which one is written as it leaves. Once it is settled it holds neither.
CREATE TABLE outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES profiles ON DELETE CASCADE,
  letter json,
  alert_ids uuid[],
  -- The lowest leaves first.
  priority smallint NOT NULL,
  queued_at timestamptz NOT NULL DEFAULT now(),
  -- When a server may next take it, or null once it is settled.
  due_at timestamptz DEFAULT now(),
  in_flight boolean NOT NULL DEFAULT false,
  tried_at timestamptz,
  refusals integer NOT NULL DEFAULT 0,
  last_error text
);
CREATE INDEX outbox_due ON outbox (priority, due_at) WHERE due_at IS NOT NULL;
CREATE INDEX ON outbox (user_id) WHERE user_id IS NOT NULL;

-- The photo sweep reads only the photos that are new, or that something has let go of.
ALTER TABLE photos ADD may_be_unused boolean NOT NULL DEFAULT true;
CREATE INDEX photos_to_sweep ON photos (created_at) WHERE may_be_unused;

CREATE FUNCTION release_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photos SET may_be_unused = true WHERE id = OLD.photo_id;
  RETURN NULL;
END $$;

CREATE TRIGGER release_photo AFTER DELETE ON request_photos
  FOR EACH ROW EXECUTE FUNCTION release_photo();
CREATE TRIGGER release_photo AFTER DELETE OR UPDATE OF photo_id ON profiles
  FOR EACH ROW WHEN (OLD.photo_id IS NOT NULL) EXECUTE FUNCTION release_photo();
