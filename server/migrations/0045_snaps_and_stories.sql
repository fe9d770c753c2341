-- Up Migration

CREATE TABLE snaps (
  id uuid PRIMARY KEY,
  -- No cascade: deleting a snap must also delete its photo, likes and comments (modules/publications).
  author_id uuid NOT NULL REFERENCES users (id),
  caption text NOT NULL,
  place_id uuid REFERENCES places (id) ON DELETE SET NULL,
  tag_ids text[] NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE INDEX snaps_author_index ON snaps (author_id, created_at, id);
CREATE INDEX snaps_recent_index ON snaps (created_at, id);
CREATE INDEX snaps_place_index ON snaps (place_id);

CREATE TABLE stories (
  id uuid PRIMARY KEY,
  -- No cascade, as for snaps.
  author_id uuid NOT NULL REFERENCES users (id),
  title text NOT NULL,
  -- Markdown. Its images are the story's media attachments.
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  like_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);

CREATE INDEX stories_author_index ON stories (author_id, created_at, id);
CREATE INDEX stories_recent_index ON stories (created_at, id);

CREATE TABLE story_places (
  story_id uuid NOT NULL REFERENCES stories (id) ON DELETE CASCADE,
  place_id uuid NOT NULL REFERENCES places (id) ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (story_id, place_id)
);

CREATE INDEX story_places_place_index ON story_places (place_id);

-- Down Migration

DROP TABLE story_places, stories, snaps;
