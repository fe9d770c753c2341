import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Outing } from '@/api/outings';
import { AvatarStack } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { joinMetadata } from '@/utils/text';

import { RSVP_RESPONSES } from './rsvp';

/** The faces of those who are going, and "6 going · 2 maybe". */
export function RsvpSummary({ outing: { attendeePreview, rsvpCounts } }: { outing: Outing }): ReactElement {
  const { t } = useTranslation();
  const counts = RSVP_RESPONSES.filter((response) => rsvpCounts[response] > 0).map((response) =>
    t(`outing.rsvp.count.${response}`, { total: rsvpCounts[response] }),
  );
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: spacing.sm }}>
      {attendeePreview.length > 0 && <AvatarStack users={attendeePreview} />}
      <Text variant="caption" color="secondaryText" style={{ flexShrink: 1 }}>
        {joinMetadata(...counts) || t('outing.rsvp.none')}
      </Text>
    </View>
  );
}
