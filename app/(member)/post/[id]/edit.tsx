import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditablePosts } from '@/api/ownPosts';
import { findPostDraft } from '@/api/uploadQueue';
import { PostEditor } from '@/components/post-editor/PostEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/utils/navigation';

export default function EditPostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEditablePosts();
  return (
    <QueryScreen query={query} title={t('postEditor.title.edit')}>
      {(posts) => {
        const post = posts.find((candidate) => candidate.id === id);
        const draft = findPostDraft(id);
        if (!post || !draft) {
          return (
            <Screen>
              <Header title={t('postEditor.title.edit')} />
              <EmptyState
                artwork="lock"
                title={t('common.unavailable.title')}
                message={t('postEditor.notOwn')}
                action={{ label: t('common.goBack'), onPress: navigateBack }}
              />
            </Screen>
          );
        }
        const errorMessage = post.upload?.status === 'refused' ? post.upload.message : undefined;
        return (
          <PostEditor postId={id} initialValues={draft} errorMessage={errorMessage} onSaved={navigateBack} />
        );
      }}
    </QueryScreen>
  );
}
