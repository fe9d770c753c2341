import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useRegionSearch } from '@/api/reference';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLanguage } from '@/hooks/useLanguage';
import { getLabel } from '@/utils/labels';

interface RegionPickerProps {
  value: Pick<Schemas['Region'], 'id' | 'names'> | null | undefined;
  onChange: (region: Schemas['Region']) => void;
}

/** A search field over a scrolling list of regions. It fills its parent and supplies the gutter. */
export function RegionPicker({ value, onChange }: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState('');
  const { data: regions, error, refetch } = useRegionSearch(useDebouncedValue(text.trim()));
  return (
    <>
      <SearchField
        placeholder={t('region.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      {!regions && !error && <RowsSkeleton />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      >
        {error && <ErrorState isCompact error={error} onRetry={refetch} />}
        {regions?.length === 0 && (
          <EmptyState
            isCompact
            artwork="search"
            title={t('region.empty.title')}
            message={t('region.empty.message')}
          />
        )}
        {regions?.map((region) => (
          <ListRow
            key={region.id}
            icon="location-outline"
            label={getLabel(region.names, language)}
            description={getLabel(region.countryNames, language)}
            isSelected={region.id === value?.id}
            onPress={() => onChange(region)}
          />
        ))}
      </ScrollView>
    </>
  );
}

/** A form row that shows the selected region and opens the picker. */
export function RegionPickerRow({
  label,
  icon = 'location-outline',
  value,
  onChange,
}: RegionPickerProps & { label: string; icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={value ? getLabel(value.names, language) : t('region.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} isFullHeight onClose={() => setIsOpen(false)}>
          <RegionPicker
            value={value}
            onChange={(region) => {
              onChange(region);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  list: { paddingHorizontal: spacing.gutter },
});
