import { createFieldProblem, Problem } from '../../http/problem.js';

export function createPastStartProblem(): Problem {
  return createFieldProblem('startsAt', 'startsAt is in the past.', {
    en: 'That time has passed. Choose a later one.',
    ko: '이미 지난 시간이에요. 이후 시간을 선택해 주세요.',
    ja: 'この日時は過ぎています。先の日時を選んでください。',
  });
}

export function createLateStartProblem(): Problem {
  return createFieldProblem('startsAt', 'startsAt is more than 365 days ahead.', {
    en: 'Choose a time within the next year.',
    ko: '지금부터 1년 이내의 시간을 선택해 주세요.',
    ja: '今から1年以内の日時を選んでください。',
  });
}

const CLOSED_MESSAGES = {
  cancelled: {
    en: 'This outing was cancelled.',
    ko: '취소된 나들이예요.',
    ja: 'このお出かけは中止になりました。',
  },
  done: { en: 'This outing has ended.', ko: '이미 끝난 나들이예요.', ja: 'このお出かけは終了しました。' },
};

export function createClosedOutingProblem(status: keyof typeof CLOSED_MESSAGES): Problem {
  return new Problem({
    status: 409,
    code: `outing_${status}`,
    detail: `The outing is ${status}.`,
    message: CLOSED_MESSAGES[status],
  });
}
