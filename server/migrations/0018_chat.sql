-- Up Migration

CREATE TABLE chats (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The row stays locked from the increment until commit, so messages commit in sequence order and a
  -- client that has read message N never misses a lower one. A database sequence cannot ensure that.
  last_sequence integer NOT NULL DEFAULT 0
);

CREATE TABLE chat_members (
  chat_id uuid NOT NULL REFERENCES chats (id) ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  last_read_sequence integer NOT NULL,
  PRIMARY KEY (chat_id, user_id)
);

CREATE INDEX chat_members_user_index ON chat_members (user_id);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  chat_id uuid NOT NULL REFERENCES chats (id) ON DELETE CASCADE,
  sequence integer NOT NULL,
  -- Null after the account is deleted. The row stays, without its text, because clients send its id as `after`.
  author_id uuid REFERENCES users (id) ON DELETE SET NULL,
  client_message_id text,
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (chat_id, sequence),
  UNIQUE (author_id, chat_id, client_message_id)
);

CREATE FUNCTION erase_chat_message_body() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.body = '';
  RETURN NEW;
END $$;

CREATE TRIGGER erase_body BEFORE UPDATE OF author_id ON chat_messages
  FOR EACH ROW WHEN (NEW.author_id IS NULL) EXECUTE FUNCTION erase_chat_message_body();

-- Down Migration

DROP TABLE chat_messages, chat_members, chats;
DROP FUNCTION erase_chat_message_body;
