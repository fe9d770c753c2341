import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ArtworkTile } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { getTagArtwork } from '@/constants/artwork';
import { floatingShadow, radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** What the rest of the screen needs at the default text size. */
const CONTENT_HEIGHT = 480;

/** Offsets and diameters are fractions of the illustration's size. */
const FOODS = [
  { tagId: 'noodles', left: 0.06, top: 0.1, diameter: 0.26 },
  { tagId: 'sushi', left: 0.66, top: 0.08, diameter: 0.21 },
  { tagId: 'dessert', left: 0.72, top: 0.54, diameter: 0.24 },
  { tagId: 'dumplings', left: 0.14, top: 0.68, diameter: 0.22 },
];

/** Dishes around the member's position. */
export function NearbyIllustration(): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(320, Math.max(160, height - CONTENT_HEIGHT * fontScale));
  return (
    <View aria-hidden style={styles.container}>
      <View style={[styles.circle, styles.outerCircle, { width: size, height: size }]}>
        <View style={[styles.circle, styles.innerCircle]}>
          <View style={[styles.circle, styles.position]}>
            <Icon name="navigate" size={size * 0.1} color="onAccent" />
          </View>
        </View>
        {FOODS.map(({ tagId, left, top, diameter }) => (
          <ArtworkTile
            key={tagId}
            name={getTagArtwork(tagId)}
            size={size * diameter}
            style={[styles.food, { left: size * left, top: size * top }]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outerCircle: { backgroundColor: colors.accentTint },
  innerCircle: { width: '58%', height: '58%', borderWidth: 2, borderColor: colors.surface },
  position: { width: '36%', height: '36%', backgroundColor: colors.accent },
  food: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: floatingShadow,
  },
}));
