import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/account';
import { useTags } from '@/api/reference';
import { summarizeVisits } from '@/components/own-map/statistics';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { ProfileHeader, type ProfileStatistic } from './ProfileHeader';

/** The signed-in member's header. Its figures come from the cached posts, so they hold offline. */
export function OwnProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { data: me, error, refetch } = useMe();
  const { data: tags } = useTags();
  const { data: entries } = useOwnPlaces();
  const { placeCount, regionCount, countryCount, topTasteIds } = summarizeVisits(entries ?? [], tags ?? []);

  if (!me) {
    return error ? (
      <View style={styles.error}>
        <ErrorBanner error={error} onRetry={refetch} />
      </View>
    ) : (
      <RowsSkeleton rowCount={1} />
    );
  }

  const visitStatistics: ProfileStatistic[] = [
    { count: placeCount, label: t('profile.statistics.places', { count: placeCount }) },
    { count: regionCount, label: t('profile.statistics.regions', { count: regionCount }) },
    { count: countryCount, label: t('profile.statistics.countries', { count: countryCount }) },
  ];
  return <ProfileHeader user={me} statistics={entries ? visitStatistics : []} tasteIds={topTasteIds} />;
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter },
});
