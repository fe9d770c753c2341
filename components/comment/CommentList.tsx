import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ContentTarget, useComments } from '@/api/interactions';
import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CommentRow } from './CommentRow';

/** A comment that was appended after sending arrives again with its page, whose position is the right one. */
function removeDuplicates(comments: Schemas['Comment'][]): Schemas['Comment'][] {
  const lastIndexById = new Map(comments.map(({ id }, index) => [id, index]));
  return comments.filter(({ id }, index) => lastIndexById.get(id) === index);
}

export function CommentList({ target }: { target: ContentTarget }): ReactElement {
  const { t } = useTranslation();
  const query = useComments(target);
  const isOnline = useIsOnline();
  if (!isOnline && !query.data)
    return <Banner icon="cloud-offline-outline" message={t('content.comment.offline')} />;
  return (
    <View style={styles.list}>
      {query.isPending && (
        <View style={styles.skeleton}>
          <RowsSkeleton rowCount={2} />
        </View>
      )}
      {query.data?.length === 0 && !query.hasNextPage && (
        <Text color="secondaryText">{t('content.comment.empty')}</Text>
      )}
      {removeDuplicates(query.data ?? []).map((comment) => (
        <CommentRow key={comment.id} target={target} comment={comment} />
      ))}
      <ErrorBanner
        error={query.error}
        onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
      />
      {query.hasNextPage && !query.error && (
        <Button
          variant="secondary"
          size="small"
          label={t('content.comment.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, paddingBottom: spacing.md },
  skeleton: { marginHorizontal: -spacing.gutter },
});
