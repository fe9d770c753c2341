import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PlaceName } from '@/components/place/PlaceName';
import { PlaceMetadata } from '@/components/place/PlaceRow';
import { VisitRating, VisitThumbnail } from '@/components/route/VisitSummary';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

import { GatedBookmarkButton } from './GatedControls';
import type { MemberGate } from './useMemberGate';

export function SharedPinRow({ pin, gate }: { pin: Schemas['SharedPin']; gate: MemberGate }): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={() => gate.openScreen(`/post/${pin.postId}`)} style={styles.content}>
        <VisitThumbnail visit={pin} size={64} />
        <View style={styles.texts}>
          <PlaceName place={pin.place} />
          <PlaceMetadata place={pin.place} />
          <VisitRating visit={pin} />
        </View>
      </Touchable>
      <GatedBookmarkButton place={pin.place} gate={gate} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
