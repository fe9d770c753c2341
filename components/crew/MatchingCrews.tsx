import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Crew, useMatchingCrews } from '@/api/crews';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePosition } from '@/hooks/usePosition';

import { CrewList } from './CrewList';

export function MatchingCrews(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useMatchingCrews(usePosition(), searchText);
  const listRef = useRef<FlashListRef<Crew>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);
  return (
    <>
      <SearchField
        placeholder={t('crew.browse.search')}
        value={text}
        onChangeText={setText}
        style={{ marginHorizontal: spacing.gutter, marginTop: spacing.md }}
      />
      <CrewList
        ref={listRef}
        query={query}
        emptyState={
          <EmptyState
            artwork={searchText ? 'search' : 'people'}
            title={t(searchText ? 'crew.browse.noMatchTitle' : 'crew.browse.emptyTitle')}
            message={t(searchText ? 'crew.browse.noMatchMessage' : 'crew.browse.emptyMessage')}
            action={{ label: t('crew.create'), onPress: () => router.push('/crew/new') }}
          />
        }
      />
    </>
  );
}
