import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type CollectionWithPosts, useSavePostSelection } from '@/api/collections';
import { CachedList } from '@/components/offline/CachedList';
import { OfflineBanner } from '@/components/offline/OfflineBanner';
import { PlacesMap } from '@/components/place/PlacesMap';
import { TagList } from '@/components/tag/TagList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Stars } from '@/components/ui/Rating';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

import { CollectionMenuButton } from './CollectionMenuButton';
import { CollectionPostRow } from './CollectionPostRow';
import { PostPickerSheet } from './PostPickerSheet';

const VIEWS = ['list', 'map'] as const;

function CollectionSummary({
  collection: { title, tagIds, postIds, posts },
}: {
  collection: CollectionWithPosts;
}): ReactElement {
  const { t } = useTranslation();
  const missingCount = postIds.length - posts.length;
  return (
    <>
      <View>
        <Text variant="title" role="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text color="secondaryText">
          {joinMetadata(t('collection.postCount', { count: postIds.length }), t('common.visibility.private'))}
        </Text>
      </View>
      <TagList tagIds={tagIds} />
      <OfflineBanner />
      {missingCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('collection.missingPosts', { count: missingCount })}
        </Text>
      )}
    </>
  );
}

interface CollectionDetailProps {
  collection: CollectionWithPosts;
  refreshError: Error | null;
  onRefresh: () => Promise<unknown>;
}

export function CollectionDetail({
  collection,
  refreshError,
  onRefresh,
}: CollectionDetailProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  // The posts when the picker opened, or undefined while it is closed.
  const [initialIds, setInitialIds] = useState<string[]>();
  const saveSelection = useSavePostSelection(collection.id);
  const { posts } = collection;

  function openPicker(): void {
    saveSelection.reset();
    setInitialIds(collection.postIds);
  }

  const summary = (
    <View style={styles.summary}>
      <CollectionSummary collection={collection} />
      {posts.length > 0 && (
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`collection.view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <Header>
        <IconButton icon="add" size={28} accessibilityLabel={t('collection.addPosts')} onPress={openPicker} />
        <CollectionMenuButton collectionId={collection.id} />
      </Header>
      {view === 'map' && posts.length > 0 ? (
        <>
          {summary}
          <PlacesMap
            places={posts.flatMap((post) => post.places.map((place) => ({ ...place, post })))}
            renderDetails={({ post }) => <Stars rating={post.rating} />}
            onPlacePress={({ post }) => router.push(`/post/${post.id}`)}
            padding={{ bottom: insets.bottom }}
          />
        </>
      ) : (
        <CachedList
          query={{ data: posts, error: refreshError, refetch: onRefresh }}
          getKey={({ id }) => id}
          renderItem={(post) => <CollectionPostRow post={post} />}
          ListHeaderComponent={summary}
          emptyState={
            <EmptyState
              artwork="folder"
              title={t('collection.noPosts.title')}
              message={t('collection.noPosts.message')}
              action={{ label: t('collection.picker.title'), onPress: openPicker }}
            />
          }
        />
      )}
      {initialIds && (
        <PostPickerSheet
          initialIds={initialIds}
          isBusy={saveSelection.isPending}
          error={saveSelection.error}
          onConfirm={(selectedIds) =>
            saveSelection.mutate({ initialIds, selectedIds }, { onSuccess: () => setInitialIds(undefined) })
          }
          onClose={() => setInitialIds(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
