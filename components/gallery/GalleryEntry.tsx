import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Byline } from '@/components/people/Byline';
import { PlaceName } from '@/components/place/PlaceName';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatArea } from '@/utils/labels';
import { joinMetadata } from '@/utils/text';

import { GalleryCover } from './GalleryCover';

export function GalleryEntry({ post, index }: { post: Schemas['Post']; index: number }): ReactElement {
  const language = useLanguage();
  const [place] = post.places;
  const [photo] = post.photos;
  return (
    <Touchable onPress={() => router.push(`/post/${post.id}`)} style={styles.entry}>
      <View style={styles.heading}>
        <Text variant="title" color="accent">
          {String(index + 1).padStart(2, '0')}
        </Text>
        {place && (
          <View style={styles.fill}>
            <PlaceName place={place} variant="section" />
            <Text variant="caption" color="secondaryText" numberOfLines={1}>
              {joinMetadata(formatArea(place, language), post.dishes.join(', '))}
            </Text>
          </View>
        )}
      </View>
      {photo && <GalleryCover photo={photo} isLarge style={styles.photo} />}
      {post.body !== '' && <Text numberOfLines={4}>{post.body}</Text>}
      <View style={styles.heading}>
        <View style={styles.fill}>
          <Byline user={post.author} />
        </View>
        <Stars rating={post.rating} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xxl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  photo: { aspectRatio: 3 / 2 },
});
