import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface ViewToggleProps {
  /** The view that a press opens. */
  target: 'map' | 'list';
  onPress: () => void;
}

/** Floats at the bottom of the list, and at the top of the map, whose bottom holds the selected place. */
export function ViewToggle({ target, onPress }: ViewToggleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.toggle, target === 'map' ? styles.atBottom : styles.atTop]}>
      <Icon name={target} size={17} color="onInverse" />
      <Text variant="bodyStrong" color="onInverse">
        {t(target === 'map' ? 'search.showMap' : 'search.showList')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
    boxShadow: floatingShadow,
  },
  atTop: { top: spacing.md },
  atBottom: { bottom: spacing.md },
}));
