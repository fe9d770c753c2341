-- Up Migration

-- A key starts with the hash of its subject. Byte order lets the primary key find that prefix.
ALTER TABLE rate_limits ALTER COLUMN key TYPE text COLLATE "C";

-- Down Migration

ALTER TABLE rate_limits ALTER COLUMN key TYPE text COLLATE "default";
