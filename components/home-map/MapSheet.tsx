import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { SheetBackground, SheetHandle } from '@/components/ui/Sheet';

// Only a vertical drag moves the sheet, so that the rows inside it can scroll sideways.
const VERTICAL_DRAG_OFFSETS: [number, number] = [-8, 8];

/** A sheet that leaves the map behind it usable. */
export function MapSheet(props: BottomSheetProps): ReactElement {
  return (
    <BottomSheet
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      activeOffsetY={VERTICAL_DRAG_OFFSETS}
      {...props}
    />
  );
}
