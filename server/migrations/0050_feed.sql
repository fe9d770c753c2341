-- Up Migration

-- One row per post, snap and story, kept by copy_feed_entry, so that a feed reads one index.
CREATE TABLE feed_entries (
  id uuid NOT NULL,
  type text NOT NULL,
  author_id uuid NOT NULL,
  visibility visibility NOT NULL,
  hidden boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (id, type)
);

CREATE INDEX feed_entries_author_index ON feed_entries (author_id, created_at, id) INCLUDE (type, visibility, hidden)
  WHERE visibility <> 'private' AND NOT hidden;
-- For a feed of snaps or of stories, which are rare among an author's posts.
CREATE INDEX feed_entries_type_index ON feed_entries (author_id, type, created_at, id) INCLUDE (visibility, hidden)
  WHERE type <> 'post' AND NOT hidden;
CREATE INDEX feed_entries_public_index ON feed_entries (created_at) WHERE visibility = 'public' AND NOT hidden;

CREATE FUNCTION copy_feed_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM feed_entries WHERE id = OLD.id AND type = TG_ARGV[0];
  IF TG_OP <> 'DELETE' THEN
    -- Snaps and stories have no visibility column: they are always public.
    INSERT INTO feed_entries VALUES (
      NEW.id, TG_ARGV[0], NEW.author_id,
      coalesce(to_jsonb(NEW) ->> 'visibility', 'public')::visibility, NEW.hidden, NEW.created_at
    );
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_feed_entry AFTER INSERT OR DELETE OR UPDATE OF visibility, hidden ON posts
  FOR EACH ROW EXECUTE FUNCTION copy_feed_entry('post');
CREATE TRIGGER copy_feed_entry AFTER INSERT OR DELETE OR UPDATE OF hidden ON snaps
  FOR EACH ROW EXECUTE FUNCTION copy_feed_entry('snap');
CREATE TRIGGER copy_feed_entry AFTER INSERT OR DELETE OR UPDATE OF hidden ON stories
  FOR EACH ROW EXECUTE FUNCTION copy_feed_entry('story');

-- Snapshots of the Discover order. A reader pages through one snapshot, so new likes cannot reorder it.
CREATE TABLE discover_rankings (
  -- The start of the minute in which it was computed.
  ranked_at timestamptz(3) PRIMARY KEY,
  entry_ids uuid[] NOT NULL
);

-- Down Migration

DROP FUNCTION copy_feed_entry CASCADE;
DROP TABLE discover_rankings, feed_entries;
