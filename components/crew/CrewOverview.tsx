import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '@/api/crews';
import { TagList } from '@/components/tag/TagList';
import { Artwork } from '@/components/ui/Artwork';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { CrewFacts } from './CrewFacts';
import { useCrewCover } from './useCrewCover';

/** The cover, name, description and tags. It spans the screen and supplies the gutter. */
export function CrewOverview({ crew, children }: { crew: Crew; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const {
    artworkNames: [main, left, right],
    backgroundColor,
  } = useCrewCover(crew);
  return (
    <View>
      <View style={[styles.cover, { backgroundColor }]}>
        {left && <Artwork name={left} size={52} />}
        {main && <Artwork name={main} size={84} />}
        {right && <Artwork name={right} size={52} />}
      </View>
      <View style={styles.texts}>
        {crew.hidden && <Banner tone="warning" icon="eye-off-outline" message={t('crew.underReview')} />}
        <Text variant="headline" role="heading">
          {crew.name}
        </Text>
        <CrewFacts crew={crew} />
        {crew.description ? <Text>{crew.description}</Text> : null}
        <TagList tagIds={crew.tagIds} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
