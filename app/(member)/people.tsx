import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePeopleSearch } from '@/api/people';
import { FollowableRow } from '@/components/people/FollowableRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = usePeopleSearch(searchText);
  return (
    <Screen>
      <Header title={t('people.search.title')} />
      <SearchField
        placeholder={t('people.search.placeholder')}
        value={text}
        onChangeText={setText}
        style={styles.block}
      />
      {!searchText && Boolean(query.data?.length) && (
        <Text variant="section" role="heading" style={styles.block}>
          {t('people.search.suggestions')}
        </Text>
      )}
      <PagedList
        query={query}
        getKey={(person) => person.id}
        renderItem={(person) => <FollowableRow key={person.id} person={person} />}
        emptyState={
          <EmptyState
            artwork={searchText ? 'search' : 'people'}
            title={t(searchText ? 'people.search.emptyTitle' : 'people.search.title')}
            message={t('people.search.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
