export const account = {
  legal: {
    updatedOn: '最終更新日 {{date}}',
    terms: '利用規約',
    privacy: 'プライバシーポリシー',
    credits: 'データの出典とライセンス',
  },
  about: {
    title: 'アプリについて',
    support: 'お問い合わせ',
    version: 'バージョン {{version}}',
  },
  editProfile: 'プロフィールを編集',
  data: 'データ',
  download: {
    label: 'データをダウンロード',
    description: '書いた内容と写真をすべて ZIP ファイルで保存します',
    pending: 'ファイルを準備しています。アプリを開いたままお待ちください…',
  },
  signOutAll: {
    label: 'すべての端末からログアウト',
    title: 'すべての端末からログアウトしますか？',
    message: 'この端末からもログアウトします。マップはアカウントに残ります。',
  },
  deletion: {
    label: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message: '{{email}} のアカウントはすぐに削除され、元に戻せません。',
    content: {
      title: 'マップとコンテンツが削除されます',
      message:
        '投稿、写真、保存したお店、コース、コレクション、スナップ、ストーリー、いいね、フォロー、メッセージが削除され、共有リンクも開けなくなります。',
    },
    groups: {
      title: '食事会とクルーから退出します',
      message:
        '主催する食事会は中止され、参加者に通知されます。オーナーのクルーは最も古いメンバーに引き継がれます。',
    },
    retained: {
      title: '一部は名前なしで残ります',
      message: 'コメント、行った通報、他の人が使っている追加済みのお店は残ります。',
    },
    acknowledgement: '元に戻せないことを理解しました',
    submit: 'アカウントを削除する',
    done: 'アカウントを削除しました',
  },
};
