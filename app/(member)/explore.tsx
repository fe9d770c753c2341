import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFestivals } from '@/api/festivals';
import { useGalleries } from '@/api/galleries';
import { useStories } from '@/api/stories';
import { FestivalsSection } from '@/components/explore/FestivalsSection';
import { GalleriesSection } from '@/components/explore/GalleriesSection';
import { StoryTeaser } from '@/components/explore/StoryTeaser';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export default function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const galleries = useGalleries();
  const festivals = useFestivals();
  const stories = useStories();
  const refreshSections = (): Promise<unknown> => Promise.all([galleries.refetch(), festivals.refetch()]);

  // One message and one Retry, instead of one in each section.
  if (stories.error && [galleries, festivals, stories].every(({ data, error }) => error && !data)) {
    return (
      <Screen>
        <Header title={t('explore.title')} />
        <ErrorState
          error={stories.error}
          onRetry={() => Promise.all([stories.refetch(), refreshSections()])}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('explore.title')} />
      <PagedList
        query={stories}
        getKey={({ id }) => id}
        renderItem={(story) => <StoryTeaser story={story} />}
        onRefresh={refreshSections}
        skeleton={<RowsSkeleton rowCount={2} />}
        ListHeaderComponent={
          <View style={styles.sections}>
            <GalleriesSection query={galleries} />
            <FestivalsSection query={festivals} />
            <Text variant="section" role="heading" style={styles.heading}>
              {t('explore.stories.title')}
            </Text>
          </View>
        }
        emptyState={
          <EmptyState
            isCompact
            artwork="story"
            title={t('explore.stories.emptyTitle')}
            action={{ label: t('explore.stories.write'), onPress: () => router.push('/story/new') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xxl, paddingTop: spacing.xs },
  heading: { paddingHorizontal: spacing.gutter },
});
