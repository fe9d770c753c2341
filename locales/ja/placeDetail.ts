export const placeDetail = {
  branch: '店舗',
  address: '住所',
  cuisine: 'ジャンル',
  website: 'ウェブサイト',
  diets: '食の対応',
  dietSource: {
    data: '{{diet}}（地図データより）',
    members: '{{diet}}（メンバーのタグより）',
  },
  hours: {
    title: '営業時間',
    everyDay: '毎日',
    allDay: '24時間営業',
    closed: '定休日',
    days: {
      Mo: '月',
      Tu: '火',
      We: '水',
      Th: '木',
      Fr: '金',
      Sa: '土',
      Su: '日',
      PH: '祝日',
      SH: '学校の休み',
    },
  },
  notice: {
    closed: 'このお店は閉店したようです。投稿は引き続き見られます。',
    approximate: 'ピンはおおよその位置のため、経路は店名で検索します。',
    modelCompiled: 'AIモデルがまとめた情報です。お出かけ前にご確認ください。',
    member: 'メンバーが地図で追加した場所です。',
  },
  taxi: {
    open: '運転手に見せる',
    copy: '店名と住所をコピー',
  },
  showOnMap: '地図で見る',
  posts: {
    title: 'みんなの投稿',
    emptyTitle: '公開された投稿はまだありません',
    emptyMessage: '行ったことがあれば、最初の投稿をしてみましょう。',
  },
};
