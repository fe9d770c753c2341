import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMe } from '@/api/account';
import { useNearbyPlaces } from '@/api/places';
import { useCategories } from '@/api/reference';
import { PlaceAttribution } from '@/components/place/PlaceAttribution';
import { PlaceResultRow } from '@/components/place/PlaceResultRow';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { Coordinate } from '@/utils/geo';
import { getLabel } from '@/utils/labels';

import { RecentSearches } from './RecentSearches';

const SUGGESTED_CATEGORY_IDS = [
  'noodles',
  'barbecue',
  'sushi',
  'cafe',
  'chicken',
  'dumplings',
  'dessert',
  'bakery',
  'soup',
  'curry',
  'seafood',
  'street-food',
  'pizza',
  'bar',
];
/** At the default text size, a narrower tile breaks a label such as "Dumplings". */
const MIN_TILE_WIDTH = 78;
const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_COUNT = 2;
const ROW_COUNT = 2;
const EXAMPLE_KEYS = ['dish', 'area', 'diet', 'otherLanguage'] as const;
const POPULAR_PLACE_COUNT = 5;

interface SearchSuggestionsProps {
  origin: Coordinate | undefined;
  onSearch: (text: string) => void;
}

/** A tile has room for the first half of a double label, such as "Soups & stews". */
function shortenLabel(label: string): string {
  return label.replace(/\s*[&·・].*/, '');
}

/** The member's tastes come first. */
function CategoryGrid({ onSearch }: Pick<SearchSuggestionsProps, 'onSearch'>): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: me } = useMe();
  const { data: categories } = useCategories();
  const { width, fontScale } = useWindowDimensions();
  if (!categories) return null;
  const fittingCount = Math.floor(width / fontScale / MIN_TILE_WIDTH);
  const columnCount = Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
  const tasteIds = SUGGESTED_CATEGORY_IDS.filter((id) => me?.tasteTags.includes(id));
  const suggestions = [...new Set([...tasteIds, ...SUGGESTED_CATEGORY_IDS])]
    .flatMap((id) => categories.filter((category) => category.id === id))
    .slice(0, columnCount * ROW_COUNT)
    .map(({ id, labels }) => ({ id, text: getLabel(labels, language) }));
  return (
    <Section title={t('search.cravings')}>
      <View style={styles.grid}>
        {suggestions.map(({ id, text }) => (
          <Touchable
            key={id}
            onPress={() => onSearch(text)}
            style={[styles.category, { width: `${100 / columnCount}%` }]}
          >
            <ArtworkTile name={getCategoryArtwork([id])} size={64} style={styles.tile} />
            <Text variant="label" isCentered>
              {shortenLabel(text)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

/** What the search screen shows before the user types. */
export function SearchSuggestions({ origin, onSearch }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const popularPlaces =
    useNearbyPlaces(origin, { filter: 'popular' }).data?.slice(0, POPULAR_PLACE_COUNT) ?? [];
  return (
    <ScreenBody style={styles.body}>
      <RecentSearches onSearch={onSearch} />
      <CategoryGrid onSearch={onSearch} />
      <Section title={t('search.examples.title')}>
        <ChipGroup>
          {EXAMPLE_KEYS.map((key) => t(`search.examples.${key}`)).map((text) => (
            <Chip key={text} icon="search" label={text} onPress={() => onSearch(text)} />
          ))}
        </ChipGroup>
      </Section>
      {popularPlaces.length > 0 && (
        <Section title={t('search.popular')}>
          <View style={styles.places}>
            {popularPlaces.map((place) => (
              <PlaceResultRow
                key={place.id}
                place={place}
                onPress={() => router.push(`/place/${place.id}`)}
              />
            ))}
          </View>
          <PlaceAttribution places={popularPlaces} />
        </Section>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xl, paddingTop: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.xs },
  category: { gap: 6, paddingHorizontal: spacing.xs },
  tile: { width: '100%', borderRadius: radii.card },
  places: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
