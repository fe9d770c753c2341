import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedName } from '@/api/feed';
import { ExploreButton } from '@/components/explore/ExploreButton';
import { CreateButton } from '@/components/feed/CreateButton';
import { FeedList } from '@/components/feed/FeedList';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

const feedNames: FeedName[] = ['following', 'discover'];

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const [feedName, setFeedName] = useState<FeedName>('following');
  return (
    <Screen>
      <TabHeader title={t('feed.title')}>
        <ExploreButton />
        <IconButton
          icon="person-add-outline"
          size={22}
          accessibilityLabel={t('people.search.title')}
          onPress={() => router.push('/people')}
        />
        <NotificationBell />
        <CreateButton />
      </TabHeader>
      <Segments
        options={feedNames.map((value) => ({ value, label: t(`feed.${value}`) }))}
        value={feedName}
        onChange={setFeedName}
        style={{ marginHorizontal: spacing.gutter, marginBottom: spacing.sm }}
      />
      <FeedList key={feedName} name={feedName} onOpenDiscover={() => setFeedName('discover')} />
    </Screen>
  );
}
