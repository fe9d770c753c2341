import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outing } from '@/api/outings';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/utils/format';

import { isOutingOpen } from './rsvp';

/** The month and day at the place, as on a calendar page. */
export function DateTile({ outing }: { outing: Outing }): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const isOpen = isOutingOpen(outing);
  const color = isOpen ? 'accent' : 'secondaryText';
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: isOpen ? colors.accentTint : colors.fill }]}>
      <Text variant="label" color={color}>
        {formatDate(outing.localDate, 'month', language)}
      </Text>
      <Text variant="headline" color={color}>
        {Number(outing.localDate.slice(-2))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 56, alignItems: 'center', paddingVertical: 6, borderRadius: radii.control },
});
