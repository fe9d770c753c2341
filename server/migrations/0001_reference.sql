-- Up Migration

-- Label maps are {"en", "ko", "ja"} objects. `db:seed` loads the rows from data/.

CREATE TABLE regions (
  id text PRIMARY KEY,
  country_code text NOT NULL,
  names jsonb NOT NULL,
  country_names jsonb NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  supported_for_discovery boolean NOT NULL
);

CREATE TABLE tags (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('taste', 'cuisine', 'diet', 'occasion')),
  labels jsonb NOT NULL,
  display_order integer NOT NULL
);

CREATE TABLE categories (
  id text PRIMARY KEY,
  labels jsonb NOT NULL,
  display_order integer NOT NULL
);

-- Down Migration

DROP TABLE categories;
DROP TABLE tags;
DROP TABLE regions;
