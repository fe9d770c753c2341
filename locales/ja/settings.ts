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
    message: 'マップはアカウントに残ります。メールアドレスでログインすれば、また見られます。',
  },
};
