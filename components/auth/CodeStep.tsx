import * as Clipboard from 'expo-clipboard';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode, useVerifyCode } from '@/api/account';
import { getErrorStatus } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Header } from '@/components/ui/Header';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { useBackHandler } from '@/hooks/useBackHandler';
import { showErrorToast, showToast } from '@/utils/toast';

import { CodeInput } from './CodeInput';
import { CODE_LENGTH, extractCode } from './signInCode';

const RESEND_DELAY_SECONDS = 30;

function ResendChip({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    // Timers pause while the user reads the mail app, so the countdown follows the clock.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Chip
      icon="refresh"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      isDisabled={isDisabled || seconds > 0}
      onPress={onPress}
    />
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  useBackHandler(true, onBack);

  /** A refused code is cleared for the next attempt; after a network failure it stays for a retry. */
  function submitCode(completeCode: string): void {
    verifyCode.mutate(
      { email, code: completeCode },
      { onError: (error) => getErrorStatus(error) === 422 && setCode('') },
    );
  }

  function changeCode(newCode: string): void {
    // An unchanged code would spend another of the five attempts.
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await Clipboard.getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else showErrorToast(t('auth.code.nothingToPaste'));
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess: () => {
        setCode('');
        verifyCode.reset();
        setResendCount(resendCount + 1);
        showToast(t('auth.code.resent'));
      },
    });
  }

  return (
    <Screen>
      <Header onLeadingPress={onBack} />
      <ScreenBody>
        <PageTitle title={t('auth.code.title')} message={t('auth.code.message', { email })} />
        <CodeInput value={code} isInvalid={verifyCode.isError} onChange={changeCode} />
        <ErrorBanner error={verifyCode.error ?? requestCode.error} />
        <ChipGroup>
          <Chip icon="clipboard-outline" label={t('auth.code.paste')} onPress={pasteCode} />
          <ResendChip key={resendCount} isDisabled={requestCode.isPending} onPress={resendCode} />
        </ChipGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={t('auth.code.submit')}
          isBusy={verifyCode.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      </ScreenFooter>
    </Screen>
  );
}
