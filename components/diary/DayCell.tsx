import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDate } from '@/utils/format';
import { joinMetadata } from '@/utils/text';

const CELL_HEIGHT = 46;

function DayPicture({ posts }: { posts: OwnPost[] }): ReactElement {
  const styles = useStyles();
  const [photo] = posts.flatMap(({ photos }) => photos);
  const categoryIds = posts[0]?.places[0]?.categoryIds ?? [];
  return photo ? (
    <Photo url={photo.thumbnailUrl} style={styles.picture} />
  ) : (
    <ArtworkTile name={getCategoryArtwork(categoryIds)} size={CELL_HEIGHT} style={styles.picture} />
  );
}

interface DayCellProps {
  date: string;
  posts: OwnPost[];
  isSelected: boolean;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** The day's number, or a picture of what was eaten. */
export function DayCell({
  date,
  posts,
  isSelected,
  isToday,
  isDisabled,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isPending = posts.some(({ upload }) => upload?.status === 'pending');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinMetadata(
        formatDate(date, 'weekdayLong', language),
        posts.length > 0 && t('diary.mealCount', { count: posts.length }),
        isPending && t('offline.badge.pending'),
      )}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      {posts.length > 0 ? (
        <DayPicture posts={posts} />
      ) : (
        <Text
          variant={isToday ? 'bodyStrong' : 'body'}
          color={isToday ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(-2))}
        </Text>
      )}
      {isPending && (
        <View style={[styles.mark, styles.pendingMark]}>
          <Icon name="cloud-upload-outline" size={12} color="warning" />
        </View>
      )}
      {posts.length > 1 && (
        <View style={[styles.mark, styles.countMark]}>
          <Text variant="label" color="onInverse" allowFontScaling={false}>
            {posts.length}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: CELL_HEIGHT,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.control + 1,
  },
  selected: { borderColor: colors.accent },
  picture: { width: '100%', height: '100%', borderRadius: radii.control - 2 },
  mark: {
    position: 'absolute',
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pendingMark: { top: -2, backgroundColor: colors.warningFill },
  countMark: { bottom: -2, backgroundColor: colors.inverse },
}));
