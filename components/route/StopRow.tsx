import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import type { Schemas } from '@/api/types';
import { PlaceName } from '@/components/place/PlaceName';
import { PlaceMetadata } from '@/components/place/PlaceRow';
import { useIsNarrow } from '@/components/place/useIsNarrow';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { visibilities, type Visibility, visibilityIcons } from '@/constants/visibility';
import { useDirectionsMenu } from '@/hooks/useDirectionsMenu';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatDistance } from '@/utils/format';

import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';
import { VisitRating, VisitThumbnail } from './VisitSummary';

const LEG_ICON_SIZE = 16;

interface StopRowProps extends Pick<ViewProps, 'onLayout'> {
  stop: Schemas['RouteStop'];
  /** A post that fewer people may see is marked. */
  routeVisibility: Visibility;
  isSelected: boolean;
  onPress: () => void;
  /** Shown while the stop is selected. */
  actions: ReactNode;
}

/** A stop, under the leg that leads to it. */
export function StopRow({
  stop,
  routeVisibility,
  isSelected,
  onPress,
  onLayout,
  actions,
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showDirectionsMenu = useDirectionsMenu();
  const thumbnailSize = useIsNarrow() ? 44 : 56;
  const { order, place, postVisibility } = stop;
  return (
    <View onLayout={onLayout}>
      {order > 0 && (
        <View style={styles.leg}>
          <Icon name="ellipsis-vertical" size={LEG_ICON_SIZE} color="secondaryText" />
          <Text variant="caption" color="secondaryText">
            {formatDistance(stop.legDistanceM)}
          </Text>
        </View>
      )}
      <View style={[styles.stop, isSelected && styles.selected]}>
        <View style={styles.row}>
          <Touchable aria-expanded={isSelected} onPress={onPress} style={styles.content}>
            <StopNumber index={order} />
            <VisitThumbnail visit={stop} size={thumbnailSize} />
            <View style={styles.texts}>
              <PlaceName place={place} />
              <PlaceMetadata place={place} />
              {place.isClosed && <Badge label={t('place.closed')} tone="error" style={styles.badge} />}
              {visibilities.indexOf(postVisibility) < visibilities.indexOf(routeVisibility) && (
                <Badge
                  label={t(`common.visibility.${postVisibility}`)}
                  icon={visibilityIcons[postVisibility]}
                  style={styles.badge}
                />
              )}
            </View>
          </Touchable>
          <IconButton
            icon="navigate-circle-outline"
            color="accent"
            size={28}
            accessibilityLabel={t('route.directionsLabel', { name: place.nameOriginal })}
            onPress={() => showDirectionsMenu(place)}
          />
        </View>
        {isSelected && (
          <View style={styles.row}>
            <View style={styles.texts}>
              <VisitRating visit={stop} />
            </View>
            {actions}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  leg: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.gutter + (STOP_NUMBER_SIZE - LEG_ICON_SIZE) / 2,
  },
  stop: { paddingLeft: spacing.gutter, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  selected: { backgroundColor: colors.accentTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badge: { alignSelf: 'flex-start' },
}));
