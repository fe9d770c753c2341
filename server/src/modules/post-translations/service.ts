import { createHash } from 'node:crypto';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundProblem } from '../../http/problem.js';
import type { Language } from '../../language.js';
import { consumeRateLimit } from '../rate-limits/service.js';
import { isPostVisible } from '../visibility/conditions.js';
import { createTranslationDisabledProblem, createTranslationFailedProblem } from './problems.js';

/** Counts requests to the model only. A cached translation is free. */
const TRANSLATION_LIMIT = { name: 'post_translation', maxRequests: 60, windowMs: HOUR_MS };

interface CachedTranslation {
  postId: string;
  language: Language;
  bodyHash: string;
  body: string;
}

function findVisiblePost(database: Database, viewerId: string, postId: string, language: Language) {
  return database
    .selectFrom('posts')
    .leftJoin('postTranslations as cached', (join) =>
      join.onRef('cached.postId', '=', 'posts.id').on('cached.language', '=', language),
    )
    .select(['posts.body', 'cached.bodyHash as cachedBodyHash', 'cached.body as cachedBody'])
    .where('posts.id', '=', postId)
    .where(isPostVisible(viewerId))
    .executeTakeFirst();
}

/** Stores nothing when the post was deleted while the model worked. */
function saveTranslation(database: Database, { postId, language, bodyHash, body }: CachedTranslation) {
  return database
    .insertInto('postTranslations')
    .columns(['postId', 'language', 'bodyHash', 'body'])
    .expression((builder) =>
      builder
        .selectFrom('posts')
        .select(({ val }) => [
          'id',
          val(language).as('language'),
          val(bodyHash).as('bodyHash'),
          val(body).as('body'),
        ])
        .where('id', '=', postId)
        .forKeyShare(),
    )
    .onConflict((conflict) => conflict.columns(['postId', 'language']).doUpdateSet({ bodyHash, body }))
    .execute();
}

export async function translatePostBody(
  dependencies: Dependencies,
  viewerId: string,
  postId: string,
  language: Language,
): Promise<string> {
  const { database, translator } = dependencies;
  const post = await findVisiblePost(database, viewerId, postId, language);
  if (!post) throw createNotFoundProblem('post');
  if (!translator.translateText) throw createTranslationDisabledProblem();
  if (post.body === '') return '';
  const bodyHash = createHash('sha256').update(post.body).digest('hex');
  if (post.cachedBody !== null && post.cachedBodyHash === bodyHash) return post.cachedBody;

  await consumeRateLimit(dependencies, TRANSLATION_LIMIT, viewerId);
  const body = await translator.translateText(post.body, language);
  if (body === null) throw createTranslationFailedProblem();
  await saveTranslation(database, { postId, language, bodyHash, body });
  return body;
}
