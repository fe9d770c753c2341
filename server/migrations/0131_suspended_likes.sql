-- Up Migration

-- like_count excludes the likes of suspended members.
CREATE TEMPORARY VIEW suspended_likes AS
SELECT target_type, target_id, count(*) FROM likes JOIN users ON users.id = user_id
WHERE suspended_at IS NOT NULL GROUP BY target_type, target_id;

UPDATE posts SET like_count = like_count - suspended_likes.count
FROM suspended_likes WHERE target_type = 'post' AND target_id = posts.id;
UPDATE snaps SET like_count = like_count - suspended_likes.count
FROM suspended_likes WHERE target_type = 'snap' AND target_id = snaps.id;
UPDATE stories SET like_count = like_count - suspended_likes.count
FROM suspended_likes WHERE target_type = 'story' AND target_id = stories.id;

DROP VIEW suspended_likes;

-- Down Migration

CREATE TEMPORARY VIEW suspended_likes AS
SELECT target_type, target_id, count(*) FROM likes JOIN users ON users.id = user_id
WHERE suspended_at IS NOT NULL GROUP BY target_type, target_id;

UPDATE posts SET like_count = like_count + suspended_likes.count
FROM suspended_likes WHERE target_type = 'post' AND target_id = posts.id;
UPDATE snaps SET like_count = like_count + suspended_likes.count
FROM suspended_likes WHERE target_type = 'snap' AND target_id = snaps.id;
UPDATE stories SET like_count = like_count + suspended_likes.count
FROM suspended_likes WHERE target_type = 'story' AND target_id = stories.id;

DROP VIEW suspended_likes;
