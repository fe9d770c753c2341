import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '@/adapters/map';
import { FloatingHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { floatingShadow, radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** On a short screen the map gives way, so that the panel holds a heading, two rows and the footer. */
const MIN_PANEL_HEIGHT = 430;
const MIN_MAP_HEIGHT = 210;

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
  const maxMapHeight = Math.max(useWindowDimensions().height - MIN_PANEL_HEIGHT, MIN_MAP_HEIGHT);
  const headerHeight = useSafeAreaInsets().top + sizes.touchTarget + spacing.sm;
  return (
    <Screen isFullBleed>
      {renderMap && (
        <View style={[styles.map, { maxHeight: maxMapHeight }]}>
          {renderMap({ top: headerHeight - spacing.lg, bottom: radii.sheet })}
        </View>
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
