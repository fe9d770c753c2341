import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LEGAL_DOCUMENT_IDS, useSupportContact } from '@/api/legal';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { APP_NAME } from '@/constants/brand';
import { useOpenUrl } from '@/hooks/useOpenUrl';

import { SettingsSection } from './SettingsSection';

const documentIcons = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  credits: 'library-outline',
} as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const supportEmail = useSupportContact().data?.email;
  const openUrl = useOpenUrl();
  return (
    <>
      <SettingsSection title={t('account.about.title')}>
        {supportEmail ? (
          <ListRow
            icon="mail-outline"
            trailingIcon="open-outline"
            label={t('account.about.support')}
            description={supportEmail}
            onPress={() => openUrl(`mailto:${supportEmail}`)}
          />
        ) : null}
        {LEGAL_DOCUMENT_IDS.map((id) => (
          <ListRow
            key={id}
            icon={documentIcons[id]}
            label={t(`account.legal.${id}`)}
            onPress={() => router.push(`/legal/${id}`)}
          />
        ))}
      </SettingsSection>
      <Text variant="caption" color="secondaryText" isCentered selectable>
        {APP_NAME} {Constants.expoConfig?.version}
      </Text>
    </>
  );
}
