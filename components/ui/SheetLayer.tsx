import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the sheets on screen, bottom first. */
const useSheetIds = create<string[]>()(() => []);

/**
 * Holds one sheet and its backdrop, and confines a screen reader to the topmost sheet. VoiceOver skips the
 * siblings of a modal view; TalkBack has no modal views, so each covered layer hides itself.
 */
export function SheetLayer({ children }: { children?: ReactNode }): ReactElement {
  const id = useId();
  const isTopmost = useSheetIds((ids) => ids.at(-1) === id);

  useEffect(() => {
    useSheetIds.setState((ids) => [...ids, id], true);
    return () => useSheetIds.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [id]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isTopmost}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      style={styles.sheetLayer}
    >
      {children}
    </View>
  );
}

/** Holds the screens, below every `SheetLayer`. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useSheetIds((ids) => ids.length > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.screenLayer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheetLayer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  screenLayer: { flex: 1 },
});
