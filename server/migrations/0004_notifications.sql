-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  request_id uuid NOT NULL REFERENCES requests ON DELETE CASCADE,
  -- For a new application, so that the alert goes when its installer's account does.
  application_id uuid REFERENCES applications ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  type text NOT NULL,
  -- A phone has shown it.
  delivered boolean NOT NULL DEFAULT false,
  read boolean NOT NULL DEFAULT false,
  -- The installer opened the request that it announces.
  opened boolean NOT NULL DEFAULT false,
  -- It was mailed, or judged not to need mail.
  mail_settled boolean NOT NULL DEFAULT false,
  awaits_mail boolean NOT NULL GENERATED ALWAYS AS (NOT (delivered OR read OR mail_settled)) STORED
);
CREATE UNIQUE INDEX notifications_alerted_once ON notifications (request_id, user_id)
  WHERE type = 'new_request_nearby';
CREATE INDEX ON notifications (user_id, seq);
CREATE INDEX ON notifications (request_id);
CREATE INDEX ON notifications (application_id) WHERE application_id IS NOT NULL;
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_awaiting_mail ON notifications (user_id, created_at) WHERE awaits_mail;

-- Triggers wake the servers that hold sockets, so no change can forget to, cascades included.
-- The rows are the truth: a signal only says "<table> <row's key> <user>".
CREATE FUNCTION signal_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed jsonb := to_jsonb(coalesce(NEW, OLD));
BEGIN
  PERFORM pg_notify(
    'changes', concat_ws(' ', TG_TABLE_NAME, changed ->> TG_ARGV[0], changed ->> TG_ARGV[1]));
  RETURN NULL;
END $$;

CREATE FUNCTION signal_application_to_client() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('changes', concat_ws(' ', TG_TABLE_NAME, NEW.id, client_id))
  FROM requests WHERE id = NEW.request_id;
  RETURN NULL;
END $$;

CREATE TRIGGER signal AFTER INSERT ON notifications
  FOR EACH ROW EXECUTE FUNCTION signal_change('id', 'user_id');
CREATE TRIGGER signal AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION signal_change('token_hash', 'user_id');
CREATE TRIGGER signal AFTER INSERT OR UPDATE OF status ON applications
  FOR EACH ROW EXECUTE FUNCTION signal_change('id', 'installer_id');
CREATE TRIGGER signal_client AFTER INSERT OR UPDATE OF status ON applications
  FOR EACH ROW EXECUTE FUNCTION signal_application_to_client();
