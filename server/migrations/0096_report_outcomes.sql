-- Up Migration

-- True while content is hidden by a curator's decision. Other hidden content is under review.
ALTER TABLE posts ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE snaps ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE stories ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE comments ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE routes ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE meetups ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE crews ADD COLUMN is_removed boolean NOT NULL DEFAULT false;
ALTER TABLE chat_messages ADD COLUMN is_removed boolean NOT NULL DEFAULT false;

-- The target's title, text and photo keys when it was reported. Null once the report is resolved or the target deleted.
ALTER TABLE reports ADD COLUMN snapshot jsonb;

-- Down Migration

ALTER TABLE reports DROP COLUMN snapshot;
ALTER TABLE chat_messages DROP COLUMN is_removed;
ALTER TABLE crews DROP COLUMN is_removed;
ALTER TABLE meetups DROP COLUMN is_removed;
ALTER TABLE routes DROP COLUMN is_removed;
ALTER TABLE comments DROP COLUMN is_removed;
ALTER TABLE stories DROP COLUMN is_removed;
ALTER TABLE snaps DROP COLUMN is_removed;
ALTER TABLE posts DROP COLUMN is_removed;
