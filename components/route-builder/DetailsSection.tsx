import type { ReactElement } from 'react';
import { type Control, Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { limits } from '@/api/limits';
import { HiddenStopsNotice } from '@/components/route/HiddenStopsNotice';
import { TagPickerRow } from '@/components/tag/TagPickerRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenBody } from '@/components/ui/Screen';
import { VisibilityRow } from '@/components/ui/VisibilityRow';

import type { RouteFormValues } from './routeForm';

export function DetailsSection({ control }: { control: Control<RouteFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [stops, visibility] = useWatch({ control, name: ['stops', 'visibility'] });
  return (
    <ScreenBody>
      <FormTextField
        control={control}
        name="title"
        label={t('route.builder.title')}
        placeholder={t('route.builder.titlePlaceholder')}
        characterLimit={limits.RouteInput.title.maxLength}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('route.builder.description')}
        placeholder={t('route.builder.descriptionPlaceholder')}
        characterLimit={limits.RouteInput.description.maxLength}
        multiline
      />
      <View>
        <TagPickerRow control={control} name="tagIds" maxCount={limits.RouteInput.tagIds.maxItems} />
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => <VisibilityRow value={field.value} onChange={field.onChange} />}
        />
      </View>
      {visibility !== 'private' && <HiddenStopsNotice stops={stops} audience={visibility} />}
    </ScreenBody>
  );
}
