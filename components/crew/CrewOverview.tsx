import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '@/api/crews';
import { TagList } from '@/components/tag/TagList';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

import { CrewBadge } from './CrewBadge';
import { CrewFacts } from './CrewFacts';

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

/** The name, description and tags. It supplies the gutter. */
export function CrewOverview({ crew, children }: { crew: Crew; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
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
      <View style={styles.facts}>
        <CrewFacts crew={crew} />
        {crew.viewerState !== 'active' && <CrewBadge crew={crew} />}
      </View>
      {crew.description ? <Description crew={crew} /> : null}
      <TagList tagIds={crew.tagIds} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
