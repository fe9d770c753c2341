import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { ContentTarget } from '@/api/interactions';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';

import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';

/** The comments of content that fills the screen. */
export function CommentSheet({
  target,
  onClose,
}: {
  target: ContentTarget;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const hasJustSent = useRef(false);
  return (
    <Sheet title={t('content.comment.title')} isFullHeight onClose={onClose}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.comments}
        onContentSizeChange={() => {
          if (hasJustSent.current) scrollRef.current?.scrollToEnd();
          hasJustSent.current = false;
        }}
      >
        <CommentList target={target} />
      </ScrollView>
      <CommentComposer target={target} onSent={() => (hasJustSent.current = true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comments: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
