import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useDeleteGallery, useSaveGallery } from '@/api/galleries';
import { limits } from '@/api/limits';
import type { Schemas } from '@/api/types';
import {
  createLabelMapSchema,
  EMPTY_LABELS,
  LabelMapFields,
} from '@/components/place-correction/LabelMapFields';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { SwitchRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';

import { DeleteButton } from './DeleteButton';
import { GalleryPostsSection } from './GalleryPostsSection';
import { useEditorExit } from './useEditorExit';

const SECTIONS = ['details', 'posts'] as const;
const { titles: titleLimits, descriptions: descriptionLimits } = limits.GalleryInput;

const galleryFormSchema = z.object({
  titles: createLabelMapSchema(titleLimits),
  descriptions: createLabelMapSchema(descriptionLimits),
  posts: z.array(z.custom<Schemas['Post']>()),
  isPublished: z.boolean(),
});

export function GalleryEditor({ gallery }: { gallery?: Schemas['Gallery'] }): ReactElement {
  const { t } = useTranslation();
  const saveGallery = useSaveGallery(gallery);
  const deleteGallery = useDeleteGallery();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(gallery ? 'posts' : 'details');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(galleryFormSchema),
    defaultValues: {
      titles: gallery?.titles ?? EMPTY_LABELS,
      descriptions: gallery?.descriptions ?? EMPTY_LABELS,
      posts: gallery?.posts ?? [],
      isPublished: Boolean(gallery?.publishedAt),
    },
  });
  const { field: postsField } = useController({ control, name: 'posts' });
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const closeEditor = useEditorExit(useFormState({ control }).isDirty);

  const submitGallery = handleSubmit(
    ({ posts, ...fields }) =>
      saveGallery.mutate({ ...fields, postIds: posts.map(({ id }) => id) }, { onSuccess: closeEditor }),
    () => setSection('details'),
  );

  return (
    <Screen>
      <Header title={t(gallery ? 'curator.galleries.edit' : 'curator.galleries.new')} leading="close">
        {gallery && (
          <DeleteButton
            resource="galleries"
            isBusy={deleteGallery.isPending}
            onConfirm={() => deleteGallery.mutate(gallery.id, { onSuccess: closeEditor })}
          />
        )}
      </Header>
      <Segments
        options={SECTIONS.map((value) => ({ value, label: t(`curator.galleries.${value}`) }))}
        value={section}
        onChange={setSection}
        style={styles.segments}
      />
      {section === 'posts' ? (
        <GalleryPostsSection posts={postsField.value} onChange={postsField.onChange} />
      ) : (
        <ScreenBody>
          <LabelMapFields
            control={control}
            name="titles"
            label={t('curator.galleries.titleLabel')}
            characterLimit={titleLimits.en.maxLength}
            hint={t('curator.fallbackHint')}
          />
          <LabelMapFields
            control={control}
            name="descriptions"
            label={t('curator.description')}
            characterLimit={descriptionLimits.en.maxLength}
            isMultiline
          />
        </ScreenBody>
      )}
      <Divider />
      <ScreenFooter style={styles.footer}>
        <ErrorBanner error={saveGallery.error} />
        <SwitchRow
          icon="compass-outline"
          label={t('curator.galleries.publishedLabel')}
          value={publishedField.value}
          onChange={publishedField.onChange}
        />
        <Button label={t('common.save')} isBusy={saveGallery.isPending} onPress={submitGallery} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  footer: { paddingTop: 0 },
});
