export const schedule = {
  today: '今日',
  tomorrow: '明日',
  date: '日付',
  time: '時刻',
  dateTime: '{{day}} {{time}}',
  timeInZone: '{{time}}（{{zone}}）',
  skippedTime: '夏時間の開始により存在しない時刻です。別の時刻を選んでください。',
  reminderChannel: '食事会のリマインダー',
  calendar: {
    add: 'カレンダーに追加',
    failed: 'カレンダーを開けませんでした。',
    deniedTitle: 'カレンダーへのアクセスを許可',
    deniedMessage: '予定の追加にはカレンダーへのアクセスが必要です。設定で許可できます。',
  },
};
