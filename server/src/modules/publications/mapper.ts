import { mapUserSummary } from '../users/mapper.js';
import type { Publication } from './schemas.js';

type PublicationRow = Omit<Publication, 'author' | 'createdAt' | 'updatedAt'> & {
  author: Parameters<typeof mapUserSummary>[0];
  createdAt: Date;
  updatedAt: Date;
};

export function mapPublication(row: PublicationRow): Publication {
  return {
    id: row.id,
    authorId: row.authorId,
    author: mapUserSummary(row.author),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    hidden: row.hidden,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
