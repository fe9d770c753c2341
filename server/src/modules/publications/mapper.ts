import { mapUserSummary } from '../users/mapper.js';
import type { Publication } from './schemas.js';

interface PublicationRow extends Pick<Publication, 'id' | 'authorId' | 'isLiked' | 'hidden' | 'isRemoved'> {
  visibleLikeCount: number;
  visibleCommentCount: number;
  author: Parameters<typeof mapUserSummary>[0];
  createdAt: Date;
  updatedAt: Date;
}

export function mapPublication(row: PublicationRow): Publication {
  return {
    id: row.id,
    authorId: row.authorId,
    author: mapUserSummary(row.author),
    likeCount: row.visibleLikeCount,
    commentCount: row.visibleCommentCount,
    isLiked: row.isLiked,
    hidden: row.hidden,
    isRemoved: row.isRemoved,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
