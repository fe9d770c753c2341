-- Up Migration

-- An attachment of type 'report' keeps a reported photo until the reports on its target_id are decided.
INSERT INTO media_attachments (target_type, target_id, media_key, position)
SELECT DISTINCT 'report', reports.target_id, media.key, 0
FROM reports, jsonb_array_elements_text(snapshot -> 'photo_keys') AS photo_key
JOIN media ON media.key = photo_key;

-- Down Migration

-- The hourly job deletes the photos that only a report kept.
UPDATE media SET expires_at = now()
WHERE key IN (SELECT media_key FROM media_attachments GROUP BY media_key HAVING every(target_type = 'report'));
DELETE FROM media_attachments WHERE target_type = 'report';
