-- Up Migration

CREATE TABLE collections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title text NOT NULL,
  tag_ids text[] NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX collections_owner_index ON collections (owner_id, created_at, id);

CREATE TABLE collection_posts (
  collection_id uuid NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  -- Increases in the order of addition.
  position bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (collection_id, post_id)
);

CREATE INDEX collection_posts_post_index ON collection_posts (post_id);

-- Down Migration

DROP TABLE collection_posts, collections;
