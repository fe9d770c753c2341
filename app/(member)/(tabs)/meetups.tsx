import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadChatCard } from '@/components/chat/UnreadChatCard';
import { NearbyMeetups } from '@/components/meetup/NearbyMeetups';
import { OwnMeetups } from '@/components/meetup/OwnMeetups';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

export default function MeetupsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'nearby' | 'own'>('nearby');
  const [isMap, setIsMap] = useState(false);
  return (
    <Screen>
      <TabHeader title={t('meetup.title')}>
        {segment === 'nearby' && (
          <IconButton
            icon={isMap ? 'list-outline' : 'map-outline'}
            accessibilityLabel={t(isMap ? 'meetup.showList' : 'meetup.showMap')}
            onPress={() => setIsMap(!isMap)}
          />
        )}
        <Button
          size="small"
          icon="add"
          label={t('meetup.create')}
          onPress={() => router.push('/meetup/new')}
          style={{ marginHorizontal: spacing.sm }}
        />
      </TabHeader>
      <UnreadChatCard subjectType="meetup" />
      <Segments
        options={[
          { value: 'nearby', label: t('meetup.nearby.title') },
          { value: 'own', label: t('meetup.own.title') },
        ]}
        value={segment}
        onChange={setSegment}
        style={{ marginHorizontal: spacing.gutter }}
      />
      {segment === 'nearby' ? (
        <NearbyMeetups isMap={isMap} />
      ) : (
        <OwnMeetups onBrowse={() => setSegment('nearby')} />
      )}
    </Screen>
  );
}
