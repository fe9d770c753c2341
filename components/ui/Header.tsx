import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** `close` for editors, `back` for everything else. */
  leading?: 'back' | 'close';
  onLeadingPress?: () => void;
  /** Trailing actions. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress = navigateBack,
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          size={26}
          accessibilityLabel={t(`common.${leading}`)}
          onPress={onLeadingPress}
        />
      </View>
      {title ? (
        <Text
          variant="button"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}

/** The large title of a tab, with trailing actions. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text variant="title" role="heading" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A round back button and trailing actions over a map or photo. Render it last in a full-bleed screen. */
export function FloatingHeader({
  onBackPress = navigateBack,
  children,
}: {
  onBackPress?: () => void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.floatingHeader, { top: insets.top + spacing.sm }]}>
      <IconButton
        variant="floating"
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={onBackPress}
      />
      <View style={styles.floatingActions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '70%', fontSize: 17 },
  tabHeader: { minHeight: 60, paddingLeft: spacing.gutter, paddingRight: spacing.md },
  tabTitle: { flex: 1 },
  floatingHeader: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  floatingActions: { flexDirection: 'row', gap: spacing.sm },
});
