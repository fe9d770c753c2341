-- Up Migration

-- With the rating, a place's post count and average come from one index, without reading its posts.
ALTER TABLE visits ADD COLUMN rating integer;
UPDATE visits SET rating = posts.rating FROM posts WHERE posts.id = visits.post_id;
ALTER TABLE visits ALTER COLUMN rating SET NOT NULL;

CREATE INDEX visits_public_index ON visits (place_id) INCLUDE (author_id, rating)
  WHERE visibility = 'public' AND NOT hidden;

CREATE OR REPLACE FUNCTION insert_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO visits
  SELECT posts.id, places.id, posts.author_id, places.lat, places.lng, places.region_id, posts.visibility, posts.hidden,
    posts.rating
  FROM posts, places WHERE posts.id = NEW.post_id AND places.id = NEW.place_id;
  RETURN NULL;
END $$;

CREATE FUNCTION copy_visit_rating() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE visits SET rating = NEW.rating WHERE post_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_visit_rating AFTER UPDATE OF rating ON posts
  FOR EACH ROW WHEN (OLD.rating <> NEW.rating) EXECUTE FUNCTION copy_visit_rating();

-- Down Migration

DROP FUNCTION copy_visit_rating CASCADE;

CREATE OR REPLACE FUNCTION insert_visit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO visits
  SELECT posts.id, places.id, posts.author_id, places.lat, places.lng, places.region_id, posts.visibility, posts.hidden
  FROM posts, places WHERE posts.id = NEW.post_id AND places.id = NEW.place_id;
  RETURN NULL;
END $$;

ALTER TABLE visits DROP COLUMN rating;
