import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Cards of a thumbnail, two lines and a footer, as for meetups, crews, spots and outings. */
export function OutlinedCardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <View style={styles.row}>
            <SkeletonBlock width={56} height={56} />
            <View style={styles.lines}>
              <SkeletonBlock width="72%" />
              <SkeletonBlock width="46%" height={12} />
            </View>
          </View>
          <View style={styles.row}>
            <SkeletonBlock width={84} height={28} />
            <SkeletonBlock width={56} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
