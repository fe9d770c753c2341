import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { floatingShadow, radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Defined only for a chip that toggles. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Over a map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isDisabled,
  isFloating,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** One horizontally scrolling line of chips. It spans the screen and supplies the gutter itself. */
export function ChipRow({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips or badges that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  floating: { backgroundColor: colors.raised, boxShadow: floatingShadow },
  selected: { backgroundColor: colors.inverse },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
