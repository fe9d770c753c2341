import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { showActionMenu } from '@/stores/overlayStore';

const contentKinds = [
  { kind: 'post', icon: 'location-outline' },
  { kind: 'snap', icon: 'camera-outline' },
  { kind: 'story', icon: 'book-outline' },
] as const;

export function CreateButton(): ReactElement {
  const { t } = useTranslation();
  const actions = contentKinds.map(({ kind, icon }) => ({
    icon,
    label: t(`feed.create.${kind}`),
    description: t(`feed.create.${kind}Description`),
    onPress: () => router.push(`/${kind}/new`),
  }));
  return (
    <IconButton
      icon="add-circle"
      size={30}
      color="accent"
      accessibilityLabel={t('feed.create.label')}
      onPress={() => showActionMenu({ title: t('feed.create.label'), actions })}
    />
  );
}
