import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutingDetail } from '@/api/outings';
import { PersonRow } from '@/components/people/PersonRow';
import { Badge } from '@/components/ui/Badge';
import { Section } from '@/components/ui/Section';

import { RSVP_RESPONSES } from './rsvp';

const MAX_COLLAPSED_REPLY_COUNT = 5;

export function RepliesSection({ outing }: { outing: OutingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rsvps = RSVP_RESPONSES.flatMap((response) =>
    outing.rsvps.filter((rsvp) => rsvp.response === response),
  );
  if (rsvps.length === 0) return null;
  const shownRsvps = isExpanded ? rsvps : rsvps.slice(0, MAX_COLLAPSED_REPLY_COUNT);
  const expandAction = { label: t('outing.rsvp.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={t('outing.rsvp.replies')}
      action={shownRsvps.length < rsvps.length ? expandAction : undefined}
    >
      <View>
        {shownRsvps.map(({ user, response }) => (
          <PersonRow key={user.id} user={user} style={{ paddingHorizontal: 0 }}>
            <Badge tone={response === 'yes' ? 'success' : 'neutral'} label={t(`outing.rsvp.${response}`)} />
          </PersonRow>
        ))}
      </View>
    </Section>
  );
}
