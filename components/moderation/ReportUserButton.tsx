import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { openReportSheet } from '@/stores/reportStore';

/** For a member whose profile, and with it the menu, is unavailable because of a block. */
export function ReportUserButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="flag-outline"
      size={20}
      color="secondaryText"
      accessibilityLabel={t('moderation.report.label')}
      onPress={() => openReportSheet({ targetType: 'user', targetId: userId })}
    />
  );
}
