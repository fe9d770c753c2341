import type { ReactElement } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `pill` switches a screen's mode; `underline` switches sections below a profile-like header. */
  variant?: 'pill' | 'underline';
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  variant = 'pill',
  style,
}: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  const tabs = (
    <View role="tablist" style={styles[`${variant}Track`]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, styles[variant], isSelected && styles[`${variant}Selected`]]}
          >
            <Text
              variant="control"
              color={isSelected ? 'text' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (variant === 'pill') return <View style={style}>{tabs}</View>;
  // Sections can be many, so their labels scroll instead of breaking inside a word.
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    >
      {tabs}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  pillTrack: { flexDirection: 'row', padding: 3, borderRadius: radii.control, backgroundColor: colors.fill },
  pill: { flex: 1, minHeight: 36, borderRadius: radii.control - 3 },
  pillSelected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.border}` },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollerContent: { flexGrow: 1 },
  underlineTrack: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  underline: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  underlineSelected: { borderColor: colors.text },
}));
