import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Byline } from '@/components/people/Byline';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatTimeAgo } from '@/utils/format';

export function StoryTeaser({ story }: { story: Schemas['Story'] }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const [cover] = story.photos;
  return (
    <Touchable onPress={() => router.push(`/story/${story.id}`)} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="button" numberOfLines={2}>
          {story.title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {story.excerpt}
        </Text>
        <Byline user={story.author} note={formatTimeAgo(story.createdAt, language)} />
      </View>
      {cover && <Photo url={cover.thumbnailUrl} style={[styles.cover, { backgroundColor: cover.color }]} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: 6 },
  cover: { width: 92, height: 92, borderRadius: radii.control },
}));
