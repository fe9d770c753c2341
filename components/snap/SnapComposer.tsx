import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { useSaveSnap } from '@/api/snaps';
import type { Schemas } from '@/api/types';
import { PlacesField } from '@/components/content/PlacesField';
import { PublicNotice } from '@/components/content/PublicNotice';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { i18n } from '@/locales';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { createTextSchema } from '@/utils/validation';

import { SnapPhotoField } from './SnapPhotoField';

const snapFormSchema = z.object({
  photoUrl: z.string().min(1, { error: () => i18n.t('snap.photoRequired') }),
  caption: createTextSchema(limits.SnapInput.caption),
  places: z.array(z.custom<Schemas['Place']>()),
  tagIds: z.array(z.string()),
});

/** Edits `snap`, or composes a new one without it. */
export function SnapComposer({ snap }: { snap?: Schemas['Snap'] }): ReactElement {
  const { t } = useTranslation();
  // One id for every attempt, so that a retry after a timeout cannot publish twice.
  const [id] = useState(() => snap?.id ?? randomUUID());
  const saveSnap = useSaveSnap(snap);
  const form = useForm({
    resolver: zodResolver(snapFormSchema),
    defaultValues: {
      photoUrl: snap?.photo.url ?? '',
      caption: snap?.caption ?? '',
      places: snap?.place ? [snap.place] : [],
      tagIds: snap?.tagIds ?? [],
    },
  });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  const submitSnap = form.handleSubmit(({ places, ...fields }) =>
    saveSnap.mutate(
      { id, placeId: places[0]?.id ?? null, ...fields },
      {
        onSuccess() {
          disableDiscardGuard();
          showToast(t(snap ? 'snap.saved' : 'snap.published'));
          navigateBack();
        },
        onError: (error) => applyFieldErrors(form, error),
      },
    ),
  );

  return (
    <Screen>
      <Header leading="close" title={t(snap ? 'snap.editTitle' : 'snap.newTitle')} />
      <ScreenBody>
        <Controller
          control={form.control}
          name="photoUrl"
          render={({ field, fieldState }) => (
            <SnapPhotoField url={field.value} error={fieldState.error?.message} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={form.control}
          name="caption"
          label={t('snap.caption')}
          isLabelHidden
          placeholder={t('snap.captionPlaceholder')}
          characterLimit={limits.SnapInput.caption.maxLength}
          multiline
        />
        <View>
          <Controller
            control={form.control}
            name="places"
            render={({ field }) => (
              <PlacesField
                addLabel={t('snap.addPlace')}
                value={field.value}
                onChange={field.onChange}
                maxCount={1}
              />
            )}
          />
          <TagPickerRow control={form.control} name="tagIds" maxCount={limits.SnapInput.tagIds.maxItems} />
        </View>
      </ScreenBody>
      <ScreenFooter hasDivider>
        <ErrorBanner error={saveSnap.error} />
        <PublicNotice message={t('snap.publicNotice')} />
        <Button
          label={t(snap ? 'content.saveChanges' : 'content.publish')}
          isBusy={saveSnap.isPending}
          onPress={submitSnap}
        />
      </ScreenFooter>
    </Screen>
  );
}
