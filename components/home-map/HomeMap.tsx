import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Camera } from '@/adapters/map';
import type { Schemas } from '@/api/types';
import { ClusteredMap } from '@/components/map/ClusteredMap';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { buildPlaceMarker } from '@/components/place/placeMarkers';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsTyping } from '@/hooks/useIsTyping';
import { useLanguage } from '@/hooks/useLanguage';
import { usePosition } from '@/hooks/usePosition';

import { LayerChips } from './LayerChips';
import { LocateButton } from './LocateButton';
import { MapNotices } from './MapNotices';
import { MapSearchBar } from './MapSearchBar';
import { PlaceSheet } from './PlaceSheet';
import { ResultsSheet, sheetIndexes, useSheetHeights } from './ResultsSheet';
import { useHomeMap } from './useHomeMap';

/** The search bar and the chips, until they are measured. */
const TOP_CONTROLS_HEIGHT = 108;

export function HomeMap({ initialCamera }: { initialCamera: Camera }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { position } = usePosition();
  const { mapCamera, layerId, layer, entriesById, selectedPlaces, ...homeMap } = useHomeMap(initialCamera);
  const { mapRef, camera, area } = mapCamera;
  const entries = [...entriesById.values()];
  const hasSelection = selectedPlaces.length > 0;

  const { sheetIndex, setSheetIndex } = homeMap;
  const { collapsedHeight, restingHeight } = useSheetHeights();
  const [placeSheetHeight, setPlaceSheetHeight] = useState(restingHeight);
  // The own-map search field is in the sheet, which must rise above the keyboard.
  const isTyping = useIsTyping();
  const resultsHeight = sheetIndex === sheetIndexes.collapsed ? collapsedHeight : restingHeight;
  const [controlsHeight, setControlsHeight] = useState(TOP_CONTROLS_HEIGHT);
  const topInset = insets.top + spacing.sm + controlsHeight;
  const resultsPosition = useSharedValue(0);
  const placePosition = useSharedValue(0);
  const overlayStyle = useAnimatedStyle(() => ({
    height: hasSelection ? placePosition.get() : resultsPosition.get(),
  }));

  function selectPlaces(places: Schemas['Place'][]): void {
    Keyboard.dismiss();
    homeMap.selectPlaces(places);
  }

  useBackHandler(isFocused && (hasSelection || sheetIndex === sheetIndexes.expanded), () =>
    hasSelection ? selectPlaces([]) : setSheetIndex(sheetIndexes.resting),
  );

  return (
    <>
      <ClusteredMap
        ref={mapRef}
        testID="home-map"
        initialCamera={initialCamera}
        markers={entries.map(({ place, kind }) => buildPlaceMarker(place, kind, language))}
        selectedId={selectedPlaces[0]?.id}
        dropCount={homeMap.focusCount}
        userPosition={position}
        padding={{ top: topInset, bottom: hasSelection ? placeSheetHeight : resultsHeight }}
        onCameraIdle={mapCamera.handleCameraIdle}
        onMarkersPress={(ids) => selectPlaces(ids.flatMap((id) => entriesById.get(id)?.place ?? []))}
        onPress={() => selectPlaces([])}
      />
      <Animated.View
        pointerEvents="box-none"
        style={[styles.overlay, { paddingTop: insets.top + spacing.sm }, overlayStyle]}
      >
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          <MapSearchBar center={camera.center} />
          <LayerChips
            layerId={layerId}
            isDiscoveryAvailable={homeMap.isDiscoveryAvailable}
            onChange={homeMap.chooseLayer}
          />
        </View>
        {/* On a small phone a banner would cover the selected pin. */}
        {!hasSelection && <MapNotices isOutsideDiscovery={homeMap.isOutsideDiscovery} />}
        {layer.isAreaBound && mapCamera.isAreaOutdated && !hasSelection && (
          <View style={styles.searchArea}>
            <Chip
              isFloating
              icon="refresh"
              label={t('homeMap.searchArea')}
              onPress={mapCamera.searchVisibleArea}
            />
          </View>
        )}
        <View style={styles.bottomControls}>
          <LocateButton
            onLocate={(point) => {
              selectPlaces([]);
              mapCamera.searchAround(point);
            }}
          />
          <PlaceAttribution isOverMap places={entries.map(({ place }) => place)} />
        </View>
      </Animated.View>
      {/* It stays mounted under a selection, so that the list keeps its scroll position. */}
      <View
        accessibilityElementsHidden={hasSelection}
        importantForAccessibility={hasSelection ? 'no-hide-descendants' : 'auto'}
        style={[styles.sheetFrame, hasSelection && styles.hidden]}
      >
        <ResultsSheet
          layer={layer}
          listKey={`${layerId}/${area.center.lat}/${area.center.lng}`}
          index={isTyping ? sheetIndexes.expanded : sheetIndex}
          topInset={topInset}
          position={resultsPosition}
          onIndexChange={setSheetIndex}
          onPlacePress={(place) => selectPlaces([place])}
        />
      </View>
      {hasSelection && (
        <PlaceSheet
          places={selectedPlaces}
          position={placePosition}
          onHeightChange={setPlaceSheetHeight}
          onPlacePress={(place) => selectPlaces([place])}
          onClose={() => selectPlaces([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  searchArea: { alignSelf: 'center' },
  bottomControls: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  sheetFrame: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none', transform: [{ translateY: 2000 }] },
});
