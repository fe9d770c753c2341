import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { UploadBadge } from '@/components/post/UploadStatus';
import { Photo } from '@/components/ui/Photo';
import { Stars } from '@/components/ui/Rating';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDay } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

const THUMBNAIL_SIZE = 40;

function VisitCard({ visit }: { visit: OwnPost }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const [photo] = visit.photos;
  return (
    <Touchable testID="visit" onPress={() => router.push(`/post/${visit.id}`)} style={styles.card}>
      {photo && <Photo url={photo.thumbnailUrl} style={styles.thumbnail} />}
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={1}>
          {joinMetadata(formatDay(visit.visitDate, language), visit.dishes[0])}
        </Text>
        <Stars rating={visit.rating} size={13} />
      </View>
      <UploadBadge post={visit} />
    </Touchable>
  );
}

/** The member's posts at one place, in a line that scrolls sideways across the parent's gutter. */
export function VisitList({ visits }: { visits: readonly OwnPost[] }): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={visits}
      keyExtractor={(visit) => visit.id}
      renderItem={({ item }) => <VisitCard visit={item} />}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: THUMBNAIL_SIZE + 2 * spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.badge },
  texts: { maxWidth: 190, gap: 2, paddingHorizontal: spacing.xs },
}));
