export const search = {
  recent: {
    title: '最近の検索',
    clear: 'すべて消去',
    remove: '{{text}}を削除',
  },
  cravings: '何が食べたいですか？',
  examples: {
    title: 'どの言語でも検索できます',
    dish: '冷麺',
    area: '弘大 チキン',
    diet: '近くのヴィーガン',
    otherLanguage: '비빔밥',
  },
  popular: '近くで人気',
  offlineResults: 'この端末にあるお店',
  corrected: '「{{text}}」の検索結果です',
  showArea: '{{area}}を地図で見る',
  showMap: '地図',
  showList: 'リスト',
};
