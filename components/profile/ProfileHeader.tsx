import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { getTagArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { createThemedStyles } from '@/hooks/useTheme';

import { listFollowStatistics, type ProfileStatistic, StatisticRow } from './StatisticRow';

function Tastes({ tagIds }: { tagIds: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTagLabels = useTagLabels();
  const labels = getTagLabels(tagIds);
  if (labels.length === 0) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={t('profile.tastes', { tastes: labels.join(', ') })}
      style={styles.tastes}
    >
      {tagIds.map((tagId) => (
        <View key={tagId} style={styles.taste}>
          <Artwork name={getTagArtwork(tagId)} size={18} />
          <Text variant="captionStrong">{getTagLabels([tagId])}</Text>
        </View>
      ))}
    </View>
  );
}

interface ProfileHeaderProps {
  user: { id: string; displayName: string | null; avatarUrl?: string | null; bio?: string | null };
  visitStatistics: readonly ProfileStatistic[];
  /** Supplies the follow counts, once it is loaded. */
  profile: Schemas['Profile'] | undefined;
  tasteIds: readonly string[];
  /** Actions under the tastes, such as Follow. */
  children?: ReactNode;
}

/** The top of any member's profile. It supplies the gutter. */
export function ProfileHeader({
  user,
  visitStatistics,
  profile,
  tasteIds,
  children,
}: ProfileHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={user} size={64} />
        <View style={styles.texts}>
          <Text variant="section" role="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <StatisticRow statistics={visitStatistics} />
          <StatisticRow statistics={listFollowStatistics(profile)} />
        </View>
      </View>
      {user.bio ? <Text>{user.bio}</Text> : null}
      <Tastes tagIds={tasteIds} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  tastes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  taste: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
}));
