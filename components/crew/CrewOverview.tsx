import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '@/api/crews';
import { TagList } from '@/components/tag/TagList';
import { Artwork } from '@/components/ui/Artwork';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

import { CrewFacts } from './CrewFacts';
import { useCrewCover } from './useCrewCover';

/** A member sees one line until they press it, which leaves the screen to the crew's content. */
function Description({ crew }: { crew: Crew }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (crew.viewerState !== 'active') return <Text>{crew.description}</Text>;
  return (
    <Touchable aria-expanded={isExpanded} hitSlop={spacing.md} onPress={() => setIsExpanded(!isExpanded)}>
      <Text numberOfLines={isExpanded ? undefined : 1}>{crew.description}</Text>
    </Touchable>
  );
}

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
        {left && <Artwork name={left} size={44} />}
        {main && <Artwork name={main} size={72} />}
        {right && <Artwork name={right} size={44} />}
      </View>
      <View style={styles.texts}>
        {crew.hidden && (
          <Banner
            tone="warning"
            icon="eye-off-outline"
            message={t(crew.isRemoved ? 'content.removedGroupMessage' : 'crew.underReview')}
          />
        )}
        <Text variant="headline" role="heading">
          {crew.name}
        </Text>
        <CrewFacts crew={crew} />
        {crew.description ? <Description crew={crew} /> : null}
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
    paddingBottom: spacing.md,
  },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
