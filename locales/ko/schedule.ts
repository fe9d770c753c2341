export const schedule = {
  today: '오늘',
  tomorrow: '내일',
  date: '날짜',
  time: '시간',
  dateTime: '{{day}} {{time}}',
  timeInZone: '{{time}} ({{zone}})',
  skippedTime: '서머타임이 시작되어 없는 시간이에요. 다른 시간을 선택해 주세요.',
  reminderChannel: '모임 미리 알림',
  calendar: {
    add: '캘린더에 추가',
    failed: '캘린더를 열 수 없어요.',
    deniedTitle: '캘린더 접근을 허용해 주세요',
    deniedMessage: '일정을 추가하려면 캘린더 권한이 필요해요. 설정에서 허용할 수 있어요.',
  },
};
