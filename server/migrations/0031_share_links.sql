-- Up Migration

CREATE TABLE share_links (
  token text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  -- Null for a link to the owner's map.
  route_id uuid REFERENCES routes (id) ON DELETE CASCADE,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL
);

-- A target has one active link, so that one revocation closes it to everyone.
CREATE UNIQUE INDEX share_links_active_index ON share_links (owner_id, route_id) NULLS NOT DISTINCT WHERE active;
CREATE INDEX share_links_owner_index ON share_links (owner_id, created_at, token);
CREATE INDEX share_links_route_index ON share_links (route_id);

-- Down Migration

DROP TABLE share_links;
