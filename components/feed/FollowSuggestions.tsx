import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePeopleSearch } from '@/api/people';
import { FollowableRow } from '@/components/people/FollowableRow';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';

const SUGGESTION_COUNT = 4;

export function FollowSuggestions(): ReactElement | null {
  const { t } = useTranslation();
  const { data: people = [] } = usePeopleSearch('');
  if (people.length === 0) return null;
  return (
    <View style={{ paddingBottom: spacing.md }}>
      <View style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
        <Section
          title={t('people.search.suggestions')}
          action={{ label: t('people.search.title'), onPress: () => router.push('/people') }}
        />
      </View>
      {people.slice(0, SUGGESTION_COUNT).map((person) => (
        <FollowableRow key={person.id} person={person} />
      ))}
    </View>
  );
}
