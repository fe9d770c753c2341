-- Up Migration

ALTER TABLE users ADD COLUMN suspended_at timestamptz(3);

CREATE INDEX users_suspended_index ON users (id) INCLUDE (suspended_at) WHERE suspended_at IS NOT NULL;
CREATE INDEX reports_open_queue_index ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX reports_resolved_queue_index ON reports (created_at, id) WHERE resolved_at IS NOT NULL;

-- The values that curators have set. `places` holds them too; an import applies them again over its records.
-- A null column is not corrected.
CREATE TABLE place_corrections (
  place_id uuid PRIMARY KEY REFERENCES places (id) ON DELETE CASCADE,
  name_original text,
  name_translations jsonb NOT NULL DEFAULT '{}',
  lat double precision,
  lng double precision,
  is_closed boolean
);

-- Pending suggestions only: a decision deletes the row.
CREATE TABLE place_suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places (id) ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  correction jsonb NOT NULL,
  note text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (place_id, author_id)
);

CREATE INDEX place_suggestions_author_index ON place_suggestions (author_id);
CREATE INDEX place_suggestions_queue_index ON place_suggestions (created_at, id);

-- No name or text is copied here. The types are listed in modules/curator-actions/schemas.ts.
CREATE TABLE curator_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- Null after the account is deleted.
  curator_id uuid REFERENCES users (id) ON DELETE SET NULL,
  type text NOT NULL,
  target_type text NOT NULL,
  target_id uuid,
  -- The member whom the action concerns, until the account is deleted.
  member_id uuid REFERENCES users (id) ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX curator_actions_curator_index ON curator_actions (curator_id);
CREATE INDEX curator_actions_member_index ON curator_actions (member_id);

-- The id of a member's profile or content would identify the deleted account.
CREATE FUNCTION erase_curator_action_target() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.target_id = NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER erase_target BEFORE UPDATE OF member_id ON curator_actions
  FOR EACH ROW WHEN (NEW.member_id IS NULL) EXECUTE FUNCTION erase_curator_action_target();

-- Down Migration

DROP TABLE curator_actions, place_suggestions, place_corrections;
DROP FUNCTION erase_curator_action_target;
DROP INDEX reports_open_queue_index, reports_resolved_queue_index;
ALTER TABLE users DROP COLUMN suspended_at;
