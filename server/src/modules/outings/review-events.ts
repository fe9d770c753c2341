import type { Database } from '../../database/connection.js';
import { publishSubjectChange } from '../chat/subject.js';

/** Tells each crew that has an outing which the saved post reviews. `listReviews` defines the link. */
export async function publishReviewChange(transaction: Database, postId: string): Promise<void> {
  const crews = await transaction
    .selectFrom('posts')
    .innerJoin('visits', 'visits.postId', 'posts.id')
    .innerJoin('outings', 'outings.placeId', 'visits.placeId')
    .innerJoin('crews', 'crews.id', 'outings.crewId')
    .innerJoin('crewMembers', 'crewMembers.crewId', 'crews.id')
    .select(['crews.id', 'crews.chatId'])
    .where('posts.id', '=', postId)
    .where('posts.visibility', '<>', 'private')
    .whereRef('outings.localDate', '=', 'posts.visitDate')
    .whereRef('crewMembers.userId', '=', 'posts.authorId')
    .where('crewMembers.state', '=', 'active')
    .execute();
  for (const crew of crews) await publishSubjectChange(transaction, 'crew', crew);
}
