import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
}

function RowLabel({ label, icon, description, isDestructive }: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'secondaryText'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'error' : 'text'} style={styles.label}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  /** Defined only for the options of a single choice. */
  isSelected?: boolean;
  trailingIcon?: IconName | null;
  isDisabled?: boolean;
  onPress: () => unknown;
}

export function ListRow({
  value,
  isSelected,
  trailingIcon = 'chevron-forward',
  isDisabled,
  onPress,
  ...labelProps
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      {value ? (
        <Text color="secondaryText" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {isSelected && <Icon name="checkmark" size={22} color="accent" />}
      {!isOption && trailingIcon && <Icon name={trailingIcon} size={18} color="secondaryText" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...labelProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onMedia}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  label: { fontWeight: '500' },
  value: { maxWidth: '52%', textAlign: 'right' },
});
