import { addMonths, format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type FestivalFilter, useFestivalRegions } from '@/api/festivals';
import { ChoiceChip } from '@/components/own-map/ChoiceChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/utils/format';
import { getLabel } from '@/utils/labels';

const MONTH_COUNT = 12;

interface FestivalFilterBarProps {
  filter: FestivalFilter;
  onChange: (filter: FestivalFilter) => void;
}

export function FestivalFilterBar({ filter, onChange }: FestivalFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: regions = [] } = useFestivalRegions();
  const today = parseISO(useToday());
  const months = Array.from({ length: MONTH_COUNT }, (_value, index) => addMonths(today, index));
  const options = [
    { month: undefined, label: t('explore.festivals.upcoming') },
    ...months.map((date) => ({ month: format(date, 'yyyy-MM'), label: formatDate(date, 'month', language) })),
  ];
  return (
    <View style={styles.bar}>
      <ChipRow>
        <ChoiceChip
          title={t('explore.festivals.region')}
          options={regions.map(({ id, names }) => ({ value: id, label: getLabel(names, language) }))}
          value={filter.regionId}
          onChange={(regionId) => onChange({ ...filter, regionId })}
        />
        {options.map(({ month, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={filter.month === month}
            onPress={() => onChange({ ...filter, month })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: spacing.sm } });
