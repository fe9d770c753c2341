export const chat = {
  title: 'グループチャット',
  titleWithUnread: 'グループチャット、未読{{unreadCount}}件',
  newMessages: '新着メッセージ',
  tabWithUnread: '{{title}}、新着メッセージあり',
  today: '今日',
  yesterday: '昨日',
  you: '自分',
  placeholder: 'メッセージを入力',
  send: '送信',
  copy: 'テキストをコピー',
  optionsHint: 'メッセージのメニューを開きます',
  sending: '送信中…',
  waiting: '再接続後に送信します',
  failed: '送信できませんでした。タップして再試行',
  connecting: 'チャットに接続しています…',
  offline: 'オフラインです。接続を確認して、もう一度お試しください。',
  empty: {
    title: 'あいさつしてみましょう',
    message: 'このチャットはメンバーだけが見られます。',
  },
  unavailable: {
    title: 'このチャットには参加していません',
    message: '食事会やクルーの現在のメンバーだけが開けます。',
  },
  summary: {
    meetup: '食事会のチャット · {{memberCount}}人',
    crew: 'クルーのチャット · {{memberCount}}人',
  },
  open: {
    meetup: '食事会を見る',
    crew: 'クルーを見る',
  },
};
