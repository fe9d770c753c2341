export const diary = {
  weekdays: '日 月 火 水 木 金 土',
  previousMonth: '前の月',
  nextMonth: '次の月',
  chooseMonth: '月を選択',
  showList: '投稿の検索と一覧',
  showCalendar: 'カレンダーで表示',
  mealCount_other: '{{count}}件の投稿',
  logMeal: '食事を記録',
  logMealOn: '{{date}}の食事を記録',
  emptyDay: 'この日の記録はありません。',
  empty: {
    title: 'まだ食事の記録がありません',
    message: '投稿した食事が日付ごとに並びます。',
  },
};
