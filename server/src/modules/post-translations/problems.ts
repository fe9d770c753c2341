import { Problem } from '../../http/problem.js';

export function createTranslationDisabledProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'translation_disabled',
    detail: 'Text translation requires LLM_BASE_URL. See textTranslation in GET /capabilities.',
    message: {
      en: "Translation isn't available.",
      ko: '번역 기능을 사용할 수 없어요.',
      ja: '翻訳機能は利用できません。',
    },
  });
}

export function createTranslationFailedProblem(): Problem {
  return new Problem({
    status: 503,
    code: 'translation_failed',
    detail: 'The endpoint at LLM_BASE_URL timed out, refused the request or returned an invalid reply.',
    message: {
      en: "Couldn't translate this post. Try again in a moment.",
      ko: '번역하지 못했어요. 잠시 후 다시 시도해 주세요.',
      ja: '翻訳できませんでした。しばらくしてからもう一度お試しください。',
    },
  });
}
