export const tag = {
  label: 'タグ',
  separator: '、',
  none: 'なし',
  limit: '{{maxCount}}個まで選べます。',
  kind: {
    taste: '好み',
    cuisine: 'ジャンル',
    diet: '食のスタイル',
    occasion: 'シーン',
  },
};
