import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import type { OwnPost } from '@/api/ownPosts';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { DayCell } from './DayCell';
import { getMonth } from './groupPosts';

interface MonthGridProps {
  postsByDay: Map<string, OwnPost[]>;
  /** Its month is the one shown. */
  selectedDate: string;
  /** Later days are disabled. */
  lastDate: string;
  today: string;
  onSelect: (date: string) => void;
}

// The calendar passes its day component no data of ours.
const GridContext = createContext<MonthGridProps | null>(null);

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const grid = use(GridContext);
  if (!grid || !date) return null;
  const { dateString } = date;
  return (
    <DayCell
      date={dateString}
      posts={grid.postsByDay.get(dateString) ?? []}
      isSelected={dateString === grid.selectedDate}
      isToday={dateString === grid.today}
      isDisabled={dateString > grid.lastDate}
      onPress={() => grid.onSelect(dateString)}
    />
  );
}

function WeekdayNames(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {t('diary.weekdays')
        .split(' ')
        .map((name, index) => (
          <Text key={index} variant="caption" color="secondaryText" isCentered style={styles.weekday}>
            {name}
          </Text>
        ))}
    </View>
  );
}

const calendarTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

export function MonthGrid(props: MonthGridProps): ReactElement {
  const month = getMonth(props.selectedDate);
  return (
    <GridContext value={props}>
      <Calendar
        // A mounted calendar announces a change of month in English, whatever the interface language.
        key={month}
        current={`${month}-01`}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={CalendarDay}
        theme={calendarTheme}
        style={styles.calendar}
      />
    </GridContext>
  );
}

const styles = StyleSheet.create({
  // Offsets the cells' selection ring, so that pictures line up with the gutter.
  calendar: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -3, marginBottom: spacing.sm },
  weekdays: { flexDirection: 'row', marginBottom: spacing.xs },
  weekday: { flex: 1 },
});
