import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

export interface ProfileStatistic {
  name: 'places' | 'regions' | 'countries' | 'followers' | 'following';
  count: number;
  onPress?: () => void;
}

function Statistic({ name, count, onPress }: ProfileStatistic): ReactElement {
  const text = (
    <Text variant="caption" color="secondaryText">
      <Trans
        i18nKey={`profile.statistics.${name}`}
        count={count}
        values={{ number: formatNumber(count) }}
        components={{ strong: <Text variant="bodyStrong" /> }}
      />
    </Text>
  );
  if (!onPress) return text;
  return (
    <Touchable hitSlop={{ top: spacing.md, bottom: spacing.md }} onPress={onPress}>
      {text}
    </Touchable>
  );
}

export function listFollowStatistics(profile: Schemas['Profile'] | undefined): ProfileStatistic[] {
  if (!profile) return [];
  const openList = (list: string): void => router.push(`/user/${profile.id}/follows?list=${list}`);
  return [
    { name: 'followers', count: profile.followerCount, onPress: () => openList('followers') },
    { name: 'following', count: profile.followingCount, onPress: () => openList('following') },
  ];
}

export function StatisticRow({ statistics }: { statistics: readonly ProfileStatistic[] }): ReactElement {
  return (
    <View style={styles.row}>
      {statistics.map((statistic) => (
        <Statistic key={statistic.name} {...statistic} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
