-- Up Migration

-- Finds the names that start with a search text, however many others contain it.
CREATE INDEX users_search_name_prefix_index ON users ((search_name COLLATE "C"));

-- Down Migration

DROP INDEX users_search_name_prefix_index;
