import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Outing } from '@/api/outings';
import { AvatarStack } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

import { isOutingOpen, RSVP_RESPONSES } from './rsvp';

/** The faces of those who are going, and "6 going · 2 maybe". */
export function RsvpSummary({ outing }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const { attendeePreview, rsvpCounts } = outing;
  const counts = RSVP_RESPONSES.filter((response) => rsvpCounts[response] > 0).map((response) => {
    const key = response === 'yes' && !isOutingOpen(outing) ? 'pastYes' : response;
    return t(`outing.rsvp.count.${key}`, { total: rsvpCounts[response] });
  });
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: spacing.sm }}>
      {attendeePreview.length > 0 && <AvatarStack users={attendeePreview} />}
      <Text variant="caption" color="secondaryText" style={{ flexShrink: 1 }}>
        {joinMetadata(...counts) || t('outing.rsvp.none')}
      </Text>
    </View>
  );
}
