export const homeMap = {
  layers: {
    new: {
      chip: '新着',
      title: '新着のお店',
      subtitle: '過去30日間に追加',
      emptyTitle: '新着のお店はありません',
      emptyMessage: '過去30日間、このエリアに追加されたお店はありません。',
    },
    popular: {
      chip: '人気',
      title: '今週の人気店',
      subtitle: '過去7日間の投稿が多い順',
      emptyTitle: '人気のお店はまだありません',
      emptyMessage: '過去7日間、このエリアに公開された投稿はありません。',
    },
    nearby: {
      chip: '周辺',
      title: '周辺のお店',
      subtitle: '3 km以内・近い順',
      emptyTitle: '3 km以内にお店がありません',
      emptyMessage: '地図を動かすか、料理やエリアで検索してください。',
    },
    crew: { chip: 'クルー' },
    friends: { chip: 'フォロー中' },
    own: {
      chip: 'マイマップ',
    },
  },
  showNearby: '周辺のお店を見る',
  searchArea: 'このエリアを検索',
  locate: '現在地を表示',
  locationDenied: '位置情報がオフのため、ホームの地域を表示しています。',
  outsideDiscovery: '新着・人気・周辺は韓国、日本、東南アジアで使えます。投稿はどこでもできます。',
  addPost: '投稿',
  addPostLabel: '投稿を追加',
  firstPlace: {
    title: '最初のお店を保存',
    message: '地図のお店をタップするか、お気に入りの食事を投稿しましょう。',
    import: 'リストを取り込む',
  },
  placeDetails: '詳細',
  placesAtPoint: 'この場所のお店 {{placeCount}}件',
  noPosition: {
    title: '現在地を取得できません',
    message: '周辺のお店を見るには、位置情報サービスをオンにして、Platepinに利用を許可してください。',
  },
};
