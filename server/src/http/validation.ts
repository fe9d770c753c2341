import type { z } from 'zod';
import { type LabelMap, labelMapSchema } from '../language.js';
import { Problem } from './problem.js';

const REQUIRED: LabelMap = { en: 'This is required.', ko: '필수 항목이에요.', ja: '必須項目です。' };
const INVALID: LabelMap = {
  en: "This isn't valid.",
  ko: '올바르지 않은 값이에요.',
  ja: '正しくない値です。',
};
const INVALID_EMAIL: LabelMap = {
  en: 'Enter a valid email address.',
  ko: '올바른 이메일 주소를 입력해 주세요.',
  ja: '正しいメールアドレスを入力してください。',
};
const INVALID_REQUEST: LabelMap = {
  en: 'Check what you entered and try again.',
  ko: '입력한 내용을 확인하고 다시 시도해 주세요.',
  ja: '入力内容を確認して、もう一度お試しください。',
};

/** The options of a `.refine()` call whose failure has its own message for the user. */
export function describeRule(detail: string, message: LabelMap) {
  return { error: detail, params: { message } };
}

function describeMinimum(origin: string, n: number | bigint): LabelMap {
  if (origin === 'array') {
    return {
      en: `Choose at least ${n}.`,
      ko: `${n}개 이상 선택해 주세요.`,
      ja: `${n}件以上選んでください。`,
    };
  }
  if (origin !== 'string') {
    return { en: `Enter ${n} or more.`, ko: `${n} 이상이어야 해요.`, ja: `${n}以上にしてください。` };
  }
  if (n === 1) return REQUIRED;
  return {
    en: `Use at least ${n} characters.`,
    ko: `${n}자 이상 입력해 주세요.`,
    ja: `${n}文字以上で入力してください。`,
  };
}

function describeMaximum(origin: string, n: number | bigint): LabelMap {
  if (origin === 'array') {
    return { en: `Choose up to ${n}.`, ko: `${n}개까지 선택할 수 있어요.`, ja: `${n}件まで選べます。` };
  }
  if (origin !== 'string') {
    return { en: `Enter ${n} or less.`, ko: `${n} 이하여야 해요.`, ja: `${n}以下にしてください。` };
  }
  return {
    en: `Use up to ${n} characters.`,
    ko: `${n}자까지 입력할 수 있어요.`,
    ja: `${n}文字以内で入力してください。`,
  };
}

function getIssueMessage(issue: z.core.$ZodIssue): LabelMap {
  switch (issue.code) {
    case 'too_small':
      return describeMinimum(issue.origin, issue.minimum);
    case 'too_big':
      return describeMaximum(issue.origin, issue.maximum);
    case 'invalid_type':
      return issue.input === undefined ? REQUIRED : INVALID;
    case 'invalid_format':
      return issue.format === 'email' ? INVALID_EMAIL : INVALID;
    case 'custom':
      return labelMapSchema.safeParse(issue.params?.message).data ?? INVALID;
    default:
      return INVALID;
  }
}

const MAX_REPORTED_ISSUES = 20;

/** Returns `input` as parsed by `schema`, or throws a 422 with a message per invalid field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;

  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const getField = (issue: z.core.$ZodIssue) => issue.path.join('.') || 'request';
  throw new Problem({
    status: 422,
    code: 'invalid_request',
    detail: issues.map((issue) => `${getField(issue)}: ${issue.message}`).join('; '),
    message: INVALID_REQUEST,
    // Reversed, so that the first issue of a field is the one that remains.
    errors: Object.fromEntries(issues.toReversed().map((issue) => [getField(issue), getIssueMessage(issue)])),
  });
}
