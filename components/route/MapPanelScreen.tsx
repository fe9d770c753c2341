import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '@/adapters/map';
import { FloatingHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface MapPanelScreenProps {
  /** Receives the edges that the header and the panel cover. Without it, the panel fills the screen. */
  renderMap?: (padding: Partial<MapPadding>) => ReactElement;
  headerActions?: ReactNode;
  onBackPress?: () => void;
  children: ReactNode;
}

/** A map under the status bar, above a panel that holds the scrolling content and the footer. */
export function MapPanelScreen({
  renderMap,
  headerActions,
  onBackPress,
  children,
}: MapPanelScreenProps): ReactElement {
  const styles = useStyles();
  const headerHeight = useSafeAreaInsets().top + sizes.touchTarget + spacing.sm;
  return (
    <Screen isFullBleed>
      {renderMap && (
        <View style={styles.map}>{renderMap({ top: headerHeight - spacing.lg, bottom: radii.sheet })}</View>
      )}
      <View style={renderMap ? styles.panel : [styles.fill, { marginTop: headerHeight }]}>{children}</View>
      <FloatingHeader onBackPress={onBackPress}>{headerActions}</FloatingHeader>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { height: '44%' },
  fill: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    overflow: 'hidden',
  },
}));
