export const moderation = {
  report: {
    label: '通報する',
    message: 'キュレーターが内容を確認します。通報した人が相手に知られることはありません。',
    reason: 'どのような問題ですか？',
    reasonRequired: '理由を選んでください。',
    details: '詳細（任意）',
    submit: '通報を送信',
    done: '通報を受け付けました',
  },
  reasons: {
    spam: 'スパム・宣伝',
    harassment: '嫌がらせ・差別',
    inappropriate: '性的・暴力的',
    misleading: '虚偽の情報',
    privacy: '個人情報',
    other: 'その他',
  },
  block: {
    label: '{{name}}さんをブロック',
    title: '{{name}}さんをブロックしますか？',
    message:
      'お互いのプロフィール、投稿、メッセージが表示されなくなり、フォローも解除されます。相手には通知されません。',
    confirm: 'ブロック',
    done: '{{name}}さんをブロックしました',
  },
  blocked: {
    title: 'ブロックリスト',
    unblock: '解除',
    unblockName: '{{name}}さんのブロックを解除',
    emptyTitle: 'ブロック中の人はいません',
    emptyMessage: 'プロフィールや投稿のメニューからブロックできます。',
  },
};
