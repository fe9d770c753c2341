import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { joinMetadata } from '@/utils/text';

type Cover = Schemas['Collection']['covers'][number];

function CoverPicture({
  cover,
  artworkSize,
}: {
  cover: Cover | undefined;
  artworkSize: number;
}): ReactElement {
  if (cover?.photo) return <Photo url={cover.photo.thumbnailUrl} style={styles.picture} />;
  return (
    <ArtworkTile
      name={cover ? getCategoryArtwork(cover.categoryIds) : 'folder'}
      size={artworkSize}
      style={styles.picture}
    />
  );
}

/** One large picture beside up to two small ones, above the title. */
export function CollectionCard({ collection }: { collection: Schemas['Collection'] }): ReactElement {
  const { t } = useTranslation();
  const getTagLabels = useTagLabels();
  const [mainCover, ...sideCovers] = collection.covers;
  return (
    <Touchable onPress={() => router.push(`/collection/${collection.id}`)} style={styles.card}>
      <View style={styles.mosaic}>
        <View style={styles.mainColumn}>
          <CoverPicture cover={mainCover} artworkSize={88} />
        </View>
        {sideCovers.length > 0 && (
          <View style={styles.sideColumn}>
            {sideCovers.map((cover, index) => (
              <CoverPicture key={index} cover={cover} artworkSize={48} />
            ))}
          </View>
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {collection.title}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {joinMetadata(
          t('collection.postCount', { count: collection.postIds.length }),
          ...getTagLabels(collection.tagIds),
        )}
      </Text>
    </Touchable>
  );
}

export const CARD_MARGIN = 6;

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginBottom: spacing.lg },
  mosaic: {
    flexDirection: 'row',
    gap: 2,
    aspectRatio: 1.35,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  mainColumn: { flex: 2 },
  sideColumn: { flex: 1, gap: 2 },
  picture: { flex: 1, width: '100%', height: 'auto', borderRadius: 0 },
});
