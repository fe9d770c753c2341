import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OwnPost } from '@/api/ownPosts';
import { useCanTranslatePosts, usePostTranslation } from '@/api/posts';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useSessionStore } from '@/stores/sessionStore';

/** A post's text. Another member's can be translated when the server has a model. */
export function PostText({ post }: { post: OwnPost }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useSessionStore(({ session }) => session?.userId === post.authorId);
  const canTranslate = useCanTranslatePosts() && !isOwn;
  const [isRequested, setIsRequested] = useState(false);
  const translation = usePostTranslation(post, useLanguage(), isRequested);
  const translatedBody = isRequested ? translation.data?.body : undefined;
  const hasFailed = isRequested && translation.isError;
  const requestedLabel = translatedBody === undefined ? t('content.translating') : t('content.showOriginal');
  return (
    <View style={styles.container}>
      <Text selectable>{translatedBody ?? post.body}</Text>
      {hasFailed && <ErrorBanner error={translation.error} onRetry={translation.refetch} />}
      {canTranslate && !hasFailed && (
        <Touchable hitSlop={spacing.md} onPress={() => setIsRequested(!isRequested)} style={styles.toggle}>
          <Icon name="language" size={15} color="accent" />
          <Text variant="control" color="accent">
            {isRequested ? requestedLabel : t('content.translate')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: spacing.xs },
});
