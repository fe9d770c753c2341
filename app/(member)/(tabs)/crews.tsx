import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadChatCard } from '@/components/chat/UnreadChatCard';
import { MatchingCrews } from '@/components/crew/MatchingCrews';
import { OwnCrews } from '@/components/crew/OwnCrews';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

export default function CrewsScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<'matching' | 'own'>('matching');
  return (
    <Screen>
      <TabHeader title={t('crew.title')}>
        <Button
          size="small"
          icon="add"
          label={t('crew.createShort')}
          onPress={() => router.push('/crew/new')}
          style={{ marginHorizontal: spacing.sm }}
        />
      </TabHeader>
      <UnreadChatCard subjectType="crew" />
      <Segments
        options={[
          { value: 'matching', label: t('crew.browse.title') },
          { value: 'own', label: t('crew.own.title') },
        ]}
        value={segment}
        onChange={setSegment}
        style={{ marginHorizontal: spacing.gutter }}
      />
      {segment === 'matching' ? <MatchingCrews /> : <OwnCrews onBrowse={() => setSegment('matching')} />}
    </Screen>
  );
}
