import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { useLanguage } from '@/hooks/useLanguage';
import { useSettingsPrompt } from '@/hooks/useSettingsPrompt';
import { formatArea } from '@/utils/labels';
import { showErrorToast } from '@/utils/toast';

interface AddToCalendarRowProps {
  title: string;
  notes?: string;
  event: { startsAt: string; endsAt: string; timeZone: Schemas['TimeZone']; place: Schemas['Place'] };
}

/** Opens the system's event editor, filled in. */
export function AddToCalendarRow({ title, notes, event }: AddToCalendarRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { calendar } = useAdapters();
  const promptForSettings = useSettingsPrompt();
  const { startsAt, endsAt, timeZone, place } = event;

  async function openEventEditor(): Promise<void> {
    const result = await calendar.openEventEditor({
      title,
      notes,
      location: `${place.nameOriginal}, ${place.address || formatArea(place, language)}`,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: timeZone.id,
    });
    if (result !== 'denied') return;
    await promptForSettings({
      title: t('schedule.calendar.deniedTitle'),
      message: t('schedule.calendar.deniedMessage'),
    });
  }

  return (
    <ListRow
      icon="calendar-outline"
      label={t('schedule.calendar.add')}
      onPress={() => openEventEditor().catch(() => showErrorToast(t('schedule.calendar.failed')))}
    />
  );
}
