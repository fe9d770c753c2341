import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MarkerArtworkName } from '@/constants/artwork';
import type { ColorScheme } from '@/constants/theme';
import type { Coordinate } from '@/utils/geo';
import type { Camera, CameraTarget, MapPadding, Viewport } from '@/utils/viewport';

export type { Camera, CameraTarget, Coordinate, MapPadding };

interface BaseMarker {
  /** Unique within one map and stable between renders. */
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  isSelected?: boolean;
}

export interface PlaceMarker extends BaseMarker {
  /** `friend` also marks the places of a crew. */
  kind: 'own' | 'pending' | 'bookmark' | 'friend' | 'nearby';
  artwork: MarkerArtworkName;
}

export interface StopMarker extends BaseMarker {
  kind: 'stop';
  /** 1 to 12. */
  number: number;
  /** Draws the stop in grey, for lists in which another stop is selected. */
  isDimmed?: boolean;
}

export interface ClusterMarker extends BaseMarker {
  kind: 'cluster';
  /** At least 2. */
  count: number;
}

export type MapMarker = PlaceMarker | StopMarker | ClusterMarker;

export interface CameraIdleEvent extends Viewport {
  /** True when the user moved the camera, false for the first layout and for `MapHandle` calls. */
  isGesture: boolean;
}

export interface MapHandle {
  /** Centres the area inside `padding` on `center`. The zoom is unchanged when `zoom` is omitted. */
  moveCamera(camera: { center: Coordinate; zoom?: number }): void;
  /** Shows all `coordinates` inside `padding`, across the antimeridian when that is narrower. */
  fitCoordinates(coordinates: readonly Coordinate[]): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  /** A centre and zoom, or `{ coordinates }` to fit. Read once, at the first layout. */
  initialCamera: CameraTarget;
  markers: readonly MapMarker[];
  polyline?: readonly Coordinate[];
  userPosition?: Coordinate | null;
  /** The edges, in points, that other views cover. */
  padding?: Partial<MapPadding>;
  /** When false, touches pass through to the parent view. Defaults to true. */
  isInteractive?: boolean;
  /** Defaults to `flex: 1`. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Not called for a press on a marker. */
  onPress?: (coordinate: Coordinate) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called after the first layout and whenever the camera stops. */
  onCameraIdle?: (event: CameraIdleEvent) => void;
}

export interface MapAdapterProps extends MapProps {
  colorScheme: ColorScheme;
}

/** Screens render this through components/map/BaseMap, which supplies `colorScheme`. */
export type MapComponent = ComponentType<MapAdapterProps>;
