export const auth = {
  headline: 'おいしかった一皿を、\n自分だけのマップに',
  tagline: '韓国・日本・東南アジアのお店を、日本語で探して記録できます。',
  email: {
    label: 'メールアドレス',
    placeholder: 'you@example.com',
    hint: '6桁のコードをお送りします。パスワードは不要です。',
    invalid: '正しいメールアドレスを入力してください。',
    submit: 'メールアドレスで続ける',
  },
  code: {
    title: 'メールを送りました',
    message: '{{email}} に届いたコードを入力してください。有効期限は10分です。',
    label: '6桁のコード',
    paste: 'コードを貼り付け',
    nothingToPaste: '先にメールのコードをコピーしてください。',
    resend: 'コードを再送信',
    resendIn: '{{seconds}}秒後に再送信できます',
    resent: '新しいコードを送信しました。',
    submit: 'ログイン',
  },
};
