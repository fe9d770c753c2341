-- Up Migration

-- Search plans its queries from the most common tokens (modules/search/statistics.ts). This target makes
-- ANALYZE list 10,000 of them; the default of 1,000 omits tokens that thousands of places have.
ALTER TABLE place_search_documents ALTER COLUMN tokens SET STATISTICS 1000;
ANALYZE place_search_documents;

-- Down Migration

ALTER TABLE place_search_documents ALTER COLUMN tokens SET STATISTICS -1;
