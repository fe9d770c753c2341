-- Up Migration

-- One row: what ANALYZE last found in the search index. Unlike pg_stats, it has a version for servers that
-- cache it, and is part of a dump.
CREATE TABLE search_statistics (
  version uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  document_count integer NOT NULL,
  tokens text[] NOT NULL,
  -- For each of tokens, the fraction of documents that have it.
  frequencies real[] NOT NULL
);

CREATE FUNCTION copy_search_statistics() RETURNS void
LANGUAGE sql AS $$
  DELETE FROM search_statistics;
  INSERT INTO search_statistics (document_count, tokens, frequencies)
  SELECT reltuples, most_common_elems::text::text[], most_common_elem_freqs
  FROM pg_stats, pg_class
  WHERE schemaname = current_schema AND tablename = 'place_search_documents' AND attname = 'tokens'
    AND most_common_elems IS NOT NULL AND pg_class.oid = 'place_search_documents'::regclass;
$$;

SELECT copy_search_statistics();

-- Down Migration

DROP FUNCTION copy_search_statistics;
DROP TABLE search_statistics;
