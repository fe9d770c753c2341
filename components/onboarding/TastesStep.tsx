import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/limits';
import { TasteGrid } from '@/components/tag/TasteGrid';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { ScreenBody, ScreenFooter } from '@/components/ui/Screen';

const { minItems: minCount, maxItems: maxCount } = limits.UserUpdate.tasteTags;

interface TastesStepProps {
  tasteTags: string[];
  onChange: (tasteTags: string[]) => void;
  onContinue: () => void;
}

export function TastesStep({ tasteTags, onChange, onContinue }: TastesStepProps): ReactElement {
  const { t } = useTranslation();
  const remainingCount = minCount - tasteTags.length;
  return (
    <>
      <ScreenBody>
        <PageTitle
          title={t('onboarding.tastes.title')}
          message={t('onboarding.tastes.message', { minCount, maxCount })}
        />
        <TasteGrid value={tasteTags} onChange={onChange} maxCount={maxCount} />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={
            remainingCount > 0
              ? t('onboarding.tastes.pickMore', { remainingCount })
              : t('onboarding.tastes.submit', { tasteCount: tasteTags.length })
          }
          isDisabled={remainingCount > 0}
          onPress={onContinue}
        />
      </ScreenFooter>
    </>
  );
}
