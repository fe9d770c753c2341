export const onboarding = {
  progress: 'ステップ {{step}}/{{stepCount}}',
  continue: '次へ',
  name: {
    title: 'お名前を\n教えてください',
    message: '投稿やプロフィールに表示されます。',
    label: '表示名',
  },
  terms: {
    label: '利用規約とプライバシーポリシーに同意する',
    required: '続けるには規約への同意が必要です。',
  },
  tastes: {
    title: '好きな食べものは\n何ですか？',
    message: '{{minCount}}〜{{maxCount}}個選んでください。好みに合う食事会やクルーをおすすめします。',
    pickMore: 'あと{{remainingCount}}個選んでください',
    submit: '{{tasteCount}}個を選んで次へ',
  },
  region: {
    title: 'ふだんの地域は\nどこですか？',
    message: '位置情報がオフのときは、この地域のマップを開きます。',
  },
  location: {
    title: '近くのおいしい\nお店を探そう',
    message: '位置情報はアプリの使用中のみ利用し、ほかのユーザーには表示されません。',
    allow: '位置情報を使う',
    skip: 'あとで',
  },
};
