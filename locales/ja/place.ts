export const place = {
  postCount_other: '（{{count}}件）',
  closed: '閉店',
  saveAsPost: '投稿する',
  directions: {
    title: '経路',
    approximateTitle: '店名で探す',
    naver: 'NAVERマップ',
    kakao: 'カカオマップ',
    google: 'Googleマップ',
    apple: 'Appleマップ',
  },
  linkFailed: 'リンクを開けませんでした。',
  attribution: {
    openstreetmap: '© OpenStreetMap contributors',
    semas: '出典：SEMAS',
  },
  picker: {
    title: 'お店を選ぶ',
    nearby: '近くのお店',
    offline: 'オフラインです。この端末に保存されたお店を表示しています。',
    map: '地図で選ぶ',
    startTitle: 'どのお店をお探しですか？',
  },
  search: {
    placeholder: '料理やお店を検索',
    hint: '店名・料理・エリアを、日本語・英語・韓国語で検索できます。',
    emptyTitle: 'お店が見つかりません',
    emptyMessage: 'キーワードを減らすか、料理名やほかの言語でお試しください。',
  },
  visitCount_other: '{{count}}回訪問',
  visits: '自分の訪問',
  wantToGo: '行きたい',
};
