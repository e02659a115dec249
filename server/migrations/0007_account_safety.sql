-- Up Migration

ALTER TABLE profiles
  -- Null once someone else has proved that the unconfirmed address is theirs.
  ALTER email DROP NOT NULL,
  ADD CHECK (email IS NOT NULL OR NOT email_confirmed),
  -- It replaces a confirmed address once its own code has been entered.
  ADD pending_email text,
  ADD terms_version integer,
  ADD terms_accepted_at timestamptz,
  -- The account is closed, and its rows are about to be erased.
  ADD deleted_at timestamptz;
CREATE INDEX profiles_deleted ON profiles (deleted_at) WHERE deleted_at IS NOT NULL;

-- The same fact, where searches can test it without a join.
ALTER TABLE installers ADD deleted boolean NOT NULL DEFAULT false;

-- A code now has the id of its mail, and counts its minutes from when that left. One that was never
-- sent is dropped, since the app asks for another.
DELETE FROM email_codes WHERE code_hash IS NULL;
INSERT INTO outbox (id, priority, due_at, tried_at)
SELECT id, 0, NULL, expires_at - interval '15 minutes' FROM email_codes;
ALTER TABLE email_codes
  DROP expires_at,
  DROP unsent_since,
  ALTER id DROP DEFAULT,
  ALTER code_hash SET NOT NULL,
  DROP CONSTRAINT email_codes_purpose_check,
  ADD CHECK (purpose IN ('confirm', 'reset', 'delete'));

-- Unlike a code, a link cannot be guessed, so neither wrong tries nor later mails void it.
CREATE TABLE reset_links (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON reset_links (user_id);
