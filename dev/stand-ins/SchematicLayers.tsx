import { Asset } from 'expo-asset';
import type { PigeonProps, Point, TileComponentProps } from 'pigeon-maps';

import type { MapMarker } from '@/adapters/map';
import type { MarkerImage } from '@/adapters/markerImages';

/** Overlaps its neighbours by half a point, which hides the seams at a fractional zoom. */
export function SchematicTile({ tile, tileLoaded }: TileComponentProps) {
  const style = {
    position: 'absolute',
    left: tile.left,
    top: tile.top,
    width: tile.width + 0.5,
    height: tile.height + 0.5,
  } as const;
  return <img src={tile.url} alt="" style={style} onLoad={tileLoaded} />;
}

// pigeon-maps passes `PigeonProps` to each of its children, with `anchor` projected to `left` and `top`.

interface SchematicMarkerProps extends PigeonProps {
  image: MarkerImage;
  marker?: MapMarker;
  onPress?: () => void;
}

/** Without `onPress` the marker is a plain image. */
export function SchematicMarker({ image, marker, onPress, left, top }: SchematicMarkerProps) {
  const { uri, width, height } = Asset.fromModule(image.source);
  const style = {
    position: 'absolute',
    left,
    top,
    width: width ?? undefined,
    height: height ?? undefined,
    zIndex: image.zIndex,
    transform: `translate(${-100 * image.anchor.x}%, ${-100 * image.anchor.y}%)`,
    border: 0,
    // On the web an asset's URL has no scale suffix, and markers have no file without one.
    background: `url("${uri.replace(/\.png$/, '@3x.png')}") center / contain`,
  } as const;

  if (!marker) return <div style={style} />;
  const attributes = { 'aria-label': marker.accessibilityLabel, 'data-testid': `map-marker-${marker.kind}` };
  if (!onPress) return <div role="img" style={style} {...attributes} />;
  return (
    <button
      type="button"
      className="pigeon-click-block"
      style={{ ...style, cursor: 'pointer' }}
      aria-pressed={marker.isSelected ?? false}
      onClick={onPress}
      {...attributes}
    />
  );
}

interface SchematicPolylineProps extends PigeonProps {
  points: Point[];
  color: string;
}

export function SchematicPolyline({ points, color, latLngToPixel }: SchematicPolylineProps) {
  // `latLngToPixel` keeps its identity when the camera moves, so a memoised line would stay behind.
  'use no memo';
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute', pointerEvents: 'none' }}>
      <polyline
        points={points.map((point) => latLngToPixel?.(point)).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </svg>
  );
}
