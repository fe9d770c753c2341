-- Up Migration

-- When the member first declared to be 18 or over, which the app asks before a first meetup.
ALTER TABLE users ADD COLUMN adult_confirmed_at timestamptz(3);

-- Down Migration

ALTER TABLE users DROP COLUMN adult_confirmed_at;
