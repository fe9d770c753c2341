-- Up Migration

-- The Mercator projection preserves angles, so nearest-neighbour order on it is distance order at
-- city scale. It diverges at the poles, hence the clamp.
CREATE FUNCTION project_to_mercator(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(lng, degrees(asinh(tan(radians(least(greatest(lat, -89.9), 89.9))))));

CREATE FUNCTION haversine_distance_m(
  from_lat double precision, from_lng double precision,
  to_lat double precision, to_lng double precision
) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371008.8::double precision * asin(least(1, sqrt(
  sin(radians(to_lat - from_lat) / 2) ^ 2
  + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ^ 2
)));

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id text COLLATE "C" NOT NULL UNIQUE,
  source text NOT NULL CHECK (source IN ('openstreetmap', 'semas', 'imported', 'seed', 'user')),
  -- The provider_id of the seed place that this record replaced, so that seeding does not add it again.
  merged_seed_id text COLLATE "C",
  -- The user who tapped the map (source 'user'); null after the account is deleted.
  created_by uuid,

  name_original text NOT NULL,
  name_translations jsonb NOT NULL DEFAULT '{}',
  -- For each language in name_translations: 'curator', 'source', 'seed', 'rules' or 'model'.
  translation_origins jsonb NOT NULL DEFAULT '{}',
  alternate_names text[] NOT NULL DEFAULT '{}',
  branch text,

  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  is_approximate boolean NOT NULL DEFAULT false,
  address text NOT NULL DEFAULT '',
  region_id text NOT NULL REFERENCES regions (id),
  district jsonb,
  -- Neighbourhood and municipality names of the record, which address search matches.
  localities text[] NOT NULL DEFAULT '{}',

  category_ids text[] NOT NULL DEFAULT '{restaurant}',
  -- The source's own category label, such as 냉면/밀면.
  source_category text,
  cuisines text[] NOT NULL DEFAULT '{}',
  diets text[] NOT NULL DEFAULT '{}',
  website text,
  opening_hours text,

  first_seen_at timestamptz NOT NULL,
  is_closed boolean NOT NULL DEFAULT false,

  -- The posts module derives these five from public, visible posts, then calls indexPlaces
  -- (modules/search/indexer.ts).
  post_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0,
  save_count_7d integer NOT NULL DEFAULT 0,
  post_dishes text[] NOT NULL DEFAULT '{}',
  post_diets text[] NOT NULL DEFAULT '{}',

  -- Whether search and nearby list the place. A tapped place may be someone's home.
  is_discoverable boolean NOT NULL
    GENERATED ALWAYS AS (NOT is_closed AND (source <> 'user' OR post_count > 0)) STORED,
  -- False for the baseline (seed places and the first import of an area), which is never New.
  is_addition boolean NOT NULL DEFAULT true
) WITH (fillfactor = 90);

CREATE INDEX places_position_index ON places USING gist (project_to_mercator(lat, lng))
  WHERE is_discoverable;
CREATE INDEX places_popular_position_index ON places USING gist (project_to_mercator(lat, lng))
  WHERE is_discoverable AND save_count_7d > 0;
CREATE INDEX places_addition_position_index ON places USING gist (project_to_mercator(lat, lng))
  WHERE is_discoverable AND is_addition;
CREATE INDEX places_saved_index ON places (id) WHERE save_count_7d > 0;
CREATE INDEX places_seed_index ON places (id) WHERE source = 'seed';
CREATE INDEX places_created_by_index ON places (created_by) WHERE created_by IS NOT NULL;
CREATE UNIQUE INDEX places_merged_seed_index ON places (merged_seed_id)
  WHERE merged_seed_id IS NOT NULL;

-- Names translated by rules. When a model is configured, a job replaces them and deletes the row.
CREATE TABLE place_translation_requests (
  place_id uuid NOT NULL REFERENCES places (id) ON DELETE CASCADE,
  language text NOT NULL,
  -- Null before the first attempt.
  retry_at timestamptz,
  PRIMARY KEY (place_id, language)
);

CREATE INDEX place_translation_requests_retry_index
  ON place_translation_requests (retry_at NULLS FIRST);

-- Apart from places, so that updating a counter or a translation does not rewrite GIN entries.
CREATE TABLE place_search_documents (
  place_id uuid PRIMARY KEY REFERENCES places (id) ON DELETE CASCADE,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Normalised text, one value a line, which verifies and ranks what the tokens retrieve.
  names text COLLATE "C" NOT NULL,
  phonetic_keys text COLLATE "C" NOT NULL,
  -- Built by the application. tsvector is only a set of byte strings here: no parser or locale applies.
  tokens tsvector NOT NULL
);

CREATE INDEX place_search_documents_tokens_index ON place_search_documents USING gin (tokens);

-- Latin-script words of place names, for spelling correction.
CREATE TABLE search_vocabulary (
  word text COLLATE "C" PRIMARY KEY,
  place_count integer NOT NULL
);

-- Down Migration

DROP TABLE search_vocabulary, place_search_documents, place_translation_requests, places;
DROP FUNCTION haversine_distance_m, project_to_mercator;
