import { Problem } from '../../http/problem.js';

export function createCrewFullProblem(maxMemberCount: number): Problem {
  return new Problem({
    status: 409,
    code: 'crew_full',
    detail: `The crew has reached its limit of ${maxMemberCount} members.`,
    message: {
      en: `This crew is full. A crew can have ${maxMemberCount} members.`,
      ko: `정원이 모두 찼어요. 크루 정원은 ${maxMemberCount}명이에요.`,
      ja: `このクルーは満員です。定員は${maxMemberCount}人です。`,
    },
  });
}

export function createClosedRequestProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'member_state_conflict',
    detail: 'The user has no pending request to join the crew.',
    message: {
      en: 'This request is no longer open.',
      ko: '이미 취소되었거나 처리된 신청이에요.',
      ja: 'このリクエストは取り消されたか、対応済みです。',
    },
  });
}
