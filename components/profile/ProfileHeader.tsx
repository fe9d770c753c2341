import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTagArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useTagLabels } from '@/hooks/useLabels';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNumber } from '@/utils/format';

export interface ProfileStatistic {
  count: number;
  /** The noun after the number, such as "places". */
  label: string;
  onPress?: () => void;
}

function Statistic({ count, label, onPress }: ProfileStatistic): ReactElement {
  const text = (
    <Text variant="caption" color="secondaryText">
      <Text variant="bodyStrong">{formatNumber(count)}</Text> {label}
    </Text>
  );
  if (!onPress) return text;
  return (
    <Touchable hitSlop={{ top: spacing.md, bottom: spacing.md }} onPress={onPress}>
      {text}
    </Touchable>
  );
}

function TopTastes({ tagIds }: { tagIds: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTagLabels = useTagLabels();
  const labels = getTagLabels(tagIds);
  if (labels.length === 0) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={t('profile.topTastes', { tastes: labels.join(', ') })}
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
  statistics: readonly ProfileStatistic[];
  tasteIds: readonly string[];
  /** Actions under the tastes, such as Follow. */
  children?: ReactNode;
}

/** The top of any member's profile. It supplies the gutter. */
export function ProfileHeader({ user, statistics, tasteIds, children }: ProfileHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar user={user} size={64} />
        <View style={styles.texts}>
          <Text variant="section" role="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <View style={styles.statistics}>
            {statistics.map((statistic) => (
              <Statistic key={statistic.label} {...statistic} />
            ))}
          </View>
        </View>
      </View>
      {user.bio ? <Text>{user.bio}</Text> : null}
      <TopTastes tagIds={tasteIds} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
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
