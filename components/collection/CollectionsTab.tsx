import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCollections } from '@/api/collections';
import { CachedList } from '@/components/offline/CachedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { CARD_MARGIN, CollectionCard } from './CollectionCard';

const GRID_PADDING = spacing.gutter - CARD_MARGIN;

export function CollectionsTab({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const collections = useCollections();
  const createAction = { label: t('collection.new'), onPress: () => router.push('/collection/new') };
  return (
    <CachedList
      query={collections}
      numColumns={2}
      contentContainerStyle={styles.grid}
      getKey={({ id }) => id}
      renderItem={(collection) => <CollectionCard collection={collection} />}
      skeleton={<CardsSkeleton height={128} />}
      emptyState={
        <EmptyState
          isCompact
          artwork="folder"
          title={t('collection.empty.title')}
          message={t('collection.empty.message')}
          action={createAction}
        />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {Boolean(collections.data?.length) && (
            <Button
              {...createAction}
              variant="secondary"
              size="small"
              icon="add"
              style={styles.createButton}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING },
  header: { marginHorizontal: -GRID_PADDING },
  createButton: { alignSelf: 'flex-start', marginLeft: spacing.gutter, marginBottom: spacing.lg },
});
