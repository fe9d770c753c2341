import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '@/api/moderation';
import type { Schemas } from '@/api/types';
import { type MenuAction, requestConfirmation } from '@/stores/overlayStore';
import { openReportSheet, type ReportTarget } from '@/stores/reportStore';
import { getSession } from '@/stores/sessionStore';
import { showToast } from '@/utils/toast';

interface ModerationTarget extends ReportTarget {
  /** Null for content whose author's account is deleted. */
  author: Pick<Schemas['UserSummary'], 'id' | 'displayName'> | null;
}

/**
 * Returns a function from a target to its Report and Block menu actions; none for the member's own content.
 * `onBlocked` lets a screen close, since its content is then unavailable.
 */
export function useModerationActions(): (target: ModerationTarget, onBlocked?: () => void) => MenuAction[] {
  const { t } = useTranslation();
  const setBlocked = useSetBlocked();

  async function confirmBlock(userId: string, name: string, onBlocked?: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setBlocked.mutate(
      { userId, isBlocked: true },
      {
        onSuccess: () => {
          showToast(t('moderation.block.done', { name }));
          onBlocked?.();
        },
      },
    );
  }

  return ({ author, ...target }, onBlocked) => {
    if (author?.id === getSession()?.userId) return [];
    const reportAction: MenuAction = {
      label: t('moderation.report.label'),
      icon: 'flag-outline',
      onPress: () => openReportSheet(target),
    };
    if (!author) return [reportAction];
    return [
      reportAction,
      {
        label: t('moderation.block.label', { name: author.displayName }),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => confirmBlock(author.id, author.displayName, onBlocked),
      },
    ];
  };
}
