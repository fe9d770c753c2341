import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { closeActionMenu, useOverlayStore } from '@/stores/overlayStore';

export function ActionMenuHost(): ReactElement | null {
  const actionMenu = useOverlayStore((overlays) => overlays.actionMenu);
  if (!actionMenu) return null;
  return (
    <Sheet title={actionMenu.title} onClose={closeActionMenu}>
      <View>
        {actionMenu.actions.map(({ onPress, ...action }, index) => (
          <ListRow
            key={index}
            {...action}
            trailingIcon={null}
            onPress={() => {
              closeActionMenu();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
