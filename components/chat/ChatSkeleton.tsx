import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';

const BUBBLE_WIDTHS = ['56%', '40%', '62%', '48%', '34%', '52%'] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <Skeleton>
        {BUBBLE_WIDTHS.map((width, index) => (
          <View key={width} style={index % 3 === 2 && styles.ownBubble}>
            <SkeletonBlock width={width} height={40} radius={radii.card} />
          </View>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  ownBubble: { alignItems: 'flex-end' },
});
