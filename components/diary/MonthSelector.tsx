import { addMonths, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { showActionMenu } from '@/stores/overlayStore';
import { formatCalendarDate, formatDate } from '@/utils/format';

import { getMonth } from './groupPosts';

interface MonthSelectorProps {
  /** As `2027-01`. */
  month: string;
  lastMonth: string;
  postsByMonth: Map<string, OwnPost[]>;
  onChange: (month: string) => void;
}

/** Arrows that step by one month, around a title that opens the months with meals. */
export function MonthSelector({
  month,
  lastMonth,
  postsByMonth,
  onChange,
}: MonthSelectorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function shiftMonth(monthCount: number): void {
    onChange(getMonth(formatCalendarDate(addMonths(parseISO(month), monthCount))));
  }

  function showMonthMenu(): void {
    showActionMenu({
      title: t('diary.chooseMonth'),
      actions: [...new Set([lastMonth, ...postsByMonth.keys()])].map((option) => ({
        label: formatDate(option, 'monthWithYear', language),
        description: t('diary.mealCount', { count: postsByMonth.get(option)?.length ?? 0 }),
        isSelected: option === month,
        onPress: () => onChange(option),
      })),
    });
  }

  return (
    <View style={styles.selector}>
      <IconButton
        icon="chevron-back"
        size={20}
        accessibilityLabel={t('diary.previousMonth')}
        onPress={() => shiftMonth(-1)}
      />
      <Touchable
        accessibilityHint={t('diary.chooseMonth')}
        hitSlop={{ top: spacing.md, bottom: spacing.md }}
        onPress={showMonthMenu}
        style={styles.title}
      >
        <Text variant="section" aria-live="polite">
          {formatDate(month, 'monthWithYear', language)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        size={20}
        accessibilityLabel={t('diary.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => shiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
});
