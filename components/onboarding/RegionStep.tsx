import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { RegionPicker } from '@/components/region/RegionPicker';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { ScreenFooter } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useIsTyping } from '@/hooks/useIsTyping';

interface RegionStepProps {
  region: Schemas['Region'] | undefined;
  onChange: (region: Schemas['Region']) => void;
  onContinue: () => void;
}

export function RegionStep({ region, onChange, onContinue }: RegionStepProps): ReactElement {
  const { t } = useTranslation();
  // On a small phone, the keyboard would leave no room for the results.
  const isTyping = useIsTyping();
  return (
    <>
      {!isTyping && (
        <View style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm }}>
          <PageTitle title={t('onboarding.region.title')} message={t('onboarding.region.message')} />
        </View>
      )}
      <RegionPicker value={region} onChange={onChange} />
      <ScreenFooter>
        <Button label={t('onboarding.continue')} isDisabled={!region} onPress={onContinue} />
      </ScreenFooter>
    </>
  );
}
