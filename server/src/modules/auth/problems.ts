import type { Config } from '../../config.js';
import { Problem } from '../../http/problem.js';
import type { LabelMap } from '../../language.js';

// 422 rather than 401, which tells the app that its session has ended.
function createCodeProblem(code: string, detail: string, message: LabelMap): Problem {
  return new Problem({ status: 422, code, detail, message, errors: { code: message } });
}

export function createIncorrectCodeProblem(): Problem {
  return createCodeProblem('code_incorrect', 'The code does not match.', {
    en: "That code isn't right. Check the email and try again.",
    ko: '코드가 맞지 않아요. 메일을 확인하고 다시 입력해 주세요.',
    ja: 'コードが違います。メールを確認して、もう一度入力してください。',
  });
}

export function createExpiredCodeProblem(): Problem {
  return createCodeProblem('code_expired', 'The code has expired, was used, or has no attempts left.', {
    en: 'This code no longer works. Request a new one.',
    ko: '더 이상 사용할 수 없는 코드예요. 새 코드를 받아 주세요.',
    ja: 'このコードは使えません。新しいコードをリクエストしてください。',
  });
}

export function createSuspendedProblem({ PUBLIC_URL }: Config): Problem {
  const deletionUrl = new URL('/account-deletion', PUBLIC_URL).href;
  return new Problem({
    status: 403,
    code: 'account_suspended',
    detail: 'A curator has suspended the account.',
    message: {
      en: `This account is suspended for breaking the terms. To appeal, contact support. You can still delete the account at ${deletionUrl}`,
      ko: `약관 위반으로 이용이 정지된 계정이에요. 이의가 있으면 고객 지원에 문의해 주세요. 계정 삭제는 여기에서 할 수 있어요: ${deletionUrl}`,
      ja: `規約違反のため、このアカウントは利用停止中です。異議がある場合はサポートにご連絡ください。アカウントの削除はこちらから行えます: ${deletionUrl}`,
    },
  });
}

export function createMailUnavailableProblem(cause: unknown): Problem {
  return new Problem({
    status: 503,
    code: 'mail_unavailable',
    detail: 'The SMTP server did not accept the message.',
    message: {
      en: "We couldn't send the email. Check the address, or try again in a moment.",
      ko: '메일을 보내지 못했어요. 주소를 확인하거나 잠시 후 다시 시도해 주세요.',
      ja: 'メールを送信できませんでした。アドレスを確認するか、しばらくしてからお試しください。',
    },
    cause,
  });
}
