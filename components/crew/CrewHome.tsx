import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Crew } from '@/api/crews';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

import { CrewOverview } from './CrewOverview';
import { CrewTopBar } from './CrewTopBar';
import { FeedSection } from './FeedSection';
import { MembersSection } from './MembersSection';
import { OutingsSection } from './OutingsSection';
import { SpotsSection } from './SpotsSection';

const SECTION_NAMES = ['feed', 'spots', 'outings', 'members'] as const;
const SECTIONS = { feed: FeedSection, spots: SpotsSection, outings: OutingsSection, members: MembersSection };

export function CrewHome({ crew }: { crew: Crew }): ReactElement {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const [sectionName, setSectionName] = useState(z.enum(SECTION_NAMES).catch('feed').parse(section));
  const ActiveSection = SECTIONS[sectionName];
  return (
    <Screen isFullBleed>
      <CrewTopBar crew={crew} />
      <ActiveSection
        crew={crew}
        header={
          <>
            <CrewOverview crew={crew}>
              {crew.requestCount > 0 && (
                <Banner
                  tone="accent"
                  icon="person-add-outline"
                  message={t('crew.members.requestCount', { count: crew.requestCount })}
                  action={
                    sectionName === 'members'
                      ? undefined
                      : { label: t('crew.members.review'), onPress: () => setSectionName('members') }
                  }
                />
              )}
            </CrewOverview>
            <Segments
              variant="underline"
              options={SECTION_NAMES.map((value) => ({ value, label: t(`crew.sections.${value}`) }))}
              value={sectionName}
              onChange={setSectionName}
              style={{ marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.lg }}
            />
          </>
        }
      />
    </Screen>
  );
}
