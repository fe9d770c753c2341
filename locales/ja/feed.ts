export const feed = {
  title: 'フィード',
  following: 'フォロー中',
  discover: 'おすすめ',
  create: {
    label: '新規作成',
    post: '投稿',
    postDescription: '食べたお店をマップに残す',
    snap: 'スナップ',
    snapDescription: '写真1枚とひとこと',
    story: 'ストーリー',
    storyDescription: '写真とお店を添えた読みもの',
  },
  newSnap: '新しいスナップ',
  empty: {
    following: {
      title: 'フォローしてフィードを始めよう',
      message: 'フォローした人の投稿がここに表示されます。',
      action: '人気の投稿を見る',
    },
    discover: {
      title: 'まだ投稿がありません',
      message: '最初の一皿を紹介しましょう。',
      action: '投稿する',
    },
  },
};
