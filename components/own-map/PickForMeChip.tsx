import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters';
import type { Schemas } from '@/api/types';
import { DirectionsButton } from '@/components/place/DirectionsButton';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceName } from '@/components/place/PlaceName';
import { PlaceMetadata } from '@/components/place/PlaceRow';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useDeviceDistance, useOrigin } from '@/hooks/useOrigin';
import { formatDistance } from '@/utils/format';

import type { OwnMapFilter } from './filter';
import { findPickCandidates, shuffleItems } from './randomPick';
import { useOwnPlaces } from './useOwnPlaces';

type RandomPick = ReturnType<typeof findPickCandidates>;

interface PickProps {
  pick: RandomPick;
  onOpen: (place: Schemas['Place']) => void;
}

/** Steps through the shuffled candidates, so that none repeats before all have been shown. */
function PickedPlace({ pick: { candidates, radiusM }, onOpen }: PickProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const addDistance = useDeviceDistance();
  const [index, setIndex] = useState(0);
  const entry = candidates[index];
  const radius = formatDistance(radiusM);
  if (!entry) {
    return (
      <EmptyState
        isCompact
        artwork="bookmark"
        title={t('ownMap.pick.empty.title')}
        message={t('ownMap.pick.empty.message', { radius })}
      />
    );
  }

  function showNextCandidate(): void {
    system.playHaptic('light');
    setIndex((index + 1) % candidates.length);
  }

  const { place, bookmark } = entry;
  return (
    <>
      <Text color="secondaryText">{t('ownMap.pick.message', { count: candidates.length, radius })}</Text>
      <ArtworkTile name={getCategoryArtwork(place.categoryIds)} size={148} style={styles.cover} />
      <View aria-live="polite" style={styles.texts}>
        <PlaceName place={place} variant="headline" />
        <PlaceMetadata place={addDistance(place)} />
        {bookmark?.note ? <Text numberOfLines={3}>{bookmark.note}</Text> : null}
      </View>
      <View style={styles.actions}>
        <Button label={t('ownMap.pick.open')} onPress={() => onOpen(place)} style={styles.mainAction} />
        <DirectionsButton place={place} />
      </View>
      {candidates.length > 1 && (
        <Button
          variant="secondary"
          icon="shuffle"
          label={t('ownMap.pick.again')}
          onPress={showNextCandidate}
        />
      )}
      <PlaceAttribution places={[place]} />
    </>
  );
}

interface PickForMeChipProps {
  /** Narrows the choice by its text, tag and region. */
  filter: OwnMapFilter;
  /** Defaults to opening Place Detail. */
  onPlacePress?: (place: Schemas['Place']) => void;
}

/** Chooses a nearby want-to-go place at random, and shows it in a sheet. */
export function PickForMeChip({
  filter: { text, tagId, regionId },
  onPlacePress,
}: PickForMeChipProps): ReactElement {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { data: entries } = useOwnPlaces({ text, tagId, regionId });
  const [pick, setPick] = useState<RandomPick>();

  function startPick(): void {
    if (!origin || !entries) return;
    const { candidates, radiusM } = findPickCandidates(entries, origin);
    setPick({ candidates: shuffleItems(candidates), radiusM });
  }

  function openPlace(place: Schemas['Place']): void {
    setPick(undefined);
    if (onPlacePress) onPlacePress(place);
    else router.push(`/place/${place.id}`);
  }

  return (
    <>
      <Chip
        icon="dice-outline"
        label={t('ownMap.pick.title')}
        isDisabled={!origin || !entries}
        onPress={startPick}
      />
      {pick && (
        <Sheet title={t('ownMap.pick.title')} onClose={() => setPick(undefined)}>
          <PickedPlace pick={pick} onOpen={openPlace} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', borderRadius: radii.card },
  texts: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
