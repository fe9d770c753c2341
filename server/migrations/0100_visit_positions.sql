-- Up Migration

-- With the position, the overview of a shared map reads this index alone.
DROP INDEX visits_place_index;
CREATE INDEX visits_place_index ON visits (author_id, place_id)
  INCLUDE (post_id, region_id, lat, lng, visibility, hidden);

-- Down Migration

DROP INDEX visits_place_index;
CREATE INDEX visits_place_index ON visits (author_id, place_id) INCLUDE (post_id, region_id, visibility, hidden);
