export const tag = {
  label: 'タグ',
  none: 'なし',
  limit: '{{maxCount}}個まで選べます。',
  kind: {
    taste: '好み',
    cuisine: 'ジャンル',
    diet: '食のスタイル',
    occasion: 'シーン',
  },
};
