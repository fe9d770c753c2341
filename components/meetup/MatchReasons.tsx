import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meetup } from '@/api/meetups';
import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { useTagList } from '@/hooks/useLabels';
import { usePosition } from '@/hooks/usePosition';

import { formatRoundedDistance } from './labels';

/** One line per term of the match score. */
export function MatchReasons({ meetup }: { meetup: Meetup }): ReactElement {
  const { t } = useTranslation();
  const { position } = usePosition();
  const tags = useTagList(meetup.sharedTagIds);
  const distance = formatRoundedDistance(meetup, t);
  return (
    <Section title={t('meetup.reasons.title')}>
      {meetup.tagIds.length > 0 && (
        <IconLine
          icon="heart-outline"
          text={
            meetup.sharedTagIds.length > 0
              ? t('meetup.reasons.tastes', { tags })
              : t('meetup.reasons.noTastes')
          }
        />
      )}
      <IconLine
        icon="navigate-outline"
        text={t(position ? 'meetup.reasons.distance' : 'meetup.reasons.homeDistance', { distance })}
      />
      <IconLine
        icon="time-outline"
        text={t(meetup.startsSoon ? 'meetup.reasons.soon' : 'meetup.reasons.later')}
      />
    </Section>
  );
}
