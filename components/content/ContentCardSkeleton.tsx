import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

/** Two feed cards: an author, a photo and two lines each. */
export function ContentCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Fragment key={index}>
          <View style={styles.author}>
            <SkeletonBlock width={36} height={36} radius={radii.pill} />
            <SkeletonBlock width="40%" />
          </View>
          <SkeletonBlock height={240} radius={radii.card} />
          <SkeletonBlock width="64%" />
          <SkeletonBlock width="88%" height={12} />
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
