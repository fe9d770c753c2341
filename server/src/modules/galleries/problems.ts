import { createFieldProblem, Problem } from '../../http/problem.js';
import { MAX_GALLERY_COUNT } from './schemas.js';

export function createPostNotPublicProblem(postIds: string[]): Problem {
  return createFieldProblem('postIds', `Posts are missing or not public: ${postIds.join(', ')}`, {
    en: 'One of these posts is no longer public. Remove it and save again.',
    ko: '더 이상 공개되지 않은 기록이 있어요. 빼고 다시 저장해 주세요.',
    ja: '公開されていない投稿が含まれています。外してから保存してください。',
  });
}

export function createEmptyGalleryProblem(): Problem {
  return createFieldProblem('postIds', 'Publishing requires at least one public post.', {
    en: 'Add at least one post before you publish.',
    ko: '공개하려면 기록을 하나 이상 추가해 주세요.',
    ja: '公開するには投稿を1件以上追加してください。',
  });
}

export function createGalleryLimitProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'gallery_limit',
    detail: `The gallery count has reached its limit of ${MAX_GALLERY_COUNT}.`,
    message: {
      en: `There can be ${MAX_GALLERY_COUNT} galleries. Delete an old one first.`,
      ko: `갤러리는 ${MAX_GALLERY_COUNT}개까지 만들 수 있어요. 오래된 갤러리를 먼저 삭제해 주세요.`,
      ja: `ギャラリーは${MAX_GALLERY_COUNT}件までです。先に古いものを削除してください。`,
    },
  });
}
