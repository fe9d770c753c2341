-- Up Migration

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title text NOT NULL,
  description text NOT NULL,
  tag_ids text[] NOT NULL,
  visibility visibility NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX routes_owner_index ON routes (owner_id, created_at, id);

-- The distance is not stored, because it depends on which stops the viewer may see.
CREATE TABLE route_stops (
  route_id uuid NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
  post_id uuid NOT NULL,
  place_id uuid NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (route_id, place_id),
  -- Deleting a post, or removing a place from it, deletes its stops.
  FOREIGN KEY (post_id, place_id) REFERENCES post_places (post_id, place_id) ON DELETE CASCADE
);

CREATE INDEX route_stops_post_index ON route_stops (post_id, place_id);

CREATE FUNCTION unpublish_incomplete_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE routes SET visibility = 'private'
  WHERE id = OLD.route_id AND (SELECT count(*) FROM route_stops WHERE route_id = OLD.route_id) < 2;
  RETURN NULL;
END $$;

-- Deferred until commit, because an edit deletes all stops before it inserts the new ones.
CREATE CONSTRAINT TRIGGER unpublish_route AFTER DELETE ON route_stops
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION unpublish_incomplete_route();

-- Down Migration

DROP TABLE route_stops, routes;
DROP FUNCTION unpublish_incomplete_route;
