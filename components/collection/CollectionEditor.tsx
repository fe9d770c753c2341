import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useSaveCollection } from '@/api/collections';
import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { type OwnPost, useOwnPosts } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { toggleItem } from '@/utils/arrays';
import { navigateBack } from '@/utils/navigation';
import { createTextSchema } from '@/utils/validation';

import { CollectionPostRow } from './CollectionPostRow';
import { PostPickerSheet } from './PostPickerSheet';

const collectionFormSchema = z.object({
  title: createTextSchema(limits.CollectionInput.title),
  tagIds: z.array(z.string()),
  postIds: z.array(z.string()),
});

interface CollectionEditorProps {
  /** Omitted for a new collection. */
  collection?: Schemas['Collection'];
  /** The posts that are selected at first, which may be other members'. */
  initialPosts: OwnPost[];
}

export function CollectionEditor({ collection, initialPosts }: CollectionEditorProps): ReactElement {
  const { t } = useTranslation();
  const { data: ownPosts } = useOwnPosts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const saveCollection = useSaveCollection(collection);
  const form = useForm({
    resolver: zodResolver(collectionFormSchema),
    defaultValues: {
      title: collection?.title ?? '',
      tagIds: collection?.tagIds ?? [],
      postIds: collection?.postIds ?? initialPosts.map(({ id }) => id),
    },
  });
  const { field: postIds } = useController({ control: form.control, name: 'postIds' });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const postsById = new Map([...initialPosts, ...(ownPosts ?? [])].map((post) => [post.id, post]));

  const submitCollection = form.handleSubmit((values) =>
    saveCollection.mutate(values, {
      onError: (error) => applyFieldErrors(form, error),
      onSuccess: ({ id }) => {
        disableDiscardGuard();
        if (collection) navigateBack();
        else router.replace(`/collection/${id}`);
      },
    }),
  );

  return (
    <Screen>
      <Header title={t(collection ? 'collection.edit' : 'collection.new')} leading="close" />
      <ScreenBody>
        <FormTextField
          control={form.control}
          name="title"
          label={t('collection.form.title')}
          placeholder={t('collection.form.titlePlaceholder')}
          hint={t('collection.form.hint')}
          characterLimit={limits.CollectionInput.title.maxLength}
        />
        <View>
          <TagPickerRow
            control={form.control}
            name="tagIds"
            maxCount={limits.CollectionInput.tagIds.maxItems}
          />
          <ListRow
            icon="restaurant-outline"
            label={t('collection.picker.title')}
            value={t('collection.postCount', { count: postIds.value.length })}
            onPress={() => setIsPickerOpen(true)}
          />
          {postIds.value
            .flatMap((postId) => postsById.get(postId) ?? [])
            .map((post) => (
              <CollectionPostRow
                key={post.id}
                post={post}
                onRemove={() => postIds.onChange(toggleItem(postIds.value, post.id))}
                style={styles.row}
              />
            ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={saveCollection.error} />
        <Button
          label={t(collection ? 'common.save' : 'collection.form.create')}
          isBusy={saveCollection.isPending}
          onPress={submitCollection}
        />
      </ScreenFooter>
      {isPickerOpen && (
        <PostPickerSheet
          initialIds={postIds.value}
          onClose={() => setIsPickerOpen(false)}
          onConfirm={(selectedIds) => {
            postIds.onChange(selectedIds);
            setIsPickerOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
