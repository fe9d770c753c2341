export const ownMap = {
  search: {
    places: '自分のお店を検索',
    posts: '自分の投稿を検索',
  },
  status: {
    visited: '行った',
    wantToGo: '行きたい',
  },
  placeCount_other: '{{count}}件',
  filter: {
    rating: '評価',
    minRating: '星{{rating}}以上',
    topRating: '星5',
    tag: 'タグ',
    region: '地域',
    any: 'すべて',
    clear: '絞り込みを解除',
  },
  noMatch: {
    title: '条件に合うものがありません',
    message: 'キーワードや条件を変えてください。',
  },
  empty: {
    title: '自分だけの地図を始めましょう',
    message: '投稿したお店や行きたいお店がここに集まります。',
  },
  findPlaces: 'お店を探す',
  pick: {
    title: 'おまかせで選ぶ',
    message_other: '{{radius}}以内の行きたいお店{{count}}件から選びました。',
    again: '選び直す',
    open: 'お店を見る',
    empty: {
      title: '近くに行きたいお店がありません',
      message: '{{radius}}以内のお店を「行きたい」に保存すると、その中から選びます。',
    },
  },
};
