export const people = {
  tasteMatch: '相性{{percent}}%',
  followsYou: 'フォローされています',
  follow: {
    none: 'フォロー',
    pending: '承認待ち',
    accepted: 'フォロー中',
  },
  unfollow: {
    title: '{{name}}さんのフォローをやめますか？',
    message: 'フォロワー限定の投稿は見られなくなります。',
    confirm: 'フォローをやめる',
  },
  remove: {
    label: 'フォロワーから削除',
    title: '{{name}}さんをフォロワーから削除しますか？',
    message: 'フォロワー限定の投稿が見られなくなります。相手には通知されません。',
    confirm: '削除',
  },
  lists: {
    followers: {
      title: 'フォロワー',
      empty: 'フォロワーはまだいません',
    },
    following: {
      title: 'フォロー中',
      empty: 'まだ誰もフォローしていません',
    },
  },
  requests: {
    title: 'フォローリクエスト',
    approve: '承認',
    decline: '見送る',
    emptyTitle: '承認待ちのリクエストはありません',
    emptyMessage: 'フォロワーの承認をオンにすると、リクエストがここに表示されます。',
  },
  search: {
    title: 'ユーザーを探す',
    placeholder: '名前で検索',
    suggestions: 'おすすめの人',
    emptyTitle: 'ユーザーが見つかりません',
    emptyMessage: '表示名の一部でも検索できます。',
  },
  tabs: {
    posts: '投稿',
    map: 'マップ',
    snaps: 'スナップ',
    stories: 'ストーリー',
    routes: 'コース',
  },
  empty: {
    posts: '表示できる投稿はありません',
    map: '表示できるピンはありません',
    snaps: 'スナップはまだありません',
    stories: 'ストーリーはまだありません',
  },
  edit: {
    title: 'プロフィールを編集',
    view: 'スナップとストーリー',
    changePhoto: '写真を変更',
    removePhoto: '写真を削除',
    bio: '自己紹介',
    bioPlaceholder: '好きな食べものやお店について',
    tastes: '好み',
    tooFewTastes: '好みを{{minCount}}個以上選んでください。',
    homeRegion: 'ふだんの地域',
    done: 'プロフィールを保存しました',
  },
  privacy: {
    title: 'プライバシー',
    approval: 'フォローを承認制にする',
    approvalDescription: '承認した人だけがフォローできます。',
  },
  friends: {
    ateHere_other: 'フォロー中の{{count}}人が行きました',
    layer: {
      title: '友だちが行ったお店',
      subtitle: 'フォロー中の人の投稿から',
      emptyTitle: 'この付近にはまだ投稿がありません',
      emptyMessage: 'マップを動かすか、好みが近い人をフォローしてみましょう。',
    },
  },
};
