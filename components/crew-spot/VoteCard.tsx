import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCrewSpots } from '@/api/crewSpots';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatNamePair } from '@/utils/labels';

import { countVotes, findLeadingSpot } from './votes';

/** The standing of the vote. Renders nothing until the crew has a spot to vote for. */
export function VoteCard({ crewId }: { crewId: string }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { data: spots = [] } = useCrewSpots(crewId);
  if (spots.length === 0) return null;
  const leader = findLeadingSpot(spots);
  const leaderlessKey = countVotes(spots) > 0 ? 'crew.vote.tie' : 'crew.vote.prompt';
  return (
    <Touchable onPress={() => router.push(`/crew/${crewId}/vote`)} style={styles.card}>
      <Icon name="trophy" size={22} color="accent" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('crew.vote.title')}</Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {leader
            ? t('crew.vote.leader', { place: formatNamePair(leader.place, language) })
            : t(leaderlessKey)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
}));
