import type { Selectable } from 'kysely';
import type { Users } from '../../database/schema.js';
import { getThumbnailUrl } from '../media/mapper.js';
import { getRegion } from '../regions/catalog.js';
import type { User, UserSummary } from './schemas.js';

type UserRow = Selectable<Users>;

export function mapUserSummary(row: Pick<UserRow, 'id' | 'displayName' | 'avatarKey'>): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    avatarUrl: row.avatarKey && getThumbnailUrl(row.avatarKey),
  };
}

export function mapUser(row: UserRow): User {
  return {
    ...mapUserSummary(row),
    email: row.email,
    bio: row.bio,
    language: row.language,
    tasteTags: row.tasteTags,
    homeRegionId: row.homeRegionId,
    homeRegion: row.homeRegionId ? getRegion(row.homeRegionId) : null,
    lastLat: row.lastLat,
    lastLng: row.lastLng,
    requiresFollowerApproval: row.requiresFollowerApproval,
    adultConfirmed: row.adultConfirmedAt !== null,
    role: row.role,
    isOnboarded: row.isOnboarded,
    createdAt: row.createdAt.toISOString(),
  };
}
