import type { Language } from '../../language.js';
import type { MailMessage } from '../../mail/mailer.js';
import { CODE_LIFETIME_MINUTES } from './email-codes.js';

/** The code is in the subject too, where notifications show it and keyboards offer to fill it in. */
export function createSignInMail(to: string, code: string, language: Language): MailMessage {
  const content = {
    en: {
      subject: `${code} is your Platepin code`,
      text: `Your Platepin sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\nIf you didn't ask for it, you can ignore this email.\n`,
    },
    ko: {
      subject: `Platepin 인증 코드: ${code}`,
      text: `Platepin 로그인 인증 코드는 ${code} 입니다.\n\n${CODE_LIFETIME_MINUTES}분 동안 한 번만 사용할 수 있어요. 다른 사람에게 알려 주지 마세요.\n요청한 적이 없다면 이 메일은 무시해도 괜찮아요.\n`,
    },
    ja: {
      subject: `Platepin の認証コード: ${code}`,
      text: `Platepin のログイン用認証コードは ${code} です。\n\n${CODE_LIFETIME_MINUTES}分以内に1回だけ使えます。誰にも教えないでください。\n心当たりがない場合は、このメールを無視してください。\n`,
    },
  };
  return { to, ...content[language] };
}
