export const offline = {
  banner: {
    cached: 'オフラインです。マップ、日記、コースは引き続き見られます。',
    pending_other: 'オフラインです。{{count}}件の投稿はあとで送信されます。',
  },
  badge: {
    pending: '送信待ち',
    refused: '未保存',
    photosFailed: '写真エラー',
  },
  notice: {
    pending: '送信待ちです。端末に保存済みで、接続でき次第送信されます。',
    photosFailed_other: '投稿は保存しましたが、写真{{count}}枚を送信できませんでした。',
    edit: '編集',
  },
  discard: {
    label: '破棄',
    post: {
      title: 'この投稿を破棄しますか？',
      message: 'まだ送信されていないため、文章と写真は失われます。',
    },
    changes: {
      title: '変更を破棄しますか？',
      message: '最後に保存した内容に戻ります。',
    },
    photos: {
      title: '送信できなかった写真を破棄しますか？',
      message: '投稿はその写真なしで残ります。',
    },
  },
  signOut_other:
    '送信が終わっていない投稿が{{count}}件あります。今ログアウトすると、この端末にしかない内容は失われます。',
  refused: '投稿を保存できませんでした。{{message}}',
  photosFailed_other: '写真{{count}}枚を送信できませんでした。投稿を開いて再試行してください。',
};
