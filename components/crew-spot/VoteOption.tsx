import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CrewSpot } from '@/api/crewSpots';
import { PlaceRow } from '@/components/place/PlaceRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface VoteOptionProps {
  spot: CrewSpot;
  totalVoteCount: number;
  onPress: () => void;
}

export function VoteOption({ spot, totalVoteCount, onPress }: VoteOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isViewerVote, voteCount } = spot;
  return (
    <Touchable
      role="radio"
      aria-checked={isViewerVote}
      onPress={onPress}
      style={[styles.option, isViewerVote && styles.selected]}
    >
      <PlaceRow
        place={spot.place}
        trailing={
          <Icon
            name={isViewerVote ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isViewerVote ? 'accent' : 'secondaryText'}
          />
        }
        style={styles.place}
      />
      <View style={styles.result}>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * voteCount) / Math.max(1, totalVoteCount)}%` }]} />
        </View>
        <Text variant="captionStrong" style={styles.count}>
          {t('crew.vote.count', { count: voteCount })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
  place: { paddingHorizontal: 0, paddingVertical: 0 },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  count: { minWidth: 52, textAlign: 'right' },
}));
