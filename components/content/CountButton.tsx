import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { type ColorName, sizes, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';

interface CountButtonProps {
  icon: IconName;
  count: number;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  /** Defined only for a button that toggles. */
  isChecked?: boolean;
}

export function CountButton({
  icon,
  count,
  accessibilityLabel,
  onPress,
  color = 'secondaryText',
  isChecked,
}: CountButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={isChecked ? 'accent' : color} />
      {count > 0 && (
        <Text variant="control" color={color}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
