-- Up Migration

-- Every substring of one or two characters. A GIN index on it finds substrings in any script and locale.
CREATE FUNCTION list_short_substrings(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
  SELECT DISTINCT substr(value, start, width)
  FROM generate_series(1, length(value)) AS start, generate_series(1, 2) AS width
);

ALTER TABLE users
  ADD COLUMN requires_follower_approval boolean NOT NULL DEFAULT false,
  -- display_name, normalised by text/name-search.ts.
  ADD COLUMN search_name text NOT NULL DEFAULT '';

CREATE INDEX users_search_name_index ON users USING gin (list_short_substrings(search_name));
CREATE INDEX follows_follower_index ON follows (follower_id, state, created_at, followee_id);

-- A copy of post_places with columns of the post and of the place, kept by the three triggers below. It answers
-- "where did these people eat" from an index, without reading their posts.
CREATE TABLE visits (
  post_id uuid NOT NULL,
  place_id uuid NOT NULL,
  author_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  region_id text NOT NULL,
  visibility visibility NOT NULL,
  hidden boolean NOT NULL,
  PRIMARY KEY (post_id, place_id),
  FOREIGN KEY (post_id, place_id) REFERENCES post_places ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX visits_place_index ON visits (author_id, place_id) INCLUDE (post_id, region_id, visibility, hidden);
CREATE INDEX visits_position_index ON visits (author_id, lat, lng) INCLUDE (place_id, visibility, hidden);

CREATE FUNCTION insert_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO visits
  SELECT posts.id, places.id, posts.author_id, places.lat, places.lng, places.region_id, posts.visibility, posts.hidden
  FROM posts, places WHERE posts.id = NEW.post_id AND places.id = NEW.place_id;
  RETURN NULL;
END $$;

CREATE TRIGGER insert_visit AFTER INSERT ON post_places FOR EACH ROW EXECUTE FUNCTION insert_visit();

CREATE FUNCTION move_visits() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE visits SET lat = NEW.lat, lng = NEW.lng, region_id = NEW.region_id
  WHERE (post_id, place_id) IN (SELECT post_id, place_id FROM post_places WHERE place_id = NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER move_visits AFTER UPDATE OF lat, lng, region_id ON places
  FOR EACH ROW WHEN ((OLD.lat, OLD.lng, OLD.region_id) <> (NEW.lat, NEW.lng, NEW.region_id))
  EXECUTE FUNCTION move_visits();

CREATE FUNCTION copy_visit_visibility() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE visits SET visibility = NEW.visibility, hidden = NEW.hidden WHERE post_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_visit_visibility AFTER UPDATE OF visibility, hidden ON posts
  FOR EACH ROW WHEN ((OLD.visibility, OLD.hidden) <> (NEW.visibility, NEW.hidden))
  EXECUTE FUNCTION copy_visit_visibility();

-- Down Migration

DROP FUNCTION insert_visit, move_visits, copy_visit_visibility CASCADE;
DROP TABLE visits;
DROP INDEX follows_follower_index;
ALTER TABLE users DROP COLUMN requires_follower_approval, DROP COLUMN search_name;
DROP FUNCTION list_short_substrings;
