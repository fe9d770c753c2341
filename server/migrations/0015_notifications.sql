-- Up Migration

-- No text is stored, so that an entry follows the reader's language and its subject's visibility.
-- The kinds and subject types are listed in modules/notifications.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders entries that share a timestamp.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  recipient_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind text NOT NULL,
  -- Null for a kind whose text names nobody.
  actor_id uuid REFERENCES users (id) ON DELETE CASCADE,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text,
  place_id uuid REFERENCES places (id) ON DELETE CASCADE,
  visit_date date,
  comment_id uuid REFERENCES comments (id) ON DELETE CASCADE,
  deduplication_key text,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (recipient_id, deduplication_key)
);

CREATE INDEX notifications_inbox_index ON notifications (recipient_id, created_at, sequence);
CREATE INDEX notifications_unread_index ON notifications (recipient_id) WHERE NOT is_read;
CREATE INDEX notifications_created_index ON notifications (created_at);
CREATE INDEX notifications_actor_index ON notifications (actor_id);
CREATE INDEX notifications_place_index ON notifications (place_id);
CREATE INDEX notifications_comment_index ON notifications (comment_id);

CREATE TABLE muted_notification_categories (
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  category text NOT NULL,
  PRIMARY KEY (user_id, category)
);

-- The two tables of the WebSocket push gateway.
CREATE TABLE push_registrations (
  session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE
);

-- Holds a text while its id travels to the process that has the recipient's socket.
CREATE UNLOGGED TABLE push_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX push_messages_user_index ON push_messages (user_id);

-- A trigger, because the deletion of an account removes its sessions by cascade.
-- The channel and the payload are declared in database/events.ts.
CREATE FUNCTION publish_session_end() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'platepin_events',
    json_build_object('type', 'session_end', 'userId', OLD.user_id, 'sessionId', OLD.id)::text
  );
  RETURN NULL;
END $$;

CREATE TRIGGER publish_end AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION publish_session_end();

-- Down Migration

DROP TRIGGER publish_end ON sessions;
DROP FUNCTION publish_session_end;
DROP TABLE push_messages, push_registrations, muted_notification_categories, notifications;
