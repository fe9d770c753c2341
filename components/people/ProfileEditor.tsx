import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { applyFieldErrors } from '@/api/formErrors';
import { limits } from '@/api/limits';
import { useSaveProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { RegionPickerRow } from '@/components/region/RegionPicker';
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

import { AvatarField } from './AvatarField';

const { displayName: nameLimits, bio: bioLimits, tasteTags: tasteLimits } = limits.UserUpdate;

const profileFormSchema = z.object({
  avatarUrl: z.string().nullable(),
  displayName: createTextSchema(nameLimits),
  bio: createTextSchema(bioLimits),
  tasteTags: z.array(z.string()).min(tasteLimits.minItems, {
    error: () => i18n.t('people.edit.tooFewTastes', { minCount: tasteLimits.minItems }),
  }),
  homeRegion: z.custom<Schemas['User']['homeRegion']>(),
});

export function ProfileEditor({ me }: { me: Schemas['User'] }): ReactElement {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile(me);
  const { avatarUrl, displayName, tasteTags, homeRegion } = me;
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { avatarUrl, displayName, bio: me.bio ?? '', tasteTags, homeRegion },
  });
  const disableDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const submitProfile = form.handleSubmit(({ avatarUrl: avatarUri, homeRegion: region, ...fields }) =>
    saveProfile.mutate(
      { ...fields, homeRegionId: region?.id, avatarUri: avatarUri === avatarUrl ? undefined : avatarUri },
      {
        onSuccess: () => {
          showToast(t('people.edit.done'));
          disableDiscardGuard();
          navigateBack();
        },
        onError: (error) => applyFieldErrors(form, error),
      },
    ),
  );

  return (
    <Screen>
      <Header title={t('people.edit.title')} leading="close" />
      <ScreenBody>
        <Controller
          control={form.control}
          name="avatarUrl"
          render={({ field }) => (
            <AvatarField user={{ ...me, avatarUrl: field.value }} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('onboarding.name.label')}
          characterLimit={nameLimits.maxLength}
        />
        <FormTextField
          control={form.control}
          name="bio"
          label={t('people.edit.bio')}
          placeholder={t('people.edit.bioPlaceholder')}
          characterLimit={bioLimits.maxLength}
          multiline
        />
        <View>
          <TagPickerRow
            control={form.control}
            name="tasteTags"
            label={t('people.edit.tastes')}
            maxCount={tasteLimits.maxItems}
          />
          <Controller
            control={form.control}
            name="homeRegion"
            render={({ field }) => (
              <RegionPickerRow
                label={t('people.edit.homeRegion')}
                icon="home-outline"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={saveProfile.error} />
        <Button label={t('common.save')} isBusy={saveProfile.isPending} onPress={submitProfile} />
      </ScreenFooter>
    </Screen>
  );
}
