import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentCard } from '@/components/content/ContentCard';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

interface StoryCardProps {
  story: Schemas['Story'];
  /** Follows the time under the author's name. */
  note?: string;
}

export function StoryCard({ story, note }: StoryCardProps): ReactElement {
  const { t } = useTranslation();
  const [cover] = story.photos;
  const placeCount = story.places.length;
  return (
    <ContentCard targetType="story" content={story} note={note}>
      <Card onPress={() => router.push(`/story/${story.id}`)} style={styles.card}>
        {cover && <Photo url={cover.thumbnailUrl} style={[styles.cover, { backgroundColor: cover.color }]} />}
        <View style={styles.texts}>
          <Text variant="label" color="accent">
            {joinMetadata(t('story.label'), placeCount > 0 && t('story.placeCount', { count: placeCount }))}
          </Text>
          <Text variant="section" numberOfLines={2}>
            {story.title}
          </Text>
          {story.excerpt !== '' && (
            <Text color="secondaryText" numberOfLines={cover ? 2 : 4}>
              {story.excerpt}
            </Text>
          )}
        </View>
      </Card>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  cover: { aspectRatio: 2 },
  texts: { gap: spacing.xs, padding: spacing.lg },
});
