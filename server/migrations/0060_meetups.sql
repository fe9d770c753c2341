-- Up Migration

CREATE TYPE meetup_member_state AS ENUM ('requested', 'accepted', 'declined', 'left');

-- The status is derived when a row is read, so it is right without any job.
CREATE TABLE meetups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places (id),
  -- Copied from the place, so that ranking reads one table.
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  -- The calendar date of starts_at in the place's time zone.
  local_date date NOT NULL,
  seats integer NOT NULL,
  -- Accepted members, the host included. Maintained by the trigger count_attendees.
  attendee_count integer NOT NULL DEFAULT 0 CHECK (attendee_count <= seats),
  tag_ids text[] NOT NULL,
  note text NOT NULL,
  language language_code NOT NULL,
  chat_id uuid NOT NULL UNIQUE REFERENCES chats (id),
  is_cancelled boolean NOT NULL DEFAULT false,
  is_post_prompt_sent boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX meetups_upcoming_index ON meetups (starts_at, lat, lng) WHERE NOT is_cancelled;
CREATE INDEX meetups_post_prompt_index ON meetups (starts_at) WHERE NOT is_cancelled AND NOT is_post_prompt_sent;
CREATE INDEX meetups_host_index ON meetups (host_id);
CREATE INDEX meetups_place_index ON meetups (place_id);
CREATE INDEX places_undiscoverable_index ON places (id) WHERE NOT is_discoverable;

-- The host has a row too, in the state 'accepted'.
CREATE TABLE meetup_members (
  meetup_id uuid NOT NULL REFERENCES meetups (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  state meetup_member_state NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (meetup_id, user_id)
);

CREATE INDEX meetup_members_user_index ON meetup_members (user_id);

-- Triggers, because the deletion of an account removes its memberships and meetups by cascade.
CREATE FUNCTION count_meetup_attendees() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  difference integer := (NEW.state = 'accepted' IS TRUE)::integer - (OLD.state = 'accepted' IS TRUE)::integer;
BEGIN
  UPDATE meetups SET attendee_count = attendee_count + difference
  WHERE id = coalesce(NEW.meetup_id, OLD.meetup_id) AND difference <> 0;
  RETURN NULL;
END $$;

CREATE TRIGGER count_attendees AFTER INSERT OR UPDATE OF state OR DELETE ON meetup_members
  FOR EACH ROW EXECUTE FUNCTION count_meetup_attendees();

CREATE FUNCTION delete_meetup_chat() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM chats WHERE id = OLD.chat_id;
  RETURN NULL;
END $$;

CREATE TRIGGER delete_chat AFTER DELETE ON meetups FOR EACH ROW EXECUTE FUNCTION delete_meetup_chat();

-- Down Migration

DROP TABLE meetup_members, meetups;
DROP FUNCTION count_meetup_attendees, delete_meetup_chat;
DROP INDEX places_undiscoverable_index;
DROP TYPE meetup_member_state;
