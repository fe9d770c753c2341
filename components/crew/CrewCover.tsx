import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/ui/Artwork';
import { Header } from '@/components/ui/Header';
import { artworks, getTagArtwork } from '@/constants/artwork';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Two header buttons on each side keep the illustrations centred. */
const BUTTONS_WIDTH = 4 * sizes.touchTarget + 2 * spacing.gutter;
const MAX_ARTWORK_SIZE = 72;
const SIDE_ARTWORK_SCALE = 0.6;

interface CrewCoverProps {
  tagIds: string[];
  /** The header's trailing actions. */
  children: ReactNode;
}

/** The header over the illustrations of the first three tags. It reaches under the status bar of a full-bleed screen. */
export function CrewCover({ tagIds, children }: CrewCoverProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [mainName = 'restaurant', leftName, rightName] = new Set(tagIds.map(getTagArtwork));
  const size = Math.min(MAX_ARTWORK_SIZE, (width - BUTTONS_WIDTH) / (1 + 2 * SIDE_ARTWORK_SCALE));
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: artworks[mainName].tint[scheme] }}>
      <View style={{ minHeight: size + spacing.md }}>
        <View style={[StyleSheet.absoluteFill, styles.artworks]}>
          {leftName && <Artwork name={leftName} size={size * SIDE_ARTWORK_SCALE} />}
          <Artwork name={mainName} size={size} />
          {rightName && <Artwork name={rightName} size={size * SIDE_ARTWORK_SCALE} />}
        </View>
        <Header>{children}</Header>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artworks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.md,
  },
});
