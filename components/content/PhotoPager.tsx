import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface PhotoPagerProps {
  photos: readonly { url: string; thumbnailUrl?: string; color?: string }[];
  onPhotoPress: (index: number) => void;
  /** Must give the pager its height or aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** Swipes through photos. Only the current photo and its neighbours are loaded. */
export function PhotoPager({ photos, onPhotoPress, style }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setPageSize({ width: layout.width, height: layout.height })}
      style={[styles.pager, style]}
    >
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setScrolledIndex(Math.max(0, Math.round(contentOffset.x / Math.max(1, layoutMeasurement.width))))
        }
      >
        {photos.map(({ url, thumbnailUrl, color }, index) => (
          <Touchable
            key={url}
            aria-label={t('content.photo', { position: index + 1, total: photos.length })}
            onPress={() => onPhotoPress(index)}
            style={pageSize}
          >
            {Math.abs(index - currentIndex) <= 1 && (
              <Photo
                url={url}
                thumbnailUrl={thumbnailUrl}
                style={[styles.fill, color !== undefined && { backgroundColor: color }]}
              />
            )}
          </Touchable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <Badge tone="media" label={`${currentIndex + 1} / ${photos.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: 'hidden' },
  fill: { flex: 1 },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
});
