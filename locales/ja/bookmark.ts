export const bookmark = {
  addLabel: '{{name}}を「行きたい」に追加',
  removeLabel: '{{name}}を「行きたい」から外す',
  remove: {
    title: '「行きたい」から外しますか？',
    message: 'このお店のメモも削除されます。',
    confirm: '外す',
  },
  signOut: '「行きたい」の変更がまだ送信されていないため、失われます。',
  note: {
    add: 'メモを追加',
    edit: 'メモを編集: {{note}}',
    label: 'メモ',
    placeholder: '食べたいメニュー、すすめてくれた人など',
    hint: '自分だけに表示されます。',
  },
};
