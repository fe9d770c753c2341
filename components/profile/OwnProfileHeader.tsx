import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '@/api/account';
import { useOwnProfile } from '@/api/people';
import { summarizeVisits } from '@/components/own-map/statistics';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';
import { useIsNarrow } from '@/components/place/useIsNarrow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';

import { ProfileHeader } from './ProfileHeader';
import type { ProfileStatistic } from './StatisticRow';

/** Ten tastes would push the diary off a small screen. */
const SHOWN_TASTE_COUNT = 3;

/** The signed-in member's header. Its figures come from the cached posts, so they hold offline. */
export function OwnProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { data: me, error, refetch } = useMe();
  const { data: profile } = useOwnProfile();
  const isNarrow = useIsNarrow();
  const { data: entries } = useOwnPlaces();
  const { placeCount, regionCount, countryCount } = summarizeVisits(entries ?? []);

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
    { name: 'places', count: placeCount },
    ...(isNarrow ? [] : [{ name: 'regions', count: regionCount } as const]),
    { name: 'countries', count: countryCount },
  ];
  return (
    <ProfileHeader
      user={me}
      visitStatistics={entries ? visitStatistics : []}
      profile={profile}
      tasteIds={me.tasteTags.slice(0, SHOWN_TASTE_COUNT)}
    >
      <View style={styles.actions}>
        <Button
          size="small"
          variant="secondary"
          label={t('profile.edit')}
          accessibilityLabel={t('people.edit.title')}
          onPress={() => router.push('/settings/profile')}
          style={styles.action}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('people.edit.view')}
          onPress={() => router.push(`/user/${me.id}?tab=snaps`)}
          style={styles.action}
        />
      </View>
    </ProfileHeader>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  error: { paddingHorizontal: spacing.gutter },
});
