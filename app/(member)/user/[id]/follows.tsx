import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/people';
import { FollowList } from '@/components/people/FollowList';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

const listNames = ['followers', 'following'] as const;

export default function FollowsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, list } = useLocalSearchParams<{ id: string; list?: string }>();
  const listName = list === 'following' ? 'following' : 'followers';
  return (
    <Screen>
      <Header title={useProfile(id).data?.displayName} />
      <Segments
        options={listNames.map((value) => ({ value, label: t(`people.lists.${value}.title`) }))}
        value={listName}
        onChange={(value) => router.setParams({ list: value })}
        style={{ marginHorizontal: spacing.gutter, marginBottom: spacing.sm }}
      />
      <FollowList key={listName} userId={id} listName={listName} />
    </Screen>
  );
}
