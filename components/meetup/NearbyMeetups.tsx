import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useMe } from '@/api/account';
import { type MeetupFilter, useNearbyMeetups } from '@/api/meetups';
import { ChoiceChip } from '@/components/own-map/ChoiceChip';
import { Banner } from '@/components/ui/Banner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { usePosition } from '@/hooks/usePosition';
import { getLabel } from '@/utils/labels';

import { listLanguageOptions } from './labels';
import { MeetupList } from './MeetupList';
import { MeetupsMap } from './MeetupsMap';

const DAY_OPTIONS = [
  { day: undefined, labelKey: 'meetup.nearby.anyDay' },
  { day: 'today', labelKey: 'schedule.today' },
  { day: 'tomorrow', labelKey: 'schedule.tomorrow' },
  { day: 'week', labelKey: 'meetup.nearby.week' },
] as const;

function HomeRegionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { system } = useAdapters();
  const { position, permission, isPending, requestPosition } = usePosition();
  const region = useMe().data?.homeRegion;
  if (position || isPending || !region) return null;
  return (
    <Banner
      icon="location-outline"
      message={t('meetup.nearby.homeRegion', { region: getLabel(region.names, language) })}
      action={{
        label: t('meetup.nearby.useLocation'),
        onPress: permission === 'denied' ? system.openSettings : requestPosition,
      }}
      style={{ marginHorizontal: spacing.gutter, marginBottom: spacing.md }}
    />
  );
}

export function NearbyMeetups({ isMap }: { isMap: boolean }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MeetupFilter>({});
  const query = useNearbyMeetups(usePosition(), filter, isMap);
  // A new filter starts at the top of the list, and fits the camera again.
  const filterKey = `${filter.day}/${filter.language}`;

  const hostAction = { label: t('meetup.nearby.host'), onPress: () => router.push('/meetup/new') };
  const emptyState =
    (filter.day ?? filter.language) ? (
      <EmptyState
        artwork="search"
        title={t('meetup.nearby.noMatchTitle')}
        action={{ label: t('meetup.nearby.clearFilters'), onPress: () => setFilter({}) }}
        secondaryAction={hostAction}
      />
    ) : (
      <EmptyState
        artwork="hotpot"
        title={t('meetup.nearby.emptyTitle')}
        message={t('meetup.nearby.emptyMessage')}
        action={hostAction}
      />
    );

  return (
    <>
      <ChipRow>
        <ChoiceChip
          title={t('meetup.form.language')}
          options={listLanguageOptions(t)}
          value={filter.language}
          onChange={(language) => setFilter({ ...filter, language })}
        />
        {DAY_OPTIONS.map(({ day, labelKey }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            isSelected={filter.day === day}
            onPress={() => setFilter({ ...filter, day })}
          />
        ))}
      </ChipRow>
      <HomeRegionNotice />
      {isMap && query.data?.length ? (
        <MeetupsMap key={filterKey} meetups={query.data} />
      ) : (
        <MeetupList key={filterKey} query={query} emptyState={emptyState} />
      )}
    </>
  );
}
