import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outing } from '@/api/outings';
import { PlaceName } from '@/components/place/PlaceName';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { DateTile } from './DateTile';
import { OutingBadge } from './OutingBadge';
import { isOutingOpen } from './rsvp';
import { RsvpButtons } from './RsvpButtons';
import { RsvpSummary } from './RsvpSummary';

export function OutingCard({ outing }: { outing: Outing }): ReactElement {
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push(`/outing/${outing.id}`)} style={styles.row}>
        <DateTile outing={outing} />
        <View style={styles.fill}>
          <OutingBadge outing={outing} />
          <Text variant="section" numberOfLines={2}>
            {outing.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatZonedDateTime(outing.startsAt, outing.timeZone, language)}
          </Text>
          <PlaceName place={outing.place} variant="caption" />
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
      <RsvpSummary outing={outing} />
      {isOutingOpen(outing) && <RsvpButtons key={outing.id} outing={outing} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
