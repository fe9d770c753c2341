-- Up Migration

CREATE TABLE post_translations (
  post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  language text NOT NULL,
  -- SHA-256 of the posts.body that was translated. A row with another hash is stale.
  body_hash text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (post_id, language)
);

-- Down Migration

DROP TABLE post_translations;
