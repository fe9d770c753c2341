import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigationState } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useRequestCode } from '@/api/account';
import appIcon from '@/assets/images/icon.png';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Header } from '@/components/ui/Header';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/constants/brand';
import { languageNames } from '@/constants/languages';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useLanguageMenu } from '@/hooks/useLanguageMenu';
import { i18n } from '@/locales';

import { FoodMosaic } from './FoodMosaic';

const emailFormSchema = z.object({
  // Korean and Japanese keyboards can enter full-width letters.
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .check(z.email({ error: () => i18n.t('auth.email.invalid') })),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLanguageMenu = useLanguageMenu();
  // A visitor can come here from a share link.
  const hasPreviousScreen = useNavigationState(({ index }) => index > 0);
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: initialEmail } });
  const submitEmail = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <Screen>
      {hasPreviousScreen && <Header />}
      <ScreenBody>
        <View style={styles.brand}>
          <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
          <Text variant="section" style={styles.name}>
            {APP_NAME}
          </Text>
          <Chip
            icon="globe-outline"
            label={languageNames[language]}
            accessibilityLabel={`${t('settings.language')}: ${languageNames[language]}`}
            onPress={openLanguageMenu}
          />
        </View>
        <FoodMosaic />
        <PageTitle title={t('auth.headline')} message={t('auth.tagline')} />
        <FormTextField
          control={form.control}
          name="email"
          label={t('auth.email.label')}
          placeholder={t('auth.email.placeholder')}
          hint={t('auth.email.hint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitEmail()}
        />
        <LegalLinks />
      </ScreenBody>
      <ScreenFooter>
        <ErrorBanner error={requestCode.error} />
        <Button label={t('auth.email.submit')} isBusy={requestCode.isPending} onPress={submitEmail} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { width: 32, height: 32, borderRadius: 9 },
  name: { flex: 1 },
});
