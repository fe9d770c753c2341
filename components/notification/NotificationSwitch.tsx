import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateNotificationSettings } from '@/api/notifications';
import type { Schemas } from '@/api/types';
import { SwitchRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';

type Settings = Schemas['NotificationSettings'];

interface NotificationSwitchProps {
  category: keyof Settings;
  icon: IconName;
  settings: Settings;
}

/** Moves at once, and moves back if the change fails. */
export function NotificationSwitch({ category, icon, settings }: NotificationSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useUpdateNotificationSettings();
  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.category.${category}.label`)}
      description={t(`notifications.category.${category}.description`)}
      value={(isPending ? variables[category] : undefined) ?? settings[category]}
      onChange={(isEnabled) => mutate({ [category]: isEnabled })}
    />
  );
}
