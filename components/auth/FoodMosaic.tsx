import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArtworkTile } from '@/components/ui/Artwork';
import { getTagArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';

/** What the rest of the screen needs at the default text size. */
const FORM_HEIGHT = 590;

const columns = [
  { tagIds: ['sushi', 'dumplings'], offset: spacing.xl },
  { tagIds: ['noodles', 'dessert'], offset: 0 },
  { tagIds: ['street-food', 'barbecue'], offset: spacing.xl },
];

/** The illustration of the sign-in screen. It shrinks on short phones and with large text, to keep the email field in view. */
export function FoodMosaic(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const tileSize = Math.min(108, Math.max(48, (height - FORM_HEIGHT * fontScale) / 2));
  return (
    <View style={styles.mosaic}>
      {columns.map(({ tagIds, offset }) => (
        <View key={tagIds[0]} style={[styles.column, { paddingTop: offset }]}>
          {tagIds.map((tagId) => (
            <ArtworkTile key={tagId} name={getTagArtwork(tagId)} size={tileSize} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
  tile: { width: '100%', borderRadius: radii.sheet },
});
