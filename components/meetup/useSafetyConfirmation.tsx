import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { getAccountKey } from '@/stores/accountStorage';
import { getSignedInUserId } from '@/stores/sessionStore';

import { IconLine } from './IconLine';

const getStorageKey = (): string => getAccountKey(getSignedInUserId(), 'meetupSafetyConfirmedAt');

function SafetySheet({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [isAdult, setIsAdult] = useState(false);
  return (
    <Sheet title={t('meetup.safety.title')} onClose={() => onAnswer(false)}>
      <View style={{ gap: spacing.lg }}>
        <IconLine icon="restaurant-outline" text={t('meetup.safety.meet')} />
        <IconLine icon="chatbubble-ellipses-outline" text={t('meetup.safety.tell')} />
        <IconLine icon="wallet-outline" text={t('meetup.safety.money')} />
        <IconLine icon="flag-outline" text={t('meetup.safety.report')} />
        <Divider />
      </View>
      <Checkbox label={t('meetup.safety.adult')} isChecked={isAdult} onChange={setIsAdult} />
      <Button label={t('meetup.safety.continue')} isDisabled={!isAdult} onPress={() => onAnswer(true)} />
    </Sheet>
  );
}

interface SafetyConfirmation {
  /** Resolves to true at once if the account has confirmed on this phone; otherwise it opens `safetySheet`. */
  confirmSafety: () => Promise<boolean>;
  safetySheet: ReactElement | undefined;
}

export function useSafetyConfirmation(): SafetyConfirmation {
  const [prompt, setPrompt] = useState<{ resolve: (isConfirmed: boolean) => void }>();

  async function confirmSafety(): Promise<boolean> {
    if (await AsyncStorage.getItem(getStorageKey())) return true;
    const isConfirmed = await new Promise<boolean>((resolve) => setPrompt({ resolve }));
    setPrompt(undefined);
    if (isConfirmed) await AsyncStorage.setItem(getStorageKey(), new Date().toISOString());
    return isConfirmed;
  }

  return { confirmSafety, safetySheet: prompt && <SafetySheet onAnswer={prompt.resolve} /> };
}
