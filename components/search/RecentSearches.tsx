import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useRecentSearches } from '@/hooks/useRecentSearches';

export function RecentSearches({ onSearch }: { onSearch: (text: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const { searches, removeSearch, clearSearches } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Section
      title={t('search.recent.title')}
      action={{ label: t('search.recent.clear'), onPress: clearSearches }}
    >
      <View style={styles.list}>
        {searches.map((text) => (
          <View key={text} style={styles.row}>
            <View style={styles.label}>
              <ListRow icon="time-outline" label={text} trailingIcon={null} onPress={() => onSearch(text)} />
            </View>
            <IconButton
              icon="close"
              size={18}
              color="secondaryText"
              accessibilityLabel={t('search.recent.remove', { text })}
              onPress={() => removeSearch(text)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -8, marginRight: -12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
