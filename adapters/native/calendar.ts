import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarAdapter } from '../calendar';

export const deviceCalendar: CalendarAdapter = {
  async openEventEditor(event) {
    // Android, and iOS from version 17, show the editor without a permission.
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync(event);
    return 'closed';
  },
};
