-- Up Migration

CREATE TABLE bookmarks (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places (id) ON DELETE CASCADE,
  note text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  -- revise_bookmark sets these two. A restricted bookmark is at a place that another user tapped,
  -- which the visibility rules can withdraw at any time.
  is_restricted boolean NOT NULL DEFAULT false,
  revision bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, place_id)
);

CREATE INDEX bookmarks_list_index ON bookmarks (user_id, created_at, place_id);
CREATE INDEX bookmarks_revision_index ON bookmarks (user_id, revision);
CREATE INDEX bookmarks_restricted_index ON bookmarks (user_id) WHERE is_restricted;
CREATE INDEX bookmarks_place_index ON bookmarks (place_id);

-- Tombstones, which tell a syncing client about a deletion. They outlive the place.
CREATE TABLE deleted_bookmarks (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  place_id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (user_id, place_id)
);

CREATE INDEX deleted_bookmarks_revision_index ON deleted_bookmarks (user_id, revision);

-- A revision is drawn under a lock on the user's row, so one user's revisions commit in order and a
-- client that has read revision N never misses a lower one.
CREATE SEQUENCE bookmark_revisions;

CREATE FUNCTION revise_bookmark() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = NEW.user_id FOR NO KEY UPDATE;
  NEW.revision := nextval('bookmark_revisions');
  NEW.is_restricted := EXISTS (
    SELECT FROM places WHERE id = NEW.place_id AND source = 'user' AND created_by IS DISTINCT FROM NEW.user_id
  );
  RETURN NEW;
END $$;

CREATE TRIGGER revise BEFORE INSERT OR UPDATE ON bookmarks
  FOR EACH ROW EXECUTE FUNCTION revise_bookmark();

CREATE FUNCTION record_bookmark_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- No row is found when the deletion cascades from the user.
  PERFORM FROM users WHERE id = OLD.user_id FOR NO KEY UPDATE;
  IF FOUND THEN
    INSERT INTO deleted_bookmarks VALUES (OLD.user_id, OLD.place_id, nextval('bookmark_revisions'))
    ON CONFLICT (user_id, place_id) DO UPDATE SET revision = excluded.revision;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_deletion AFTER DELETE ON bookmarks
  FOR EACH ROW EXECUTE FUNCTION record_bookmark_deletion();

-- A bookmark embeds its place, so a corrected place must reach the offline copies.
CREATE FUNCTION revise_place_bookmarks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bookmarks SET revision = revision WHERE place_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER revise_bookmarks AFTER UPDATE OF name_original, lat, lng, is_closed ON places
  FOR EACH ROW
  WHEN ((OLD.name_original, OLD.lat, OLD.lng, OLD.is_closed) <> (NEW.name_original, NEW.lat, NEW.lng, NEW.is_closed))
  EXECUTE FUNCTION revise_place_bookmarks();

-- Down Migration

DROP TRIGGER revise_bookmarks ON places;
DROP TABLE deleted_bookmarks, bookmarks;
DROP FUNCTION revise_place_bookmarks, record_bookmark_deletion, revise_bookmark;
DROP SEQUENCE bookmark_revisions;
