import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateMe } from '@/api/account';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconLine } from '@/components/ui/IconLine';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';

/** Answers true once the account holds the confirmation of being 18 or over. */
export function SafetySheet({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const [isAdult, setIsAdult] = useState(false);
  const updateMe = useUpdateMe({ hasInlineError: true });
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
      <ErrorBanner error={updateMe.error} />
      <Button
        label={t('meetup.safety.continue')}
        isDisabled={!isAdult}
        isBusy={updateMe.isPending}
        onPress={() => updateMe.mutate({ adultConfirmed: true }, { onSuccess: () => onAnswer(true) })}
      />
    </Sheet>
  );
}
