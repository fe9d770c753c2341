import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type OwnPost, useOwnPosts } from '@/api/ownPosts';
import { CachedList } from '@/components/offline/CachedList';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PostRow } from '@/components/post/PostRow';
import { UploadBadge } from '@/components/post/UploadStatus';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/format';

import { EmptyDiary } from './EmptyDiary';
import { getMonth, groupPosts } from './groupPosts';
import { MonthGrid } from './MonthGrid';
import { MonthSelector } from './MonthSelector';

interface DiaryCalendarViewProps {
  header: ReactElement;
  onShowList: () => void;
}

export function DiaryCalendarView({ header, onShowList }: DiaryCalendarViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { data: posts, error, refetch } = useOwnPosts();
  const [chosenDate, setChosenDate] = useState<string>();
  const [headerHeight, setHeaderHeight] = useState(0);
  const listRef = useRef<FlashListRef<OwnPost>>(null);
  const postsByDay = groupPosts(posts ?? [], 'day');
  const postsByMonth = groupPosts(posts ?? [], 'month');
  const hasPosts = postsByDay.size > 0;

  // A meal logged in a time zone further east can be dated after the phone's today.
  const latestVisitDate = posts?.[0]?.visitDate ?? today;
  const lastDate = latestVisitDate > today ? latestVisitDate : today;
  const selectedDate = chosenDate ?? lastDate;
  const dayPosts = postsByDay.get(selectedDate) ?? [];

  function selectMonth(month: string): void {
    const isLastMonth = month === getMonth(lastDate);
    setChosenDate(isLastMonth ? undefined : (postsByMonth.get(month)?.[0]?.visitDate ?? `${month}-01`));
  }

  function selectDay(date: string): void {
    setChosenDate(date);
    // The day's meals are below the fold while the profile header is in view.
    listRef.current?.scrollToOffset({ offset: headerHeight, animated: true });
  }

  const selectedDay = formatDate(selectedDate, 'weekdayLong', language);
  const calendar = (
    <View style={styles.gutter}>
      <View style={[styles.row, styles.monthRow]}>
        <MonthSelector
          month={getMonth(selectedDate)}
          lastMonth={getMonth(lastDate)}
          postsByMonth={postsByMonth}
          onChange={selectMonth}
        />
        <IconButton icon="list" accessibilityLabel={t('diary.showList')} onPress={onShowList} />
      </View>
      <MonthGrid
        postsByDay={postsByDay}
        selectedDate={selectedDate}
        lastDate={lastDate}
        today={today}
        onSelect={selectDay}
      />
      <View style={styles.row}>
        <Text variant="bodyStrong" role="heading" style={styles.dayTitle}>
          {selectedDay}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('diary.logMeal')}
          accessibilityLabel={t('diary.logMealOn', { date: selectedDay })}
          onPress={() =>
            router.push({ pathname: '/post/new', params: { visitDate: selectedDate, returnTo: '/profile' } })
          }
        />
      </View>
    </View>
  );

  return (
    <CachedList
      ref={listRef}
      query={{ data: posts && dayPosts, error, refetch }}
      getKey={({ id }) => id}
      renderItem={(post) => (
        <>
          <PostRow post={post} caption={post.dishes.join(', ')} trailing={<UploadBadge post={post} />} />
          {post === dayPosts.at(-1) && (
            <PlaceAttribution places={dayPosts.flatMap(({ places }) => places)} style={styles.gutter} />
          )}
        </>
      )}
      emptyState={
        hasPosts ? (
          <Text color="secondaryText" style={styles.gutter}>
            {t('diary.emptyDay')}
          </Text>
        ) : (
          <EmptyDiary />
        )
      }
      ListHeaderComponent={
        <>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
          {hasPosts && calendar}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  // Aligns the icons, not their touch targets, with the gutter.
  monthRow: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
  dayTitle: { flex: 1 },
});
