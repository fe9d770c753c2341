import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '@/adapters/map';
import type { Route } from '@/api/routes';
import type { Schemas } from '@/api/types';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { TagList } from '@/components/tag/TagList';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { usePosition } from '@/hooks/usePosition';
import { joinMetadata } from '@/utils/text';

import { MapPanelScreen } from './MapPanelScreen';
import { RouteMap } from './RouteMap';
import { StopRow } from './StopRow';
import { formatRouteSummary } from './summary';

const MIN_REGULAR_HEIGHT = 740;

interface RouteViewProps {
  route: Route;
  /** Added to the line of stop count and distance. */
  note?: string;
  headerActions?: ReactNode;
  onBackPress?: () => void;
  renderStopActions: (stop: Schemas['RouteStop']) => ReactNode;
  /** Scrolls with the stops, after the last one. */
  listFooter?: ReactNode;
  footer?: ReactNode;
  /** Shown under the title. */
  children?: ReactNode;
}

/** A route's map and stops. It needs no session. */
export function RouteView({
  route,
  note,
  renderStopActions,
  listFooter,
  footer,
  children,
  ...screenProps
}: RouteViewProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height / fontScale < MIN_REGULAR_HEIGHT;
  const { position } = usePosition();
  const [selectedPlaceId, setSelectedPlaceId] = useState<string>();
  const scrollRef = useRef<ScrollView>(null);
  /** Keyed by place id. */
  const rowOffsets = useRef(new Map<string, number>());
  const { stops } = route;

  function revealStop(placeId: string): void {
    setSelectedPlaceId(placeId);
    scrollRef.current?.scrollTo({ y: rowOffsets.current.get(placeId) });
  }

  const renderMap = (padding: Partial<MapPadding>): ReactElement => (
    <RouteMap
      stops={stops}
      padding={padding}
      userPosition={position}
      selectedPlaceId={selectedPlaceId}
      onStopPress={revealStop}
    />
  );
  // On a short screen it follows the stops, which it would otherwise push out of view.
  const description = (route.description !== '' || route.tagIds.length > 0) && (
    <View style={styles.description}>
      {route.description ? <Text>{route.description}</Text> : null}
      <TagList tagIds={route.tagIds} />
    </View>
  );
  return (
    <MapPanelScreen {...screenProps} renderMap={stops.length > 0 ? renderMap : undefined}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={{ paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }}
      >
        <View style={styles.introduction}>
          <View style={styles.heading}>
            <Text variant={isShortScreen ? 'section' : 'headline'} role="heading">
              {route.title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinMetadata(formatRouteSummary(stops, t), note)}
            </Text>
          </View>
          {children}
          {stops.length === 0 && <Text color="secondaryText">{t('route.noVisibleStops')}</Text>}
        </View>
        {!isShortScreen && description}
        {stops.map((stop) => (
          <StopRow
            key={stop.placeId}
            stop={stop}
            routeVisibility={route.visibility}
            isSelected={stop.placeId === selectedPlaceId}
            onPress={() => setSelectedPlaceId(stop.placeId === selectedPlaceId ? undefined : stop.placeId)}
            onLayout={({ nativeEvent }) => rowOffsets.current.set(stop.placeId, nativeEvent.layout.y)}
            actions={renderStopActions(stop)}
          />
        ))}
        {isShortScreen && description}
        <PlaceAttribution places={stops.map(({ place }) => place)} style={styles.attribution} />
        {listFooter}
      </ScrollView>
      {footer}
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.xs },
  description: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  heading: { gap: spacing.xs },
  attribution: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
