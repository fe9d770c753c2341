import { createFieldProblem, Problem } from '../../http/problem.js';

export function createFutureVisitProblem(latestDate: string): Problem {
  return createFieldProblem('visitDate', `visitDate is after ${latestDate}.`, {
    en: "The visit date can't be in the future.",
    ko: '방문일은 미래 날짜로 정할 수 없어요.',
    ja: '訪問日に未来の日付は指定できません。',
  });
}

export function createUnknownPlaceProblem(placeId: string): Problem {
  return createFieldProblem(
    'places',
    `The place ${placeId} does not exist or is not visible to the caller.`,
    {
      en: 'One of the places is no longer available. Remove it and try again.',
      ko: '더 이상 사용할 수 없는 장소가 있어요. 삭제한 뒤 다시 시도해 주세요.',
      ja: '利用できなくなったお店があります。削除してもう一度お試しください。',
    },
  );
}

export function createIdConflictProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'id_conflict',
    detail: "The id belongs to another user's post.",
    message: {
      en: "This post couldn't be saved. Create it again.",
      ko: '게시물을 저장하지 못했어요. 새로 작성해 주세요.',
      ja: '投稿を保存できませんでした。もう一度作成してください。',
    },
  });
}

export function createPostDeletedProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'post_deleted',
    detail: 'A post with this id was created and has since been deleted.',
    message: { en: 'This post was deleted.', ko: '삭제된 게시물이에요.', ja: 'この投稿は削除されました。' },
  });
}
