import { type ReactElement, useState } from 'react';

import { DiaryCalendarView } from './DiaryCalendarView';
import { DiaryListView } from './DiaryListView';

export function DiaryTab({ header }: { header: ReactElement }): ReactElement {
  const [view, setView] = useState<'calendar' | 'list'>('calendar');
  return view === 'calendar' ? (
    <DiaryCalendarView header={header} onShowList={() => setView('list')} />
  ) : (
    <DiaryListView header={header} onShowCalendar={() => setView('calendar')} />
  );
}
