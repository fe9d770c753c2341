import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';

interface AuthorRowProps {
  author: Schemas['UserSummary'];
  caption: string;
  isOnMedia?: boolean;
  /** Trailing content, outside the link to the profile. */
  children?: ReactNode;
}

export function AuthorRow({ author, caption, isOnMedia, children }: AuthorRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable onPress={() => router.push(`/user/${author.id}`)} style={[styles.row, styles.fill]}>
        <Avatar user={author} size={36} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" color={isOnMedia ? 'onMedia' : 'text'} numberOfLines={1}>
            {author.displayName}
          </Text>
          <Text variant="caption" color={isOnMedia ? 'onMedia' : 'secondaryText'} numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2, minHeight: sizes.touchTarget },
  fill: { flex: 1 },
});
