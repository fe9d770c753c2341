-- Up Migration

-- Timestamps have millisecond precision, like a JavaScript Date, so that keyset cursors are exact.
-- They have no default because the application's clock supplies them.

CREATE TYPE language_code AS ENUM ('en', 'ko', 'ja');
CREATE TYPE user_role AS ENUM ('member', 'curator');
CREATE TYPE follow_state AS ENUM ('pending', 'accepted');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and lower-cased.
  email text NOT NULL UNIQUE,
  role user_role NOT NULL DEFAULT 'member',
  language language_code NOT NULL,
  display_name text NOT NULL DEFAULT '',
  bio text,
  avatar_key text,
  taste_tags text[] NOT NULL DEFAULT '{}',
  home_region_id text REFERENCES regions (id),
  -- Snapped to a 500 m grid.
  last_lat double precision,
  last_lng double precision,
  terms_accepted_at timestamptz(3),
  is_onboarded boolean NOT NULL GENERATED ALWAYS AS (
    display_name <> '' AND taste_tags <> '{}' AND home_region_id IS NOT NULL AND terms_accepted_at IS NOT NULL
  ) STORED,
  created_at timestamptz(3) NOT NULL
);

ALTER TABLE places ADD FOREIGN KEY (created_by) REFERENCES users (id) ON DELETE SET NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX sessions_user_index ON sessions (user_id);

-- One live code per address. Both hashes are keyed, so the table holds no address.
CREATE TABLE email_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

-- Fixed-window counters, shared by all servers.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  state follow_state NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);

CREATE INDEX follows_followee_index ON follows (followee_id, state, created_at, follower_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- Down Migration

ALTER TABLE places DROP CONSTRAINT places_created_by_fkey;
DROP TABLE blocks, follows, rate_limits, email_codes, sessions, users;
DROP TYPE follow_state, user_role, language_code;
