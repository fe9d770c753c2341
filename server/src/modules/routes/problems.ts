import { createFieldProblem, type Problem } from '../../http/problem.js';
import { MIN_STOP_COUNT, type StopInput } from './schemas.js';

export function createUnknownStopProblem({ postId, placeId }: StopInput): Problem {
  return createFieldProblem('stops', `The caller has no post ${postId} with the place ${placeId}.`, {
    en: 'One of the stops is no longer in your posts. Remove it and try again.',
    ko: '내 기록에 없는 장소가 있어요. 삭제한 뒤 다시 시도해 주세요.',
    ja: '自分の投稿にないお店があります。削除してもう一度お試しください。',
  });
}

export function createIncompleteRouteProblem(): Problem {
  return createFieldProblem(
    'visibility',
    `A route with fewer than ${MIN_STOP_COUNT} stops must be private.`,
    {
      en: `A route needs ${MIN_STOP_COUNT} stops before others can see it.`,
      ko: `장소가 ${MIN_STOP_COUNT}곳 이상이어야 코스를 공개할 수 있어요.`,
      ja: `コースを公開するには、お店が${MIN_STOP_COUNT}軒以上必要です。`,
    },
  );
}
