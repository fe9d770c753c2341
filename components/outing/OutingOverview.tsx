import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutingDetail } from '@/api/outings';
import { PersonRow } from '@/components/people/PersonRow';
import { PlaceLocationCard } from '@/components/place/PlaceLocationCard';
import { AddToCalendarRow } from '@/components/schedule/AddToCalendarRow';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatZonedDateTime } from '@/utils/zonedTime';

import { DateTile } from './DateTile';
import { OutingBadge } from './OutingBadge';
import { isOutingOpen, RSVP_RESPONSES } from './rsvp';
import { RsvpSummary } from './RsvpSummary';

const MAX_COLLAPSED_REPLY_COUNT = 5;

function Replies({ outing }: { outing: OutingDetail }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rsvps = RSVP_RESPONSES.flatMap((response) =>
    outing.rsvps.filter((rsvp) => rsvp.response === response),
  );
  const shownRsvps = isExpanded ? rsvps : rsvps.slice(0, MAX_COLLAPSED_REPLY_COUNT);
  const expandAction = { label: t('outing.rsvp.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('outing.rsvp.replies')}
      action={shownRsvps.length < rsvps.length ? expandAction : undefined}
    >
      <RsvpSummary outing={outing} />
      <View>
        {shownRsvps.map(({ user, response }) => (
          <PersonRow key={user.id} user={user} style={styles.person}>
            <View>
              <Badge tone={response === 'yes' ? 'success' : 'neutral'} label={t(`outing.rsvp.${response}`)} />
            </View>
          </PersonRow>
        ))}
      </View>
    </Section>
  );
}

/** Everything on an outing's page except its reviews. The caller supplies the gutter. */
export function OutingOverview({ outing }: { outing: OutingDetail }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOpen = isOutingOpen(outing);
  return (
    <View style={styles.overview}>
      <View style={styles.top}>
        <DateTile outing={outing} />
        <OutingBadge outing={outing} />
      </View>
      <View style={styles.heading}>
        <Text variant="headline" role="heading">
          {outing.title}
        </Text>
        <Text variant="bodyStrong" color={isOpen ? 'accent' : 'secondaryText'}>
          {formatZonedDateTime(outing.startsAt, outing.timeZone, language)}
        </Text>
        {outing.creator && (
          <Text variant="caption" color="secondaryText">
            {t('outing.plannedBy', { name: outing.creator.displayName })}
          </Text>
        )}
      </View>
      <PlaceLocationCard place={outing.place} />
      <View>
        <ListRow
          icon="people-outline"
          label={outing.crewName}
          onPress={() => router.dismissTo(`/crew/${outing.crewId}`)}
        />
        {isOpen && <AddToCalendarRow title={outing.title} notes={outing.crewName} event={outing} />}
      </View>
      <Replies outing={outing} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  heading: { gap: spacing.xs },
  person: { paddingHorizontal: 0 },
});
