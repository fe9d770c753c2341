import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { BookmarkNote } from '@/components/bookmark/BookmarkNote';
import { FriendRatings } from '@/components/people/FriendRatings';
import { PlaceActions } from '@/components/place/PlaceActions';
import { PlaceHeading } from '@/components/place/PlaceHeading';
import { PlaceResultRow } from '@/components/place/PlaceResultRow';
import { useOwnPlace } from '@/components/place/useOwnPlace';
import { VisitList } from '@/components/place/VisitList';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useDirectionsMenu } from '@/hooks/useDirectionsMenu';

import { MapSheet } from './MapSheet';

const MAX_HEIGHT_FRACTION = 0.46;
const HANDLE_HEIGHT = 24;

type Place = Schemas['Place'];

function CloseButton({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      size={22}
      color="secondaryText"
      accessibilityLabel={t('common.close')}
      onPress={onClose}
      style={styles.close}
    />
  );
}

function PlacePreview({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const visits = useOwnPlace(place.id)?.visits ?? [];
  const showDirectionsMenu = useDirectionsMenu();
  const openDetail = (): void => router.push(`/place/${place.id}`);
  return (
    <View style={styles.preview}>
      <View style={styles.header}>
        <Touchable onPress={openDetail} style={styles.fill}>
          <PlaceHeading place={place} />
        </Touchable>
        <CloseButton onClose={onClose} />
      </View>
      <FriendRatings place={place} />
      {/* Above the rest, so that a small phone shows the main actions without scrolling. */}
      <PlaceActions place={place} />
      <ChipGroup>
        <Chip
          icon="navigate-outline"
          label={t('place.directions.title')}
          onPress={() => showDirectionsMenu(place)}
        />
        <Chip icon="information-circle-outline" label={t('homeMap.placeDetails')} onPress={openDetail} />
      </ChipGroup>
      {visits.length > 0 ? <VisitList visits={visits} /> : <BookmarkNote place={place} />}
    </View>
  );
}

interface PlaceSheetProps {
  /** One place, or several that share a point. */
  places: readonly Place[];
  position: SharedValue<number>;
  onHeightChange: (height: number) => void;
  onPlacePress: (place: Place) => void;
  onClose: () => void;
}

export function PlaceSheet({
  places,
  position,
  onHeightChange,
  onPlacePress,
  onClose,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const onlyPlace = places.length === 1 ? places[0] : undefined;
  return (
    <MapSheet
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animatedPosition={position}
      onClose={onClose}
    >
      <BottomSheetScrollView testID="place-sheet">
        <View
          onLayout={({ nativeEvent }) =>
            onHeightChange(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))
          }
          style={styles.content}
        >
          {onlyPlace ? (
            <PlacePreview place={onlyPlace} onClose={onClose} />
          ) : (
            <>
              <View style={[styles.header, styles.gutter]}>
                <Text variant="section" role="heading" style={styles.fill}>
                  {t('homeMap.placesAtPoint', { placeCount: places.length })}
                </Text>
                <CloseButton onClose={onClose} />
              </View>
              {places.map((place) => (
                <PlaceResultRow key={place.id} place={place} onPress={() => onPlacePress(place)} />
              ))}
            </>
          )}
        </View>
      </BottomSheetScrollView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  content: { paddingBottom: spacing.lg },
  preview: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { marginTop: -spacing.sm, marginRight: -spacing.md, marginLeft: -spacing.xs },
});
