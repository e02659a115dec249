-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('client', 'installer')),
  display_name text NOT NULL,
  phone text,
  photo_id uuid,
  language text NOT NULL CHECK (language IN ('ro', 'en')),
  email text NOT NULL UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  email_alerts boolean NOT NULL DEFAULT true,
  unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

-- A photo outlives its owner only until the sweep has removed its files.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES profiles ON DELETE SET NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON photos (owner_id);

ALTER TABLE profiles ADD FOREIGN KEY (photo_id) REFERENCES photos;
CREATE INDEX ON profiles (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL,
  session_hash text NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  updated_at timestamptz NOT NULL
);

-- The job that mails a code draws it, so the digits are never stored. Until then the hash is null.
CREATE TABLE email_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('confirm', 'reset')),
  code_hash text,
  expires_at timestamptz,
  tries integer NOT NULL DEFAULT 0,
  -- Null once the mail server has taken it.
  unsent_since timestamptz,
  UNIQUE (user_id, purpose)
);
CREATE INDEX email_codes_unsent ON email_codes (unsent_since) WHERE unsent_since IS NOT NULL;

-- When each limited thing was last done, newest first.
CREATE TABLE allowances (
  kind text,
  subject text,
  uses timestamptz[] NOT NULL,
  PRIMARY KEY (kind, subject)
);
CREATE INDEX ON allowances (split_part(subject, '/', 1));
