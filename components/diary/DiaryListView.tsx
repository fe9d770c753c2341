import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { CachedList } from '@/components/offline/CachedList';
import { EMPTY_FILTER } from '@/components/own-map/filter';
import { NoMatchState } from '@/components/own-map/NoMatchState';
import { OwnMapFilterBar } from '@/components/own-map/OwnMapFilterBar';
import { useFilteredPosts } from '@/components/own-map/useOwnPlaces';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PostRow } from '@/components/post/PostRow';
import { UploadBadge } from '@/components/post/UploadStatus';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/format';

import { EmptyDiary } from './EmptyDiary';
import { groupPosts } from './groupPosts';

interface MonthHeading {
  id: string;
  month: string;
  postCount: number;
}

function insertMonthHeadings(posts: OwnPost[]): (MonthHeading | OwnPost)[] {
  return [...groupPosts(posts, 'month')].flatMap(([month, monthPosts]) => [
    { id: month, month, postCount: monthPosts.length },
    ...monthPosts,
  ]);
}

function DiaryItem({ item }: { item: MonthHeading | OwnPost }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!('month' in item)) {
    return (
      <PostRow
        post={item}
        caption={formatDate(item.visitDate, 'weekday', language)}
        trailing={<UploadBadge post={item} />}
      />
    );
  }
  return (
    <View style={styles.heading}>
      <Text variant="button" role="heading">
        {formatDate(item.month, 'monthWithYear', language)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('diary.mealCount', { count: item.postCount })}
      </Text>
    </View>
  );
}

interface DiaryListViewProps {
  header: ReactElement;
  onShowCalendar: () => void;
}

export function DiaryListView({ header, onShowCalendar }: DiaryListViewProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isSearching = useIsTyping() || filter.text !== '';
  const posts = useFilteredPosts(filter);
  return (
    <CachedList
      query={{ ...posts, data: posts.data && insertMonthHeadings(posts.data) }}
      getKey={({ id }) => id}
      getItemType={(item) => ('month' in item ? 'heading' : 'post')}
      renderItem={(item) => <DiaryItem item={item} />}
      emptyState={
        posts.totalCount > 0 ? <NoMatchState onClear={() => setFilter(EMPTY_FILTER)} /> : <EmptyDiary />
      }
      ListHeaderComponent={
        <>
          {/* A search hides the header, so that the field and its results show above the keyboard. */}
          {!isSearching && header}
          <OwnMapFilterBar
            subject="posts"
            filter={filter}
            onChange={setFilter}
            trailing={
              <IconButton
                icon="calendar-outline"
                accessibilityLabel={t('diary.showCalendar')}
                onPress={onShowCalendar}
              />
            }
          />
          <PlaceAttribution
            places={posts.data?.flatMap(({ places }) => places) ?? []}
            style={styles.gutter}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
