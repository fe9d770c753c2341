export const diary = {
  weekdays: 'S M T W T F S',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  chooseMonth: 'Go to a month',
  showList: 'Search and list meals',
  showCalendar: 'Show the calendar',
  mealCount_one: '{{count}} meal',
  mealCount_other: '{{count}} meals',
  logMeal: 'Log a meal',
  logMealOn: 'Log a meal on {{date}}',
  emptyDay: 'Nothing logged on this day.',
  empty: {
    title: 'No meals logged yet',
    message: 'Meals you post appear here by date.',
  },
};
