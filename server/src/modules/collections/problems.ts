import { createFieldProblem, Problem } from '../../http/problem.js';

export function createCollectionLimitProblem(maxCount: number): Problem {
  return new Problem({
    status: 409,
    code: 'collection_limit',
    detail: `A user can have at most ${maxCount} collections.`,
    message: {
      en: `You can have up to ${maxCount} collections. Delete one to make another.`,
      ko: `컬렉션은 ${maxCount}개까지 만들 수 있어요. 하나를 삭제한 뒤 만들어 주세요.`,
      ja: `コレクションは${maxCount}件まで作成できます。どれかを削除してから作成してください。`,
    },
  });
}

export function createCollectionFullProblem(maxCount: number): Problem {
  return new Problem({
    status: 409,
    code: 'collection_full',
    detail: `A collection can have at most ${maxCount} posts.`,
    message: {
      en: `A collection holds up to ${maxCount} posts.`,
      ko: `컬렉션에는 기록을 ${maxCount}개까지 담을 수 있어요.`,
      ja: `コレクションに追加できる投稿は${maxCount}件までです。`,
    },
  });
}

export function createUnknownPostProblem(): Problem {
  return createFieldProblem('postIds', 'A post in postIds does not exist or is not visible to the caller.', {
    en: 'One of the posts is no longer available. Remove it and try again.',
    ko: '더 이상 볼 수 없는 기록이 있어요. 뺀 뒤 다시 시도해 주세요.',
    ja: '表示できなくなった投稿があります。外してもう一度お試しください。',
  });
}
