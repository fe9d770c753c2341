export const schedule = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  date: 'Date',
  time: 'Time',
  dateTime: '{{day}}, {{time}}',
  timeInZone: '{{time}} ({{zone}})',
  skippedTime: 'The clocks go forward that night, so this time doesn’t exist. Choose another.',
  reminderChannel: 'Meetup reminders',
  calendar: {
    add: 'Add to calendar',
    failed: 'Your calendar couldn’t be opened.',
    deniedTitle: 'Allow calendar access',
    deniedMessage: 'Platepin needs your calendar to add this plan. You can allow it in Settings.',
  },
};
