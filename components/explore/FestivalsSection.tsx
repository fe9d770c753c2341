import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { useFestivals } from '@/api/festivals';
import { FestivalCard } from '@/components/festival/FestivalSummary';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

const CARD_COUNT = 8;

export function FestivalsSection({ query }: { query: ReturnType<typeof useFestivals> }): ReactElement {
  const { t } = useTranslation();
  const festivals = query.data?.slice(0, CARD_COUNT);
  const seeAllAction = { label: t('explore.seeAll'), onPress: () => router.push('/festival') };
  return (
    <View style={styles.section}>
      <Section
        title={t('explore.festivals.title')}
        action={festivals?.length === 0 ? undefined : seeAllAction}
      >
        {!festivals && <ErrorBanner error={query.error} onRetry={query.refetch} />}
        {!festivals && !query.error && (
          <View style={styles.carousel}>
            <Skeleton>
              <SkeletonBlock width={220} height={140} radius={radii.card} />
              <SkeletonBlock width={160} />
            </Skeleton>
          </View>
        )}
        {festivals?.length === 0 && <Text color="secondaryText">{t('explore.festivals.emptyTitle')}</Text>}
        {festivals && festivals.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.cards}
          >
            {festivals.map((festival) => (
              <FestivalCard key={festival.id} festival={festival} />
            ))}
          </ScrollView>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.gutter },
  carousel: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
