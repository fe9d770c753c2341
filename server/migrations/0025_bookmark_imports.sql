-- Up Migration

CREATE TYPE bookmark_import_status AS ENUM ('running', 'completed', 'failed');
CREATE TYPE bookmark_import_outcome AS ENUM (
  'pending', 'imported', 'duplicate', 'skipped', 'no_location', 'no_name', 'several_matches'
);

CREATE TABLE bookmark_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  file_name text NOT NULL,
  status bookmark_import_status NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX bookmark_imports_user_index ON bookmark_imports (user_id, created_at, id);

CREATE TABLE bookmark_import_rows (
  import_id uuid NOT NULL REFERENCES bookmark_imports (id) ON DELETE CASCADE,
  -- Among the file's places, from 1.
  row_number integer NOT NULL,
  name text NOT NULL,
  note text NOT NULL,
  address text NOT NULL,
  lat double precision,
  lng double precision,
  -- 'exact', 'approximate' or 'hint'; see modules/bookmark-imports/readers/saved-place.ts.
  accuracy text,
  -- The place's id in a Platepin export. Unchecked until the row is matched.
  exported_place_id uuid,
  outcome bookmark_import_outcome NOT NULL DEFAULT 'pending',
  PRIMARY KEY (import_id, row_number)
);

-- Down Migration

DROP TABLE bookmark_import_rows, bookmark_imports;
DROP TYPE bookmark_import_outcome, bookmark_import_status;
