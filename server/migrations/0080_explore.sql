-- Up Migration

CREATE TABLE galleries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An empty Korean or Japanese text falls back to English.
  titles jsonb NOT NULL,
  descriptions jsonb NOT NULL,
  position integer NOT NULL,
  -- Null for a draft.
  published_at timestamptz(3)
);

CREATE TABLE gallery_posts (
  gallery_id uuid NOT NULL REFERENCES galleries (id) ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts (id) ON DELETE CASCADE,
  position integer NOT NULL,
  PRIMARY KEY (gallery_id, post_id)
);

CREATE INDEX gallery_posts_post_index ON gallery_posts (post_id);

-- Making the post public again does not return it to a gallery.
CREATE FUNCTION remove_post_from_galleries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM gallery_posts WHERE post_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER remove_from_galleries AFTER UPDATE OF visibility ON posts
  FOR EACH ROW WHEN (NEW.visibility <> 'public') EXECUTE FUNCTION remove_post_from_galleries();

CREATE TABLE festivals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  names jsonb NOT NULL,
  description jsonb NOT NULL,
  -- Selects the illustration.
  category_id text NOT NULL REFERENCES categories (id),
  address text NOT NULL,
  region_id text NOT NULL REFERENCES regions (id),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date)
);

CREATE INDEX festivals_start_index ON festivals (start_date, id);
CREATE INDEX festivals_end_index ON festivals (end_date);
CREATE INDEX festivals_region_index ON festivals (region_id, end_date);
CREATE INDEX festivals_category_index ON festivals (category_id);

-- Down Migration

DROP FUNCTION remove_post_from_galleries CASCADE;
DROP TABLE festivals, gallery_posts, galleries;
