import { type ComponentType, useImperativeHandle, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { MapAdapterProps } from '@/adapters/map';
import { mapPalettes } from '@/constants/mapColors';
import { type CameraMove, type MapLayout, NO_PADDING } from '@/utils/viewport';

export interface MapSurfaceProps extends Omit<MapAdapterProps, 'ref' | 'padding' | 'style' | 'testID'> {
  layout: MapLayout;
  /** The latest `MapHandle` call. Each call makes a new object. */
  cameraMove: CameraMove | null;
}

interface MapFrameProps extends MapAdapterProps {
  Surface: ComponentType<MapSurfaceProps>;
}

/**
 * Measures the map's view and then mounts `Surface` in it. `MapHandle` calls reach `Surface` as a prop, so a
 * call made before the map is ready is kept, and one made with a change of `padding` uses the new padding.
 */
export function MapFrame({ Surface, ref, padding, style, testID, ...surfaceProps }: MapFrameProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const [cameraMove, setCameraMove] = useState<CameraMove | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera) => setCameraMove({ ...camera }),
      fitCoordinates: (coordinates) => setCameraMove({ coordinates }),
    }),
    [],
  );

  return (
    <View
      testID={testID}
      style={[
        style ?? styles.fill,
        styles.frame,
        { backgroundColor: mapPalettes[surfaceProps.colorScheme].land },
        surfaceProps.isInteractive === false && styles.inert,
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A view on a hidden screen measures 0 by 0.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && (
        <Surface
          {...surfaceProps}
          layout={{ width: size.width, height: size.height, padding: { ...NO_PADDING, ...padding } }}
          cameraMove={cameraMove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
