import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Meetup } from '@/api/meetups';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { formatAvailability } from './labels';

const SEAT_SIZE = 28;

interface SeatsRowProps {
  meetup: Meetup;
  /** The attendees other than the host, if the viewer may see them. */
  guests?: Schemas['UserSummary'][];
}

/** A face or an anonymous disc per taken seat, an outline per free one, and the count in words. */
export function SeatsRow({ meetup, guests = [] }: SeatsRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const guestCount = meetup.seats - meetup.seatsLeft - 1;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.seats}>
        <View style={[styles.ring, { marginLeft: -2, zIndex: meetup.seats }]}>
          <Avatar user={meetup.host} size={SEAT_SIZE} />
        </View>
        {Array.from({ length: meetup.seats - 1 }, (_, index) => (
          <View key={index} style={[styles.ring, { zIndex: meetup.seats - 1 - index }]}>
            {guests[index] ? (
              <Avatar user={guests[index]} size={SEAT_SIZE} />
            ) : (
              <View style={[styles.seat, index < guestCount ? styles.taken : styles.free]}>
                {index < guestCount && <Icon name="person" size={14} color="secondaryText" />}
              </View>
            )}
          </View>
        ))}
      </View>
      <Text variant="control" color={meetup.status === 'open' ? 'text' : 'secondaryText'}>
        {formatAvailability(meetup, t)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  seats: { flexDirection: 'row', alignItems: 'center' },
  ring: { marginLeft: -8, padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
  seat: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    borderRadius: radii.pill,
  },
  taken: { backgroundColor: colors.border },
  free: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
