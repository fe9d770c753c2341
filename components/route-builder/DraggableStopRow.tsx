import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useAdapters } from '@/adapters';
import type { Schemas } from '@/api/types';
import { PlaceName } from '@/components/place/PlaceName';
import { StopNumber } from '@/components/route/StopNumber';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { showActionMenu } from '@/stores/overlayStore';
import { formatDistance } from '@/utils/format';

export const DRAG_DELAY_MS = 180;

interface DraggableStopRowProps {
  place: Schemas['Place'];
  index: number;
  stopCount: number;
  legDistanceM: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** Its handle drags on a long press. A press, or a screen reader's action, moves the stop by one position. */
export function DraggableStopRow({
  place,
  index,
  stopCount,
  legDistanceM,
  onMove,
  onRemove,
}: DraggableStopRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { system } = useAdapters();
  const startDrag = useReorderableDrag();
  const moves = (
    [
      { name: 'moveUp', icon: 'arrow-up', targetIndex: index - 1 },
      { name: 'moveDown', icon: 'arrow-down', targetIndex: index + 1 },
    ] as const
  )
    .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < stopCount)
    .map(({ name, icon, targetIndex }) => ({
      name,
      icon,
      label: t(`route.builder.${name}`),
      onPress: () => onMove(targetIndex),
    }));

  return (
    <View style={styles.row}>
      <StopNumber index={index} />
      <View style={styles.texts}>
        <PlaceName place={place} />
        <Text variant="caption" color="secondaryText">
          {index === 0
            ? t('route.builder.start')
            : t('route.builder.leg', { distance: formatDistance(legDistanceM) })}
        </Text>
      </View>
      <IconButton
        icon="remove-circle-outline"
        size={22}
        color="secondaryText"
        accessibilityLabel={t('route.builder.remove', { name: place.nameOriginal })}
        onPress={onRemove}
      />
      <Touchable
        aria-label={t('route.builder.reorder', { name: place.nameOriginal })}
        disabled={moves.length === 0}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={() => showActionMenu({ title: place.nameOriginal, actions: moves })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          system.playHaptic('light');
          startDrag();
        }}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={26} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2, marginLeft: spacing.md },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
