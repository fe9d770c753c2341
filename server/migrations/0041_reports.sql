-- Up Migration

CREATE TYPE report_reason AS ENUM ('spam', 'harassment', 'inappropriate', 'misleading', 'privacy', 'other');

-- The target types are listed in modules/reports/targets.ts.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  -- Null after the account is deleted.
  reporter_id uuid REFERENCES users (id) ON DELETE SET NULL,
  reason report_reason NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  -- Null until a curator has decided on the target.
  resolved_at timestamptz(3)
);

CREATE INDEX reports_target_index ON reports (target_id, target_type);
CREATE INDEX reports_reporter_index ON reports (reporter_id);
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, target_type, reporter_id) WHERE resolved_at IS NULL;

-- Down Migration

DROP TABLE reports;
DROP TYPE report_reason;
