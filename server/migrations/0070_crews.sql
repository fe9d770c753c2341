-- Up Migration

CREATE TYPE crew_join_mode AS ENUM ('open', 'approval');
CREATE TYPE crew_member_state AS ENUM ('pending', 'active', 'removed');
CREATE TYPE rsvp_response AS ENUM ('yes', 'no', 'maybe');

CREATE TABLE crews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- No cascade: ownership passes to another member first (modules/crews/membership.ts).
  owner_id uuid NOT NULL REFERENCES users (id),
  name text NOT NULL,
  search_name text NOT NULL,
  description text NOT NULL,
  tag_ids text[] NOT NULL,
  region_id text NOT NULL REFERENCES regions (id),
  join_mode crew_join_mode NOT NULL,
  -- Active members, the owner included. Maintained by the trigger count_members.
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count <= 200),
  chat_id uuid NOT NULL UNIQUE REFERENCES chats (id),
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX crews_owner_index ON crews (owner_id);
CREATE INDEX crews_region_index ON crews (region_id);
CREATE INDEX crews_search_name_index ON crews USING gin (list_short_substrings(search_name));

-- The owner has a row too. Leaving deletes the row.
CREATE TABLE crew_members (
  crew_id uuid NOT NULL REFERENCES crews (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  state crew_member_state NOT NULL,
  -- Stays set during a later request, so that withdrawing it does not erase the removal.
  was_removed boolean NOT NULL DEFAULT false,
  -- When the state began: for an active member, the time of joining.
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (crew_id, user_id)
);

CREATE INDEX crew_members_seniority_index ON crew_members (crew_id, state, updated_at, user_id);
CREATE INDEX crew_members_user_index ON crew_members (user_id, state);

CREATE FUNCTION count_crew_members() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  difference integer := (NEW.state = 'active' IS TRUE)::integer - (OLD.state = 'active' IS TRUE)::integer;
BEGIN
  UPDATE crews SET member_count = member_count + difference
  WHERE id = coalesce(NEW.crew_id, OLD.crew_id) AND difference <> 0;
  RETURN NULL;
END $$;

CREATE TRIGGER count_members AFTER INSERT OR UPDATE OF state OR DELETE ON crew_members
  FOR EACH ROW EXECUTE FUNCTION count_crew_members();

CREATE TABLE crew_spots (
  crew_id uuid NOT NULL REFERENCES crews (id) ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places (id),
  added_by uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (crew_id, place_id)
);

CREATE INDEX crew_spots_place_index ON crew_spots (place_id);
CREATE INDEX crew_spots_added_by_index ON crew_spots (added_by);

-- Each member's one choice for the next outing.
CREATE TABLE crew_votes (
  crew_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  place_id uuid NOT NULL,
  PRIMARY KEY (crew_id, user_id),
  FOREIGN KEY (crew_id, place_id) REFERENCES crew_spots ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX crew_votes_spot_index ON crew_votes (crew_id, place_id);
CREATE INDEX crew_votes_user_index ON crew_votes (user_id);

CREATE TABLE outings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  crew_id uuid NOT NULL REFERENCES crews (id) ON DELETE CASCADE,
  -- Null after the account is deleted; the plan belongs to the crew.
  creator_id uuid REFERENCES users (id) ON DELETE SET NULL,
  place_id uuid NOT NULL REFERENCES places (id),
  title text NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  -- The calendar date of starts_at in the place's time zone.
  local_date date NOT NULL,
  is_pinned boolean NOT NULL DEFAULT false,
  is_cancelled boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX outings_crew_index ON outings (crew_id, starts_at);
CREATE INDEX outings_creator_index ON outings (creator_id);
CREATE INDEX outings_place_index ON outings (place_id);

CREATE TABLE outing_rsvps (
  outing_id uuid NOT NULL REFERENCES outings (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  response rsvp_response NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (outing_id, user_id)
);

CREATE INDEX outing_rsvps_user_index ON outing_rsvps (user_id);

-- Down Migration

DROP TABLE outing_rsvps, outings, crew_votes, crew_spots, crew_members, crews;
DROP FUNCTION count_crew_members;
DROP TYPE rsvp_response, crew_member_state, crew_join_mode;
