-- Up Migration

-- Where an address really delivers: a "+tag" is ignored everywhere, and dots are at Gmail.
CREATE FUNCTION mailbox_of(email text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN split_part(email, '@', 2) IN ('gmail.com', 'googlemail.com')
  THEN replace(split_part(split_part(email, '@', 1), '+', 1), '.', '') || '@gmail.com'
  ELSE split_part(split_part(email, '@', 1), '+', 1) || '@' || split_part(email, '@', 2)
END;

CREATE FUNCTION mailbox_hash(email text) RETURNS bytea STABLE PARALLEL SAFE
RETURN sha256(convert_to(mailbox_of(email), 'UTF8'));

-- A block is listed as the thing that it was made from, and each thing has a row of its own.
-- One row a person would tell an installer that a request and a signed review have one author.
CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  subject text NOT NULL CHECK (subject IN ('installer', 'request', 'review')),
  subject_id uuid NOT NULL,
  -- The installer's name, the request's title or the review's signature.
  label text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (blocker_id, blocked_id, subject_id)
);
CREATE INDEX ON blocks (blocked_id, blocker_id);

-- A suspension is of a mailbox, so that it outlives the account. Deleting the row lifts it.
CREATE TABLE suspensions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  mailbox_hash bytea UNIQUE,
  ground text NOT NULL,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);

ALTER TABLE profiles ADD suspension_id uuid REFERENCES suspensions;
CREATE INDEX ON profiles (suspension_id) WHERE suspension_id IS NOT NULL;
CREATE INDEX profiles_phone ON profiles (phone);
CREATE INDEX profiles_mailbox ON profiles (mailbox_of(email));

-- A copy, so that search tests the installer's row alone.
ALTER TABLE installers ADD suspended boolean NOT NULL DEFAULT false;

CREATE FUNCTION copy_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE installers SET suspended = NEW.suspension_id IS NOT NULL WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_suspension AFTER UPDATE OF suspension_id ON profiles
  FOR EACH ROW EXECUTE FUNCTION copy_suspension();

CREATE FUNCTION inherit_suspension() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT id INTO NEW.suspension_id FROM suspensions
  WHERE mailbox_hash = mailbox_hash(NEW.email) FOR KEY SHARE;
  RETURN NEW;
END $$;
CREATE TRIGGER inherit_suspension BEFORE INSERT ON profiles
  FOR EACH ROW EXECUTE FUNCTION inherit_suspension();

-- No other account can move to a suspended mailbox. It hears only that the address is taken.
CREATE FUNCTION refuse_suspended_mailbox() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM suspensions WHERE mailbox_hash = mailbox_hash(NEW.email)) THEN
    RAISE unique_violation;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER refuse_suspended_mailbox BEFORE UPDATE OF email ON profiles
  FOR EACH ROW EXECUTE FUNCTION refuse_suspended_mailbox();

-- The operator's log. It names a person only while they have an account.
CREATE TABLE decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  operator text NOT NULL,
  action text NOT NULL,
  person_id uuid REFERENCES profiles ON DELETE SET NULL,
  -- The rule that was broken, for a removal or a suspension.
  ground text,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON decisions (person_id, seq);
CREATE INDEX ON decisions (created_at);

-- From the app a report has a reporter's account and a subject. From the web it has a name,
-- an address and a location in words, and a subject only if those words held a link to one.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
  reporter_name text,
  reporter_email text,
  reporter_language text,
  location text,
  subject text CHECK (subject IN ('request', 'application', 'installer', 'review')),
  subject_id uuid,
  author_id uuid REFERENCES profiles ON DELETE SET NULL,
  -- What the subject held when it was reported.
  content jsonb,
  -- What the reporter knows it by, for the answer.
  label text NOT NULL,
  reason text NOT NULL,
  details text NOT NULL,
  created_at timestamptz NOT NULL,
  -- The operator has been mailed about it.
  announced boolean NOT NULL DEFAULT false,
  -- Null while it waits. A report is kept as long as its decision.
  decision_id uuid REFERENCES decisions ON DELETE CASCADE
);
CREATE UNIQUE INDEX reports_waiting_once ON reports (subject_id, reporter_id, md5(content::text))
  WHERE decision_id IS NULL;
CREATE INDEX reports_waiting ON reports (seq) WHERE decision_id IS NULL;
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (author_id, seq);
CREATE INDEX ON reports (decision_id);

-- Copies, so that neither an edit nor a deletion takes a photo from the report that is about it.
CREATE TABLE reported_photos (
  id uuid PRIMARY KEY,
  jpeg bytea NOT NULL
);

-- What a person is told of a decision: as the one it concerns, or as one who reported.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  decision_id uuid NOT NULL REFERENCES decisions ON DELETE CASCADE,
  audience text NOT NULL CHECK (audience IN ('author', 'reporter')),
  -- A few words by which they know the thing.
  label text NOT NULL,
  -- The decision's own, where they were written for this person.
  ground text,
  reason text,
  read boolean NOT NULL DEFAULT false
);
CREATE INDEX ON notices (user_id, seq);
CREATE INDEX ON notices (decision_id);

-- The server's own reports. Triggers raise them, so no job has to comb every profile and review.
-- A decision deletes the row, and the next profile or review to join the group raises it again.
CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  phone text UNIQUE,
  mailbox text UNIQUE,
  reviewer_id uuid REFERENCES profiles ON DELETE CASCADE,
  reviewed_id uuid REFERENCES profiles ON DELETE CASCADE,
  announced boolean NOT NULL DEFAULT false,
  UNIQUE (reviewer_id, reviewed_id),
  CHECK (num_nonnulls(phone, mailbox, reviewer_id) = 1)
);

CREATE FUNCTION flag_shared_phone() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.phone IS DISTINCT FROM OLD.phone
    AND EXISTS (SELECT FROM profiles WHERE phone = NEW.phone AND id <> NEW.id)
  THEN
    INSERT INTO flags (phone) VALUES (NEW.phone) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER flag_shared_phone AFTER INSERT OR UPDATE OF phone ON profiles
  FOR EACH ROW WHEN (NEW.phone IS NOT NULL) EXECUTE FUNCTION flag_shared_phone();

CREATE FUNCTION flag_shared_mailbox() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.email IS DISTINCT FROM OLD.email
    AND EXISTS (SELECT FROM profiles WHERE mailbox_of(email) = mailbox_of(NEW.email) AND id <> NEW.id)
  THEN
    INSERT INTO flags (mailbox) VALUES (mailbox_of(NEW.email)) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER flag_shared_mailbox AFTER INSERT OR UPDATE OF email ON profiles
  FOR EACH ROW EXECUTE FUNCTION flag_shared_mailbox();

DROP INDEX reviews_client_id_idx;
CREATE INDEX ON reviews (client_id, installer_id);

-- Three, which is all that it takes to enter Top Rated.
CREATE FUNCTION has_reviewed_often(reviewer uuid, reviewed uuid) RETURNS boolean STABLE PARALLEL SAFE
RETURN EXISTS (SELECT FROM reviews WHERE client_id = reviewer AND installer_id = reviewed OFFSET 2);

CREATE FUNCTION flag_repeated_reviews() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO flags (reviewer_id, reviewed_id)
  SELECT DISTINCT client_id, installer_id FROM added WHERE has_reviewed_often(client_id, installer_id)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER flag_repeated_reviews AFTER INSERT ON reviews REFERENCING NEW TABLE AS added
  EXECUTE FUNCTION flag_repeated_reviews();

INSERT INTO flags (phone) SELECT phone FROM profiles GROUP BY 1 HAVING count(phone) > 1;
INSERT INTO flags (mailbox) SELECT mailbox_of(email) FROM profiles GROUP BY 1 HAVING count(email) > 1;
INSERT INTO flags (reviewer_id, reviewed_id)
SELECT DISTINCT client_id, installer_id FROM reviews WHERE has_reviewed_often(client_id, installer_id);

-- One row: when the operator was last mailed about the queue.
CREATE TABLE queue_announcement (sent_at timestamptz NOT NULL);
INSERT INTO queue_announcement VALUES ('epoch');

-- The console's mailed links and its sign-ins. Neither has anything to do with the app's accounts.
CREATE TABLE console_tokens (
  token_hash text PRIMARY KEY,
  purpose text NOT NULL CHECK (purpose IN ('link', 'session')),
  email text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- For the console's overview of the last few weeks. What the operator removed was never demand,
-- but an assigned request also reads as removed when its installer is suspended.
CREATE INDEX requests_by_day ON requests (created_at)
  WHERE cancel_reason IS DISTINCT FROM 'removed' OR assigned_installer_id IS NOT NULL;

-- For finding a person in the console: a name's words, without Romanian accents.
CREATE FUNCTION name_words(name text) RETURNS tsvector IMMUTABLE PARALLEL SAFE
RETURN to_tsvector('simple', translate(name, 'ăâîșşțţĂÂÎȘŞȚŢ-.', 'aaissttaaisstt  '));
CREATE INDEX profiles_name ON profiles USING gin (name_words(display_name));
CREATE INDEX installers_company ON installers USING gin (name_words(company_name))
  WHERE company_name IS NOT NULL;
