import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTags } from '@/api/reference';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

import { ChoiceChip } from './ChoiceChip';
import type { OwnMapFilter } from './filter';
import { isWantToGo } from './ownPlaces';
import { precomputeSearchTexts } from './searchText';
import { countPlacesByRegion, countPlacesByTag } from './statistics';
import { useOwnPlaces } from './useOwnPlaces';

const MIN_RATINGS = [5, 4, 3, 2];

interface OwnMapFilterBarProps {
  filter: OwnMapFilter;
  onChange: (filter: OwnMapFilter) => void;
  /** `posts` leaves out everything about want-to-go places. */
  subject?: 'places' | 'posts';
  /** A control beside the search field. */
  trailing?: ReactNode;
  /** Chips before the filters. */
  children?: ReactNode;
}

/** A search field and filter chips that offer the member's own tags and regions. It supplies the gutter. */
export function OwnMapFilterBar({
  filter,
  onChange,
  subject = 'places',
  trailing,
  children,
}: OwnMapFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: tags } = useTags();
  const { data: allEntries } = useOwnPlaces();
  useEffect(() => precomputeSearchTexts(allEntries ?? []), [allEntries]);
  const entries = (allEntries ?? []).filter((entry) => subject === 'places' || !isWantToGo(entry));

  const ratingOptions = MIN_RATINGS.map((rating) => ({
    value: rating,
    label: rating === 5 ? t('ownMap.filter.topRating') : t('ownMap.filter.minRating', { rating }),
  }));
  const tagOptions = countPlacesByTag(entries, tags ?? []).map(({ value, placeCount }) => ({
    value: value.id,
    label: getLabel(value.labels, language),
    description: t('ownMap.placeCount', { count: placeCount }),
  }));
  const regionOptions = countPlacesByRegion(entries).map(({ value, placeCount }) => ({
    value: value.id,
    label: getLabel(value.names, language),
    description: t('ownMap.placeCount', { count: placeCount }),
  }));

  return (
    <View>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t(`ownMap.search.${subject}`)}
          value={filter.text}
          onChangeText={(text) => onChange({ ...filter, text })}
          style={styles.searchField}
        />
        {trailing}
      </View>
      <ChipRow>
        {children}
        {subject === 'places' &&
          (['visited', 'wantToGo'] as const).map((status) => (
            <Chip
              key={status}
              label={t(`ownMap.status.${status}`)}
              isSelected={filter.status === status}
              onPress={() => onChange({ ...filter, status: filter.status === status ? undefined : status })}
            />
          ))}
        <ChoiceChip
          title={t('ownMap.filter.rating')}
          options={ratingOptions}
          value={filter.minRating}
          onChange={(minRating) => onChange({ ...filter, minRating })}
        />
        <ChoiceChip
          title={t('ownMap.filter.tag')}
          options={tagOptions}
          value={filter.tagId}
          onChange={(tagId) => onChange({ ...filter, tagId })}
        />
        <ChoiceChip
          title={t('ownMap.filter.region')}
          options={regionOptions}
          value={filter.regionId}
          onChange={(regionId) => onChange({ ...filter, regionId })}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  searchField: { flex: 1 },
});
