import type { Language } from '../../language.js';
import type { MailMessage } from '../../mail/mailer.js';
import { CODE_LIFETIME_MINUTES } from '../auth/email-codes.js';

const en = {
  title: 'Delete your account',
  introduction:
    'Deletion is immediate and cannot be undone. To keep a copy, first choose Download my data in the app’s Settings.',
  consequences: [
    'Your profile, posts, photos, saved places, routes, collections, snaps, stories, likes, follows and messages are deleted. Share links stop working.',
    'Meetups you host are cancelled, and a crew you own passes to its longest-standing member.',
    'Your comments, reports you made, crew outings you planned and places you added that others use stay, without your name.',
  ],
  email: 'Email address of your account',
  requestCode: 'Email me a code',
  codeTitle: 'Check your email',
  codeSent: (email: string) => `Enter the code that we sent to ${email}. This deletes the account for good.`,
  code: '6-digit code',
  confirm: 'Delete my account',
  restart: 'Request a new code',
  deletedTitle: 'Your account has been deleted',
  deleted: 'Uninstall the app to remove its offline copy from your phone.',
  missingTitle: 'This address has no account',
  missing: 'It may already be deleted, or use another email address.',
  mailSubject: (code: string) => `${code} is your code to delete your Platepin account`,
  mailText: (code: string) =>
    `Enter ${code} on the deletion page to delete your Platepin account for good.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\nIf you didn't ask for it, ignore this email and nothing is deleted.\n`,
};

export const MESSAGES: Record<Language, typeof en> = {
  en,
  ko: {
    title: '계정 삭제',
    introduction:
      '계정은 바로 삭제되며 되돌릴 수 없어요. 사본이 필요하면 먼저 앱 설정에서 내 데이터 내려받기를 선택해 주세요.',
    consequences: [
      '프로필, 기록, 사진, 저장한 장소, 코스, 컬렉션, 스냅, 스토리, 좋아요, 팔로우, 메시지가 삭제되고 공유 링크도 열리지 않아요.',
      '내가 연 모임은 취소되고, 내 크루는 가장 오래된 멤버가 이어받아요.',
      '작성한 댓글과 신고, 크루 나들이, 다른 회원이 쓰고 있는 직접 추가한 장소는 이름 없이 남아요.',
    ],
    email: '계정의 이메일 주소',
    requestCode: '이메일로 코드 받기',
    codeTitle: '메일함을 확인해 주세요',
    codeSent: (email) => `${email} 주소로 보낸 코드를 입력하면 계정이 영구히 삭제돼요.`,
    code: '6자리 코드',
    confirm: '내 계정 삭제하기',
    restart: '새 코드 받기',
    deletedTitle: '계정을 삭제했어요',
    deleted: '휴대폰에 남은 오프라인 사본을 지우려면 앱을 삭제해 주세요.',
    missingTitle: '이 주소로 만든 계정이 없어요',
    missing: '이미 삭제되었거나 다른 이메일 주소로 가입했을 수 있어요.',
    mailSubject: (code) => `Platepin 계정 삭제 코드: ${code}`,
    mailText: (code) =>
      `계정 삭제 페이지에 ${code} 코드를 입력하면 Platepin 계정이 영구히 삭제돼요.\n\n${CODE_LIFETIME_MINUTES}분 동안 한 번만 사용할 수 있어요. 다른 사람에게 알려 주지 마세요.\n요청한 적이 없다면 이 메일은 무시해 주세요. 아무것도 삭제되지 않아요.\n`,
  },
  ja: {
    title: 'アカウントの削除',
    introduction:
      'アカウントはすぐに削除され、元に戻せません。控えが必要な場合は、先にアプリの設定で「データをダウンロード」を選んでください。',
    consequences: [
      'プロフィール、投稿、写真、保存したお店、コース、コレクション、スナップ、ストーリー、いいね、フォロー、メッセージが削除され、共有リンクも開けなくなります。',
      '主催する食事会は中止され、オーナーを務めるクルーは最も古いメンバーに引き継がれます。',
      'コメント、行った通報、企画したお出かけ、他の人が使っている追加済みのお店は、名前なしで残ります。',
    ],
    email: 'アカウントのメールアドレス',
    requestCode: 'コードをメールで受け取る',
    codeTitle: 'メールをご確認ください',
    codeSent: (email) => `${email} に送ったコードを入力すると、アカウントは完全に削除されます。`,
    code: '6桁のコード',
    confirm: 'アカウントを削除する',
    restart: '新しいコードを受け取る',
    deletedTitle: 'アカウントを削除しました',
    deleted: '端末に残るオフライン用のデータを消すには、アプリをアンインストールしてください。',
    missingTitle: 'このアドレスのアカウントはありません',
    missing: 'すでに削除されたか、別のメールアドレスで登録されている可能性があります。',
    mailSubject: (code) => `Platepin のアカウント削除コード: ${code}`,
    mailText: (code) =>
      `削除ページで ${code} を入力すると、Platepin のアカウントは完全に削除されます。\n\n${CODE_LIFETIME_MINUTES}分以内に1回だけ使えます。誰にも教えないでください。\n心当たりがない場合は、このメールを無視してください。何も削除されません。\n`,
  },
};

export function createDeletionMail(to: string, code: string, language: Language): MailMessage {
  const { mailSubject, mailText } = MESSAGES[language];
  return { to, subject: mailSubject(code), text: mailText(code) };
}
