-- Up Migration

-- Sync tokens carry this id. `npm run db:resync` replaces it after a restore, which rewinds the revisions.
CREATE TABLE sync_epoch (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid()
);

INSERT INTO sync_epoch DEFAULT VALUES;

-- Down Migration

DROP TABLE sync_epoch;
