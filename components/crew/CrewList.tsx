import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Crew } from '@/api/crews';
import type { PagedQuery } from '@/api/paging';
import { ArtworkTile } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { OutlinedCardsSkeleton } from '@/components/ui/OutlinedCardsSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { getTagArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { joinMetadata } from '@/utils/text';

import { CrewBadge } from './CrewBadge';
import { CrewFacts } from './CrewFacts';

function CrewCard({ crew }: { crew: Crew }): ReactElement {
  const tagLabels = useTagLabels()(crew.tagIds);
  return (
    <Card onPress={() => router.push(`/crew/${crew.id}`)} style={styles.card}>
      <View style={styles.row}>
        <ArtworkTile name={getTagArtwork(crew.tagIds[0] ?? '')} size={64} />
        <View style={styles.fill}>
          <Text variant="section" numberOfLines={2}>
            {crew.name}
          </Text>
          <CrewFacts crew={crew} />
        </View>
      </View>
      {crew.description ? <Text numberOfLines={2}>{crew.description}</Text> : null}
      <View style={styles.row}>
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.fill}>
          {joinMetadata(...tagLabels)}
        </Text>
        <CrewBadge crew={crew} />
      </View>
    </Card>
  );
}

interface CrewListProps {
  ref?: Ref<FlashListRef<Crew>>;
  query: PagedQuery<Crew>;
  emptyState: ReactElement;
}

export function CrewList({ ref, query, emptyState }: CrewListProps): ReactElement {
  return (
    <View style={styles.list}>
      <PagedList
        ref={ref}
        query={query}
        getKey={(crew) => crew.id}
        renderItem={(crew) => <CrewCard crew={crew} />}
        skeleton={<OutlinedCardsSkeleton />}
        emptyState={emptyState}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.md },
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, gap: spacing.xs },
});
