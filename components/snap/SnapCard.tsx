import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { ContentCard } from '@/components/content/ContentCard';
import { PlaceName } from '@/components/place/PlaceName';
import { TagList } from '@/components/tag/TagList';
import { Badge } from '@/components/ui/Badge';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';

interface SnapCardProps {
  snap: Schemas['Snap'];
  /** Follows the time under the author's name. */
  note?: string;
}

export function SnapCard({ snap, note }: SnapCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentCard targetType="snap" content={snap} note={note} place={snap.place ?? undefined}>
      <Touchable onPress={() => router.push(`/snap/${snap.id}`)} style={styles.content}>
        <Photo url={snap.photo.thumbnailUrl} style={[styles.photo, { backgroundColor: snap.photo.color }]} />
        <Badge tone="media" icon="camera-outline" label={t('snap.kind')} style={styles.badge} />
        {snap.place && <PlaceName place={snap.place} />}
        {snap.caption !== '' && <Text numberOfLines={3}>{snap.caption}</Text>}
        <TagList tagIds={snap.tagIds} />
      </Touchable>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6 },
  photo: { aspectRatio: 1, marginBottom: 6, borderRadius: radii.card },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
