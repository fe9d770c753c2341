import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outing } from '@/api/outings';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { DateTile } from './DateTile';
import { OutingBadge } from './OutingBadge';
import { isOutingOpen } from './rsvp';
import { RsvpSummary } from './RsvpSummary';

export function OutingHeading({ outing }: { outing: Outing }): ReactElement {
  const language = useLanguage();
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <DateTile outing={outing} />
        <View style={styles.texts}>
          <Text variant="headline" role="heading">
            {outing.title}
          </Text>
          <View style={styles.time}>
            <Text variant="bodyStrong" color={isOutingOpen(outing) ? 'accent' : 'secondaryText'}>
              {formatZonedDateTime(outing.startsAt, outing.timeZone, language)}
            </Text>
            <OutingBadge outing={outing} />
          </View>
        </View>
      </View>
      <RsvpSummary outing={outing} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
