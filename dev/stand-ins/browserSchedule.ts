import type { CalendarAdapter } from '@/adapters/calendar';
import type { ReminderAdapter } from '@/adapters/reminders';

export const stubCalendar: CalendarAdapter = {
  async openEventEditor({ title, startDate }) {
    alert(`On a phone, this opens the calendar's editor with:\n${title}\n${startDate.toString()}`);
    return 'closed';
  },
};

/** Shows nothing. What a phone would schedule is in localStorage, under `reminders`. */
export const stubReminders: ReminderAdapter = {
  getPermission: async () => 'granted',
  requestPermission: async () => {},
  replaceReminders: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToPress: () => () => {},
};
