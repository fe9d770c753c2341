import { type ReactElement, useState } from 'react';

import { useSignOut } from '@/api/account';
import type { Schemas } from '@/api/types';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { NameStep } from '@/components/onboarding/NameStep';
import { RegionStep } from '@/components/onboarding/RegionStep';
import { StepIndicator } from '@/components/onboarding/StepIndicator';
import { TastesStep } from '@/components/onboarding/TastesStep';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useBackHandler } from '@/hooks/useBackHandler';

const steps = ['name', 'tastes', 'region', 'location'] as const;

export default function OnboardingScreen(): ReactElement {
  const signOut = useSignOut();
  const [stepIndex, setStepIndex] = useState(0);
  const [tasteTags, setTasteTags] = useState<string[]>([]);
  const [region, setRegion] = useState<Schemas['Region']>();
  const step = steps[stepIndex];
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);
  useBackHandler(stepIndex > 0, showPreviousStep);

  return (
    <Screen>
      <Header onLeadingPress={stepIndex > 0 ? showPreviousStep : () => signOut.mutate()} />
      <StepIndicator stepIndex={stepIndex} stepCount={steps.length} />
      {step === 'name' && <NameStep onSaved={showNextStep} />}
      {step === 'tastes' && (
        <TastesStep tasteTags={tasteTags} onChange={setTasteTags} onContinue={showNextStep} />
      )}
      {step === 'region' && <RegionStep region={region} onChange={setRegion} onContinue={showNextStep} />}
      {step === 'location' && <LocationStep profile={{ tasteTags, homeRegionId: region?.id }} />}
    </Screen>
  );
}
