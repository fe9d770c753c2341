import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useUpdateMe } from '@/api/account';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { ScreenBody, ScreenFooter } from '@/components/ui/Screen';

import { NearbyIllustration } from './NearbyIllustration';

/** The last step. Saving `profile` completes onboarding, and the root layout then opens the map. */
export function LocationStep({ profile }: { profile: Schemas['UserUpdate'] }): ReactElement {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const updateMe = useUpdateMe({ hasInlineError: true });

  async function allowLocation(): Promise<void> {
    await location.requestPermission();
    updateMe.mutate(profile);
  }

  return (
    <>
      <ScreenBody>
        <PageTitle title={t('onboarding.location.title')} message={t('onboarding.location.message')} />
        <NearbyIllustration />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={updateMe.error} />
        <Button
          label={t('onboarding.location.allow')}
          icon="navigate"
          isBusy={updateMe.isPending}
          onPress={allowLocation}
        />
        <Button
          variant="text"
          label={t('onboarding.location.skip')}
          isDisabled={updateMe.isPending}
          onPress={() => updateMe.mutate(profile)}
        />
      </ScreenFooter>
    </>
  );
}
