import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '@/api/limits';
import { findSyncedPost } from '@/api/postSync';
import { CachedList } from '@/components/offline/CachedList';
import { EMPTY_FILTER } from '@/components/own-map/filter';
import { NoMatchState } from '@/components/own-map/NoMatchState';
import { OwnMapFilterBar } from '@/components/own-map/OwnMapFilterBar';
import { useFilteredPosts } from '@/components/own-map/useOwnPlaces';
import { SelectablePostRow } from '@/components/post/SelectablePostRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { toggleItem } from '@/utils/arrays';
import { formatDay } from '@/utils/format';
import { showErrorToast } from '@/utils/toast';

const MAX_POST_COUNT = limits.CollectionInput.postIds.maxItems;

interface PostPickerSheetProps {
  /** Other members' posts among them are not listed, and stay selected. */
  initialIds: string[];
  onConfirm: (postIds: string[]) => void;
  onClose: () => void;
  isBusy?: boolean;
  error?: Error | null;
}

/** Selects among the member's own posts. */
export function PostPickerSheet({
  initialIds,
  onConfirm,
  onClose,
  isBusy,
  error = null,
}: PostPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const posts = useFilteredPosts(filter);
  // The server cannot collect a post that it has not received.
  const uploadedPosts = posts.data?.filter(({ id, upload }) => !upload || findSyncedPost(id));

  function togglePost(postId: string): void {
    const postIds = toggleItem(selectedIds, postId);
    if (postIds.length <= MAX_POST_COUNT) setSelectedIds(postIds);
    else showErrorToast(t('collection.picker.limit', { maxCount: MAX_POST_COUNT }));
  }

  return (
    <Sheet title={t('collection.picker.title')} isFullHeight onClose={onClose}>
      {posts.totalCount > 0 && <OwnMapFilterBar subject="posts" filter={filter} onChange={setFilter} />}
      <CachedList
        query={{ ...posts, data: uploadedPosts }}
        getKey={({ id }) => id}
        emptyState={
          posts.totalCount > 0 ? (
            <NoMatchState onClear={() => setFilter(EMPTY_FILTER)} />
          ) : (
            <EmptyState
              isCompact
              artwork="diary"
              title={t('diary.empty.title')}
              message={t('collection.picker.emptyMessage')}
            />
          )
        }
        renderItem={(post) => (
          <SelectablePostRow
            post={post}
            caption={formatDay(post.visitDate, language)}
            isSelected={selectedIds.includes(post.id)}
            onToggle={() => togglePost(post.id)}
          />
        )}
      />
      <View style={styles.footer}>
        <ErrorBanner error={error} />
        <Button
          label={t('collection.picker.done', { count: selectedIds.length })}
          isBusy={isBusy}
          onPress={() => onConfirm(selectedIds)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
