import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';

interface PersonRowProps {
  user: Schemas['UserSummary'];
  caption?: string;
  /** Defaults to opening the profile. Null makes the row inert. */
  onPress?: (() => void) | null;
  /** Trailing controls. */
  children?: ReactNode;
  /** The row supplies the screen gutter; override `paddingHorizontal` inside a card. */
  style?: StyleProp<ViewStyle>;
}

export function PersonRow({ user, caption, onPress, children, style }: PersonRowProps): ReactElement {
  const identity = (
    <>
      <Avatar user={user} size={44} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {user.displayName}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress === null ? (
        <View style={styles.identity}>{identity}</View>
      ) : (
        <Touchable onPress={onPress ?? (() => router.push(`/user/${user.id}`))} style={styles.identity}>
          {identity}
        </Touchable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
