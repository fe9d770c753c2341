import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '@/api/limits';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const { minimum, maximum } = limits.MeetupInput.seats;

export function SeatsField({
  value,
  onChange,
}: {
  value: number;
  onChange: (value: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="bodyStrong">{t('meetup.form.seats')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('meetup.form.seatsHint')}
        </Text>
      </View>
      <IconButton
        variant="filled"
        icon="remove"
        accessibilityLabel={t('meetup.form.fewerSeats')}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" isCentered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="filled"
        icon="add"
        accessibilityLabel={t('meetup.form.moreSeats')}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  value: { minWidth: spacing.xxl },
});
