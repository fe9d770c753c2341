import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGalleryCandidates } from '@/api/galleries';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import { CollectionPostRow } from '@/components/collection/CollectionPostRow';
import { PlacePickerSheet } from '@/components/place/PlacePickerSheet';
import { SelectablePostRow } from '@/components/post/SelectablePostRow';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { showErrorToast } from '@/utils/toast';

import { OrderedList } from './OrderedList';

const MAX_POST_COUNT = limits.GalleryInput.postIds.maxItems;

interface GalleryPostsProps {
  posts: Schemas['Post'][];
  onChange: (posts: Schemas['Post'][]) => void;
}

function CandidateSheet({
  posts,
  onChange,
  onClose,
}: GalleryPostsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [place, setPlace] = useState<Schemas['Place']>();
  const [isSearching, setIsSearching] = useState(false);
  const candidates = useGalleryCandidates(place?.id);
  const isSelected = (post: Schemas['Post']): boolean => posts.some(({ id }) => id === post.id);

  function togglePost(post: Schemas['Post']): void {
    if (isSelected(post)) onChange(posts.filter(({ id }) => id !== post.id));
    else if (posts.length < MAX_POST_COUNT) onChange([...posts, post]);
    else showErrorToast(t('curator.galleries.postLimit', { maxCount: MAX_POST_COUNT }));
  }

  if (isSearching) {
    return (
      <PlacePickerSheet
        onPick={(pickedPlace) => {
          setPlace(pickedPlace);
          setIsSearching(false);
        }}
        onClose={() => setIsSearching(false)}
      />
    );
  }
  return (
    <Sheet title={t('curator.galleries.addPosts')} isFullHeight onClose={onClose}>
      <View style={styles.bar}>
        <ChipGroup>
          {place ? (
            <Chip
              label={place.nameOriginal}
              trailingIcon="close"
              isSelected
              onPress={() => setPlace(undefined)}
            />
          ) : (
            <Chip
              icon="search"
              label={t('curator.galleries.findByPlace')}
              onPress={() => setIsSearching(true)}
            />
          )}
        </ChipGroup>
      </View>
      <PagedList
        query={candidates}
        getKey={({ id }) => id}
        renderItem={(post) => (
          <SelectablePostRow
            post={post}
            caption={post.author.displayName}
            isSelected={isSelected(post)}
            onToggle={() => togglePost(post)}
          />
        )}
        emptyState={<EmptyState isCompact artwork="search" title={t('curator.galleries.noCandidates')} />}
      />
      <View style={styles.bar}>
        <Button label={t('collection.picker.done', { count: posts.length })} onPress={onClose} />
      </View>
    </Sheet>
  );
}

export function GalleryPostsSection({ posts, onChange }: GalleryPostsProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const addAction = { label: t('curator.galleries.addPosts'), onPress: () => setIsPicking(true) };
  return (
    <View style={styles.fill}>
      {posts.length === 0 ? (
        <EmptyState
          artwork="bento"
          title={t('curator.galleries.noPostsTitle')}
          message={t('curator.galleries.postsHint')}
          action={addAction}
        />
      ) : (
        <>
          <View style={styles.bar}>
            <ChipGroup>
              <Chip icon="add" {...addAction} />
            </ChipGroup>
          </View>
          <OrderedList
            items={posts}
            hint={t('curator.galleries.postsHint')}
            getName={({ places }) => places[0]?.nameOriginal ?? ''}
            renderRow={(post) => (
              <CollectionPostRow
                post={post}
                onRemove={() => onChange(posts.filter(({ id }) => id !== post.id))}
                style={styles.row}
              />
            )}
            onReorder={onChange}
          />
        </>
      )}
      {isPicking && <CandidateSheet posts={posts} onChange={onChange} onClose={() => setIsPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  row: { paddingRight: 0 },
});
