import type { ReactElement } from 'react';
import { View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { ReorderHandle, useReorderGesture } from '@/components/ui/ReorderHandle';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface OrderedListProps<Item> {
  items: Item[];
  hint: string;
  getName: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onReorder: (items: Item[]) => void;
}

/** Rows with a reorder handle. They supply the gutter. */
export function OrderedList<Item extends { id: string }>({
  items,
  hint,
  getName,
  renderRow,
  onReorder,
}: OrderedListProps<Item>): ReactElement {
  const styles = useStyles();
  const panGesture = useReorderGesture();
  const moveItem = (from: number, to: number): void => onReorder(reorderItems(items, from, to));
  return (
    <View style={styles.fill}>
      <ReorderableList
        data={items}
        keyExtractor={({ id }) => id}
        panGesture={panGesture}
        onReorder={({ from, to }) => moveItem(from, to)}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <View style={styles.fill}>{renderRow(item)}</View>
            <ReorderHandle
              itemName={getName(item)}
              index={index}
              itemCount={items.length}
              onMove={(to) => moveItem(index, to)}
            />
          </View>
        )}
        ListFooterComponent={
          <Text variant="caption" color="secondaryText" style={styles.hint}>
            {hint}
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
    backgroundColor: colors.surface,
  },
  hint: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
}));
