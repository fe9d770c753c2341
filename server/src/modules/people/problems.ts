import { createFieldProblem, type Problem } from '../../http/problem.js';

export function createSelfTargetProblem(): Problem {
  return createFieldProblem('userId', "userId must not be the caller's own id.", {
    en: 'Choose someone other than yourself.',
    ko: '나 자신은 선택할 수 없어요.',
    ja: '自分自身は選べません。',
  });
}
