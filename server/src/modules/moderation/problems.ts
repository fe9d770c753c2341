import { createFieldProblem, Problem } from '../../http/problem.js';

export function createProfileHidingProblem(): Problem {
  return createFieldProblem('decision', 'A target of type user cannot be hidden.', {
    en: "A profile can't be hidden. Suspend the member instead.",
    ko: '프로필은 숨길 수 없어요. 대신 이용을 정지해 주세요.',
    ja: 'プロフィールは非表示にできません。利用停止にしてください。',
  });
}

export function createCuratorSuspensionProblem(): Problem {
  return new Problem({
    status: 409,
    code: 'member_is_curator',
    detail: 'An account with the curator role cannot be suspended.',
    message: {
      en: "A curator can't be suspended.",
      ko: '큐레이터는 이용을 정지할 수 없어요.',
      ja: 'キュレーターは利用停止にできません。',
    },
  });
}
