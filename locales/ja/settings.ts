export const settings = {
  title: '設定',
  preferences: '一般',
  language: '言語',
  theme: {
    label: '外観',
    system: '端末に合わせる',
    light: 'ライト',
    dark: 'ダーク',
  },
  account: 'アカウント',
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message: 'マップはアカウントに残ります。',
    drafts: 'この端末の下書きと未送信のメッセージは削除されます。',
  },
};
