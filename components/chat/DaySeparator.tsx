import { isThisYear, isToday, isYesterday } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/format';

export function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  function getLabel(): string {
    if (isToday(timestamp)) return t('chat.today');
    if (isYesterday(timestamp)) return t('chat.yesterday');
    return formatDate(timestamp, isThisYear(timestamp) ? 'weekdayLong' : 'dayWithYear', language);
  }

  return (
    <Text variant="label" color="secondaryText" role="heading" isCentered style={styles.label}>
      {getLabel()}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: spacing.gutter, paddingBottom: spacing.xs } });
