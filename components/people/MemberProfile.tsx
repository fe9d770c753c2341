import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVisitTotals } from '@/api/people';
import type { Schemas } from '@/api/types';
import { useModerationActions } from '@/components/moderation/useModerationActions';
import { ProfileHeader } from '@/components/profile/ProfileHeader';
import type { ProfileStatistic } from '@/components/profile/StatisticRow';
import { Badge } from '@/components/ui/Badge';
import { ChipGroup } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { showActionMenu } from '@/stores/overlayStore';
import { navigateBack } from '@/utils/navigation';

import { FollowButton } from './FollowButton';
import {
  MemberMapTab,
  MemberPostsTab,
  MemberRoutesTab,
  MemberSnapsTab,
  MemberStoriesTab,
  type MemberTabProps,
} from './MemberTabs';
import { useRemoveFollowerAction } from './useRemoveFollowerAction';
import { useTasteMatchLabel } from './useTasteMatchLabel';

const tabComponents = {
  posts: MemberPostsTab,
  map: MemberMapTab,
  routes: MemberRoutesTab,
  snaps: MemberSnapsTab,
  stories: MemberStoriesTab,
} satisfies Record<string, ComponentType<MemberTabProps>>;

type TabName = keyof typeof tabComponents;
const tabNames = Object.keys(tabComponents) as TabName[];

interface ProfileProps {
  profile: Schemas['Profile'];
}

function MemberHeader({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const { data: totals } = useVisitTotals(profile.id);
  const matchLabel = useTasteMatchLabel()(profile.id, profile.tasteMatch);
  const visitStatistics: ProfileStatistic[] = totals
    ? [
        { name: 'places', count: totals.placeCount },
        { name: 'countries', count: totals.countryCount },
      ]
    : [];
  return (
    <ProfileHeader
      user={profile}
      visitStatistics={visitStatistics}
      profile={profile}
      tasteIds={profile.tasteTags}
    >
      {(matchLabel ?? profile.isFollower) && (
        <ChipGroup>
          {matchLabel && <Badge tone="success" label={matchLabel} />}
          {profile.isFollower && <Badge label={t('people.followsYou')} />}
        </ChipGroup>
      )}
      <FollowButton person={profile} size="regular" />
    </ProfileHeader>
  );
}

export function MemberProfile({ profile, initialTab }: ProfileProps & { initialTab?: string }): ReactElement {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState(tabNames.find((name) => name === initialTab) ?? 'posts');
  const getModerationActions = useModerationActions();
  const removeFollowerAction = useRemoveFollowerAction(profile);
  const actions = [
    ...(profile.isFollower ? [removeFollowerAction] : []),
    ...getModerationActions({ targetType: 'user', targetId: profile.id, author: profile }, navigateBack),
  ];
  const Tab = tabComponents[tabName];
  return (
    <Screen>
      <Header>
        {actions.length > 0 && (
          <IconButton
            icon="ellipsis-horizontal"
            accessibilityLabel={t('common.more')}
            onPress={() => showActionMenu({ actions })}
          />
        )}
      </Header>
      <Tab
        userId={profile.id}
        header={
          <View>
            <MemberHeader profile={profile} />
            <Segments
              variant="underline"
              options={tabNames.map((value) => ({ value, label: t(`people.tabs.${value}`) }))}
              value={tabName}
              onChange={setTabName}
              style={styles.tabs}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
