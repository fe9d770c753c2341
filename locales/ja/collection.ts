export const collection = {
  title: 'コレクション',
  new: '新しいコレクション',
  edit: 'コレクションを編集',
  postCount_other: '{{count}}件の投稿',
  view: {
    list: 'リスト',
    map: 'マップ',
  },
  addPosts: '投稿を追加',
  removePost: '{{name}}をコレクションから外す',
  addTo: 'コレクションに追加',
  added: '「{{title}}」に追加しました',
  removed: '「{{title}}」から外しました',
  missingPosts_other: '残り{{count}}件の投稿はオンラインに戻ると表示されます。',
  empty: {
    title: 'コレクションはまだありません',
    message: '旅行や料理、気分ごとに投稿をまとめましょう。自分だけに表示されます。',
  },
  noPosts: {
    title: 'まだ投稿がありません',
    message: '自分の投稿のほか、ほかの人の投稿もメニューから追加できます。',
  },
  form: {
    title: 'タイトル',
    titlePlaceholder: '遠回りしても食べたい麺',
    hint: 'コレクションは自分だけに表示されます。',
    create: 'コレクションを作成',
  },
  picker: {
    title: '投稿を選ぶ',
    done: '完了（{{count}}）',
    emptyMessage: 'まず食事を投稿するか、ほかの人の投稿をメニューから追加しましょう。',
    limit: 'コレクションに追加できる投稿は{{maxCount}}件までです。',
  },
  delete: {
    label: 'コレクションを削除',
    title: 'このコレクションを削除しますか？',
    message: '中の投稿は削除されません。',
  },
};
