import { mapPhoto } from '../media/mapper.js';
import type { Place } from '../places/schemas.js';
import { mapUserSummary } from '../users/mapper.js';
import type { PostRow } from './repository.js';
import type { Post } from './schemas.js';

export function mapPost(row: PostRow, placesById: Map<string, Place>): Post {
  return {
    id: row.id,
    authorId: row.authorId,
    author: mapUserSummary(row.author),
    placeIds: row.placeIds,
    places: row.placeIds.flatMap((id) => placesById.get(id) ?? []),
    dishes: row.dishes,
    rating: row.rating,
    body: row.body,
    photoKeys: row.photos.map(({ key }) => key),
    photos: row.photos.map(mapPhoto),
    tagIds: row.tagIds,
    visitDate: row.visitDate,
    visibility: row.visibility,
    likeCount: row.visibleLikeCount,
    commentCount: row.visibleCommentCount,
    isLiked: row.isLiked,
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
