export interface Reminder {
  meetupId: string;
  date: Date;
  title: string;
  body: string;
}

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications, which the system shows even while the app is closed. */
export interface ReminderAdapter {
  getPermission: () => Promise<ReminderPermission>;
  /** Prompts if the system still allows it. */
  requestPermission: () => Promise<void>;
  /** Leaves exactly `reminders` scheduled. Calls take effect in their order. */
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPress: (listener: (meetupId: string) => void) => () => void;
}
