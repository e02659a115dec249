-- Up Migration

DROP INDEX installers_best, installers_top, installers_near, installers_near_elsewhere,
  installers_near_thermal, installers_near_sanitary, installers_near_ventilation, installers_near_water,
  installers_near_electrical, installers_near_renewable, installers_near_post_install_repair;

-- All that decides whether an installer is listed or on duty is kept on their own row, so that a
-- nearest-neighbour scan joins nothing.
ALTER TABLE installers
  -- A period is stored with its last millisecond, so that periods which touch become one.
  ADD inactive tstzmultirange NOT NULL DEFAULT '{}',
  -- When they are next due the late matches that they missed while inactive.
  ADD returns_at timestamptz,
  -- A copy of their `schedule_slots`, as `weekly_hours` gives it.
  ADD hours int4multirange NOT NULL DEFAULT '{}',
  -- Installers who were stored before count from the upgrade.
  ADD last_used_at timestamptz NOT NULL DEFAULT now(),
  ADD mail_reaches boolean NOT NULL DEFAULT true,
  -- They have been mailed, since their last use, that the profile is about to lapse.
  ADD reminded boolean NOT NULL DEFAULT false;

-- Minutes since Sunday began. Sunday comes again as the eighth day, so Saturday's night runs into it.
CREATE FUNCTION weekly_hours(installer uuid) RETURNS int4multirange STABLE PARALLEL SAFE
RETURN (
  SELECT coalesce(range_agg(int4range(day * 1440 + start_min, day * 1440 + end_min)), '{}')
  FROM schedule_slots, generate_series(weekday, 7, 7) AS day WHERE installer_id = installer
);

CREATE FUNCTION mail_reaches(person uuid) RETURNS boolean STABLE PARALLEL SAFE
RETURN (SELECT email_confirmed AND NOT mailbox_missing FROM profiles WHERE id = person);

CREATE FUNCTION copy_mail_reaches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE installers SET mail_reaches = mail_reaches(id) WHERE id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_mail_reaches AFTER UPDATE OF email_confirmed, mailbox_missing ON profiles
  FOR EACH ROW EXECUTE FUNCTION copy_mail_reaches();

UPDATE installers SET
  inactive = CASE WHEN inactive_until IS NULL THEN inactive
    ELSE tstzmultirange(tstzrange(inactive_from, inactive_until + interval '1 millisecond')) END,
  returns_at = inactive_until + interval '1 millisecond',
  hours = weekly_hours(id),
  mail_reaches = mail_reaches(id);

-- When so many days will have passed, leaving out the inactive ones.
CREATE FUNCTION after_active_days(since timestamptz, days integer, inactive tstzmultirange)
RETURNS timestamptz LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET timezone = 'UTC' AS $$
DECLARE
  reached timestamptz := since + make_interval(days => days);
  period tstzrange;
BEGIN
  FOR period IN SELECT unnest(inactive * tstzmultirange(tstzrange(since, NULL))) LOOP
    EXIT WHEN lower(period) >= reached;
    reached := reached + (upper(period) - lower(period));
  END LOOP;
  RETURN reached;
END $$;

-- From the earliest start to the latest end on any of these weekdays, in minutes of the day.
CREATE FUNCTION daily_span(hours int4multirange, first_day integer, last_day integer)
RETURNS int4range LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  span int4range := 'empty';
  worked int4multirange;
BEGIN
  FOR midnight IN first_day * 1440 .. last_day * 1440 BY 1440 LOOP
    worked := hours * int4multirange(int4range(midnight, midnight + 1440));
    CONTINUE WHEN isempty(worked);
    span := range_merge(span, int4range(lower(worked) - midnight, upper(worked) - midnight));
  END LOOP;
  RETURN span;
END $$;

DROP FUNCTION is_active;

ALTER TABLE installers
  DROP inactive_from,
  DROP inactive_until,
  -- The profile is published until then. It is compared with the time, so no job has to have run.
  ADD lapses_at timestamptz NOT NULL GENERATED ALWAYS AS
    (after_active_days(last_used_at, CASE WHEN mail_reaches THEN 60 ELSE 14 END, inactive)) STORED,
  ADD weekday_span int4range NOT NULL GENERATED ALWAYS AS (daily_span(hours, 1, 5)) STORED,
  ADD saturday_span int4range NOT NULL GENERATED ALWAYS AS (daily_span(hours, 6, 6)) STORED,
  ADD sunday_span int4range NOT NULL GENERATED ALWAYS AS (daily_span(hours, 0, 0)) STORED;

-- Lapsed profiles pile up over the years. With `lapses_at` here, a scan passes over them unread.
CREATE INDEX installers_near ON installers USING gist (position, lapses_at);
CREATE INDEX installers_near_elsewhere ON installers USING gist (position, (county_code || city), lapses_at);
CREATE INDEX installers_near_thermal ON installers USING gist (position, lapses_at)
  WHERE categories @> '{thermal}';
CREATE INDEX installers_near_sanitary ON installers USING gist (position, lapses_at)
  WHERE categories @> '{sanitary}';
CREATE INDEX installers_near_ventilation ON installers USING gist (position, lapses_at)
  WHERE categories @> '{ventilation}';
CREATE INDEX installers_near_water ON installers USING gist (position, lapses_at)
  WHERE categories @> '{water}';
CREATE INDEX installers_near_electrical ON installers USING gist (position, lapses_at)
  WHERE categories @> '{electrical}';
CREATE INDEX installers_near_renewable ON installers USING gist (position, lapses_at)
  WHERE categories @> '{renewable}';
CREATE INDEX installers_near_post_install_repair ON installers USING gist (position, lapses_at)
  WHERE categories @> '{post_install_repair}';

-- GiST would index `hours` as one range from Monday morning to Friday evening, nights included.
-- The daily spans do leave out the nights, so a scan passes over those who are off duty unread.
CREATE INDEX installers_near_on_duty ON installers
  USING gist (position, weekday_span, saturday_span, sunday_span, county_code);
-- Before 5 a.m. so few are at work that even passing over the rest would be most of the search.
CREATE INDEX installers_near_at_night ON installers USING gist (position)
  WHERE weekday_span && '[0,300)' OR saturday_span && '[0,300)' OR sunday_span && '[0,300)';

-- With these, a page can be picked from thousands who share one rating without reading them all.
CREATE INDEX installers_near_rated ON installers USING gist (rating_rank, position) WHERE rating_rank < 0;
CREATE INDEX installers_best ON installers (rating_rank, lat, lng, id);
CREATE INDEX installers_top ON installers (rating_rank, id) WHERE rating_count >= 3;
CREATE INDEX installers_top_county ON installers (county_code, rating_rank, id) WHERE rating_count >= 3;

CREATE INDEX installers_returns ON installers (returns_at) WHERE returns_at IS NOT NULL;
CREATE INDEX installers_reminders ON installers (lapses_at) WHERE mail_reaches AND NOT reminded;
