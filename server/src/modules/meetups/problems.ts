import { createFieldProblem, Problem } from '../../http/problem.js';
import type { LabelMap } from '../../language.js';
import type { JoinRestriction, MemberState } from './schemas.js';

interface RestrictionText {
  detail: string;
  message: LabelMap;
  /** Replaces `message` when the host accepts. It reveals neither a block nor the requester's other plans. */
  hostMessage?: LabelMap;
}

const REQUESTER_UNAVAILABLE: LabelMap = {
  en: "This person can't join this meetup any more.",
  ko: '이 분은 지금 이 모임에 참여할 수 없어요.',
  ja: 'この方は現在この食事会に参加できません。',
};

const RESTRICTIONS: Record<JoinRestriction, RestrictionText> = {
  cancelled: {
    detail: 'The meetup is cancelled.',
    message: {
      en: 'This meetup was cancelled.',
      ko: '취소된 모임이에요.',
      ja: 'この食事会は中止になりました。',
    },
  },
  done: {
    detail: 'The meetup is done.',
    message: { en: 'This meetup has ended.', ko: '이미 끝난 모임이에요.', ja: 'この食事会は終了しました。' },
  },
  under_review: {
    detail: 'The meetup is hidden pending review.',
    message: {
      en: 'Nobody can join while this meetup is under review.',
      ko: '검토 중인 모임에는 참여할 수 없어요.',
      ja: '確認中の食事会には参加できません。',
    },
  },
  declined: {
    detail: 'The host has declined or removed the user.',
    message: {
      en: "The host couldn't offer you a seat this time.",
      ko: '이번 모임에는 함께하지 못하게 됐어요.',
      ja: '今回は参加が見送られました。',
    },
  },
  blocked: {
    detail: 'The user cannot attend with the current attendees.',
    message: {
      en: "You can't join this meetup.",
      ko: '참여할 수 없는 모임이에요.',
      ja: 'この食事会には参加できません。',
    },
    hostMessage: REQUESTER_UNAVAILABLE,
  },
  full: {
    detail: 'The meetup has no seat left.',
    message: { en: 'This meetup is full.', ko: '자리가 모두 찼어요.', ja: 'この食事会は満席です。' },
  },
  clash: {
    detail: 'The user attends another meetup that starts within 3 hours of this one.',
    message: {
      en: 'You have another meetup within 3 hours of this time.',
      ko: '앞뒤 3시간 안에 참여하는 다른 모임이 있어요.',
      ja: '前後3時間以内に別の食事会があります。',
    },
    hostMessage: REQUESTER_UNAVAILABLE,
  },
};

export function createRestrictionProblem(restriction: JoinRestriction): Problem {
  const { detail, message } = RESTRICTIONS[restriction];
  const status = restriction === 'blocked' ? 403 : 409;
  return new Problem({ status, code: `meetup_${restriction}`, detail, message });
}

export function createAcceptProblem(restriction: JoinRestriction): Problem {
  const { hostMessage } = RESTRICTIONS[restriction];
  if (!hostMessage) return createRestrictionProblem(restriction);
  const detail = 'The requester cannot attend the meetup.';
  return new Problem({ status: 409, code: 'requester_unavailable', detail, message: hostMessage });
}

export function createTransitionProblem(from: MemberState, to: MemberState): Problem {
  return new Problem({
    status: 409,
    code: 'member_state_conflict',
    detail: `A member in the state ${from} cannot change to ${to}.`,
    message: {
      en: 'This request is no longer open.',
      ko: '이미 취소되었거나 처리된 신청이에요.',
      ja: 'このリクエストは取り消されたか、対応済みです。',
    },
  });
}

export function createEarlyStartProblem(): Problem {
  return createFieldProblem('startsAt', 'startsAt is less than 1 hour ahead.', {
    en: 'Choose a time at least 1 hour from now.',
    ko: '지금부터 1시간 이후의 시간을 선택해 주세요.',
    ja: '今から1時間以上先の時刻を選んでください。',
  });
}

export function createLateStartProblem(): Problem {
  return createFieldProblem('startsAt', 'startsAt is more than 30 days ahead.', {
    en: 'Choose a time within the next 30 days.',
    ko: '30일 이내의 시간을 선택해 주세요.',
    ja: '30日以内の日時を選んでください。',
  });
}
