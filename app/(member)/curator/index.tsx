import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCuratorSummary } from '@/api/curation';
import { QueueTile } from '@/components/curator/QueueTile';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';

export default function CuratorScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: summary, error, refetch } = useCuratorSummary();
  return (
    <Screen>
      <Header title={t('curator.title')} />
      <ScreenBody onRefresh={refetch}>
        <ErrorBanner error={error} onRetry={refetch} />
        <SettingsSection title={t('curator.review')}>
          <View style={styles.tiles}>
            <QueueTile
              icon="flag-outline"
              label={t('curator.reports.title')}
              pendingCount={summary?.reportedItemCount}
              onPress={() => router.push('/curator/reports')}
            />
            <QueueTile
              icon="create-outline"
              label={t('curator.suggestions.title')}
              pendingCount={summary?.suggestionCount}
              onPress={() => router.push('/curator/suggestions')}
            />
          </View>
        </SettingsSection>
        <SettingsSection title={t('curator.publish')}>
          <ListRow
            icon="images-outline"
            label={t('explore.galleries.title')}
            onPress={() => router.push('/curator/galleries')}
          />
          <ListRow
            icon="calendar-outline"
            label={t('explore.festivals.title')}
            onPress={() => router.push('/curator/festivals')}
          />
        </SettingsSection>
        <SettingsSection title={t('curator.records')}>
          <ListRow
            icon="ban-outline"
            label={t('curator.suspensions.title')}
            onPress={() => router.push('/curator/suspensions')}
          />
          <ListRow
            icon="time-outline"
            label={t('curator.actions.title')}
            onPress={() => router.push('/curator/actions')}
          />
        </SettingsSection>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md } });
