export const notifications = {
  title: 'お知らせ',
  titleWithUnread: 'お知らせ、未読{{unreadCount}}件',
  unread: '未読',
  empty: {
    title: 'お知らせはまだありません',
    message: 'いいねやコメント、食事会やクルーの最新情報がここに届きます。',
    action: 'フィードを見る',
  },
  settings: {
    title: 'お知らせの設定',
    activity: 'アクティビティ',
    plans: 'みんなで食事',
    note: '中止のお知らせとコンテンツの確認結果は常にお届けします。お知らせはPlatepinを開いている間に表示され、食事会の参加結果と中止はメールでもお送りします。',
  },
  category: {
    likes: {
      label: 'いいね',
      description: '投稿・スナップ・ストーリーへのいいね',
    },
    comments: {
      label: 'コメント',
      description: '投稿・スナップ・ストーリーへのコメント',
    },
    follows: {
      label: 'フォロー',
      description: '新しいフォロワー、リクエストと承認',
    },
    meetups: {
      label: '食事会',
      description: '参加リクエストと結果、辞退、リマインダー',
    },
    crews: {
      label: 'クルー',
      description: '参加リクエストと結果',
    },
    outings: {
      label: 'お出かけ',
      description: 'クルーの新しい予定と変更',
    },
  },
};
