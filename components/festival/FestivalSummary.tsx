import { differenceInCalendarDays, isSameYear, parseISO } from 'date-fns';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategoryArtwork } from '@/constants/artwork';
import type { Language } from '@/constants/languages';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/format';
import { getLabel } from '@/utils/labels';

interface FestivalProps {
  festival: Schemas['Festival'];
}

/** Within this many days of today, a date is unambiguous without its year. */
const YEARLESS_DAY_COUNT = 120;

function isYearImplied(date: Date): boolean {
  const now = new Date();
  return isSameYear(date, now) || Math.abs(differenceInCalendarDays(date, now)) <= YEARLESS_DAY_COUNT;
}

export function formatFestivalDates({ startDate, endDate }: Schemas['Festival'], language: Language): string {
  const isYearOmitted = [startDate, endDate].every((date) => isYearImplied(parseISO(date)));
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, isYearOmitted ? 'day' : 'dayWithYear', language))
    .join(' – ');
}

/** Renders nothing for an upcoming festival. */
export function FestivalStatusBadge({
  festival: { status },
  style,
}: FestivalProps & { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'upcoming') return null;
  return (
    <Badge
      tone={status === 'ongoing' ? 'inverse' : 'neutral'}
      label={t(`explore.festivals.${status}`)}
      style={style}
    />
  );
}

function FestivalTexts({ festival, children }: FestivalProps & { children?: ReactNode }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.texts}>
      <Text variant="captionStrong" color="accent">
        {formatFestivalDates(festival, language)}
      </Text>
      <Text variant="button" numberOfLines={2}>
        {getLabel(festival.names, language)}
      </Text>
      <View style={styles.location}>
        <Text variant="caption" color="secondaryText">
          {getLabel(festival.region.names, language)}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function FestivalCard({ festival }: FestivalProps): ReactElement {
  return (
    <Touchable onPress={() => router.push(`/festival/${festival.id}`)} style={styles.card}>
      <ArtworkTile name={getCategoryArtwork([festival.categoryId])} size={140} style={styles.poster} />
      <FestivalTexts festival={festival} />
      <FestivalStatusBadge festival={festival} style={styles.posterBadge} />
    </Touchable>
  );
}

export function FestivalRow({ festival, onPress }: FestivalProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ArtworkTile name={getCategoryArtwork([festival.categoryId])} size={84} />
      <FestivalTexts festival={festival}>
        <FestivalStatusBadge festival={festival} />
      </FestivalTexts>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flexShrink: 1, gap: 2 },
  location: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  card: { width: 220, gap: spacing.sm },
  poster: { width: '100%', borderRadius: radii.card },
  posterBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
