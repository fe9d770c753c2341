import { createForbiddenProblem, Problem } from './problem.js';
import type { Route, Viewer } from './route.js';

/** Throws a 401 or 403 unless `viewer` may call `route`. */
export function assertAccess(route: Route, viewer: Viewer | null): void {
  if (route.access === 'visitor') return;
  if (!viewer) {
    throw new Problem({
      status: 401,
      code: 'unauthenticated',
      detail: 'The Authorization header holds no valid bearer token.',
      message: { en: 'Sign in to continue.', ko: '로그인이 필요해요.', ja: 'ログインしてください。' },
    });
  }
  if (route.access === 'curator' && viewer.role !== 'curator') {
    throw createForbiddenProblem(`${route.operationId} requires the curator role.`);
  }
  if (route.method !== 'get' && !route.isAllowedBeforeOnboarding && !viewer.isOnboarded) {
    throw new Problem({
      status: 403,
      code: 'onboarding_required',
      detail: `${route.operationId} requires completed onboarding.`,
      message: {
        en: 'Finish setting up your profile first.',
        ko: '먼저 프로필 설정을 마쳐 주세요.',
        ja: '先にプロフィールの設定を完了してください。',
      },
    });
  }
}
