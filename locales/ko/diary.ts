export const diary = {
  weekdays: '일 월 화 수 목 금 토',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  chooseMonth: '월 선택',
  showList: '기록 검색 및 목록',
  showCalendar: '달력으로 보기',
  mealCount_other: '기록 {{count}}개',
  logMeal: '기록하기',
  logMealOn: '{{date}} 기록하기',
  emptyDay: '이날은 기록이 없어요.',
  empty: {
    title: '아직 기록한 식사가 없어요',
    message: '기록을 남기면 먹은 날짜에 맞춰 여기에 모여요.',
  },
};
