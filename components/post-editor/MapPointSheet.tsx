import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAdapters } from '@/adapters';
import type { MapHandle } from '@/adapters/map';
import type { Schemas } from '@/api/types';
import { BaseMap } from '@/components/map/BaseMap';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useOrigin } from '@/hooks/useOrigin';
import { usePosition } from '@/hooks/usePosition';
import { useSettingsPrompt } from '@/hooks/useSettingsPrompt';
import type { Coordinate } from '@/utils/geo';
import { showErrorToast } from '@/utils/toast';
import { MIN_ZOOM, STREET_ZOOM } from '@/utils/viewport';

import { MapPointPanel } from './MapPointPanel';

const REGION_ZOOM = 11;

interface MapPointSheetProps {
  /** Defaults to the phone's position, or else the home region. */
  center: Coordinate | undefined;
  initialPoint?: Coordinate;
  /** The name offered for a new place. */
  initialName?: string;
  cachedPlaces: Schemas['Place'][];
  onPick: (place: Schemas['Place']) => void;
  onClose: () => void;
}

export function MapPointSheet({
  center,
  initialPoint,
  onClose,
  ...panelProps
}: MapPointSheetProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const promptForSettings = useSettingsPrompt();
  const mapRef = useRef<MapHandle>(null);
  const { origin, isDevicePosition, isPending } = useOrigin();
  const { position, requestPosition } = usePosition();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const [point, setPoint] = useState(initialPoint);
  const initialCenter = center ?? origin;
  const initialCamera = initialCenter
    ? { center: initialCenter, zoom: center || isDevicePosition ? STREET_ZOOM : REGION_ZOOM }
    : { center: { lat: 0, lng: 0 }, zoom: MIN_ZOOM };
  const accessibilityLabel = t('postEditor.point.marker');

  // The panel that opens under the map could otherwise push the point out of view.
  function selectPoint(coordinate: Coordinate): void {
    setPoint(coordinate);
    mapRef.current?.moveCamera({ center: coordinate });
  }

  async function explainMissingPosition(): Promise<void> {
    if ((await location.getPermission()) === 'granted')
      return showErrorToast(t('postEditor.point.noPosition'));
    await promptForSettings({
      title: t('postEditor.point.deniedTitle'),
      message: t('postEditor.point.deniedMessage'),
    });
  }

  async function selectPosition(): Promise<void> {
    const coordinate = await requestPosition().catch(() => undefined);
    if (!coordinate) return explainMissingPosition();
    setPoint(coordinate);
    mapRef.current?.moveCamera({ center: coordinate, zoom: STREET_ZOOM });
  }

  return (
    <Sheet title={t('postEditor.places.map')} isFullHeight onClose={onClose}>
      <View style={[styles.map, isTyping && styles.collapsibleMap]}>
        {/* The camera is read once, so the map is remounted when a late position arrives before any tap. */}
        <BaseMap
          key={isPending && !point ? 'pending' : 'ready'}
          ref={mapRef}
          testID="point-map"
          initialCamera={point ? { center: point, zoom: STREET_ZOOM } : initialCamera}
          userPosition={position}
          markers={
            point
              ? [{ id: 'point', kind: 'own', artwork: 'restaurant', coordinate: point, accessibilityLabel }]
              : []
          }
          onPress={selectPoint}
        />
        <IconButton
          variant="floating"
          icon="locate-outline"
          accessibilityLabel={t('postEditor.point.usePosition')}
          onPress={selectPosition}
          style={styles.positionButton}
        />
      </View>
      {point ? (
        <MapPointPanel point={point} {...panelProps} />
      ) : (
        <Text color="secondaryText" isCentered style={styles.hint}>
          {t('postEditor.point.hint')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 120, marginTop: spacing.sm },
  // On a small phone, the keyboard leaves room only for the name and its button.
  collapsibleMap: { minHeight: 0, overflow: 'hidden' },
  positionButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  hint: { padding: spacing.gutter },
});
