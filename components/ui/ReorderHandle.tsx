import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useAdapters } from '@/adapters';
import { sizes } from '@/constants/theme';
import { showActionMenu } from '@/stores/overlayStore';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DRAG_DELAY_MS = 180;

/** The `panGesture` of a reorderable list. Delayed, so that it does not capture the stack's back swipe. */
export function useReorderGesture(): ReturnType<typeof Gesture.Pan> {
  const [gesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20));
  return gesture;
}

interface ReorderHandleProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

/** Drags its row on a long press. A press, or a screen reader's action, moves the row by one position. */
export function ReorderHandle({ itemName, index, itemCount, onMove }: ReorderHandleProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const startDrag = useReorderableDrag();
  const moves = (
    [
      { name: 'moveUp', icon: 'arrow-up', targetIndex: index - 1 },
      { name: 'moveDown', icon: 'arrow-down', targetIndex: index + 1 },
    ] as const
  )
    .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < itemCount)
    .map(({ name, icon, targetIndex }) => ({
      name,
      icon,
      label: t(`route.builder.${name}`),
      onPress: () => onMove(targetIndex),
    }));

  return (
    <Touchable
      aria-label={t('route.builder.reorder', { name: itemName })}
      disabled={moves.length === 0}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        moves.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={() => showActionMenu({ title: itemName, actions: moves })}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        system.playHaptic('light');
        startDrag();
      }}
      style={styles.handle}
    >
      <Icon name="reorder-three" size={26} color="secondaryText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
