import { Problem } from '../../http/problem.js';
import type { LabelMap } from '../../language.js';

export const LINK_UNAVAILABLE_MESSAGE: LabelMap = {
  en: 'This link is no longer available',
  ko: '더 이상 사용할 수 없는 링크예요',
  ja: 'このリンクは利用できなくなりました',
};

/** 404 for an unknown token; 410 for a revoked one, or one whose route is not public. */
export function createLinkUnavailableProblem(status: 404 | 410): Problem {
  return new Problem({
    status,
    code: 'link_unavailable',
    detail: 'The token is unknown or revoked, or its target is not visible to the caller.',
    message: LINK_UNAVAILABLE_MESSAGE,
  });
}

export function createRouteNotPublicProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'route_not_public',
    detail: 'targetId is a route that is not public or is under review.',
    message: {
      en: 'Only a public route can be shared.',
      ko: '전체 공개 코스만 공유할 수 있어요.',
      ja: '共有できるのは公開中のコースだけです。',
    },
  });
}
