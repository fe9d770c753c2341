-- Up Migration

CREATE TABLE media (
  key text COLLATE "C" PRIMARY KEY,
  -- No cascade: deleting a row must also delete its files (modules/media/attachments.ts).
  owner_id uuid NOT NULL REFERENCES users (id),
  width integer NOT NULL,
  height integer NOT NULL,
  -- The dominant colour as #rrggbb, shown while the photo loads.
  color text NOT NULL,
  -- Null once the photo is attached.
  expires_at timestamptz(3)
);

CREATE INDEX media_owner_index ON media (owner_id);
CREATE INDEX media_expiry_index ON media (expires_at) WHERE expires_at IS NOT NULL;

-- Whoever may see the target may load the photo.
CREATE TABLE media_attachments (
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  media_key text COLLATE "C" NOT NULL REFERENCES media (key) ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (target_id, target_type, media_key)
);

CREATE INDEX media_attachments_key_index ON media_attachments (media_key);

-- Down Migration

DROP TABLE media_attachments, media;
