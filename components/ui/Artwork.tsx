import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ArtworkName, artworks } from '@/constants/artwork';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ArtworkProps {
  name: ArtworkName;
  size: number;
}

export function Artwork({ name, size }: ArtworkProps): ReactElement {
  return <Image source={artworks[name].source} accessibilityLabel="" style={{ width: size, height: size }} />;
}

/** An illustration on its pastel square. `style` can stretch the tile, for a cover. */
export function ArtworkTile({
  name,
  size,
  style,
}: ArtworkProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  const { scheme } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: artworks[name].tint[scheme] },
        style,
      ]}
    >
      <Artwork name={name} size={Math.round(size * 0.6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
