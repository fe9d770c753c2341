interface CalendarEvent {
  title: string;
  notes?: string;
  location: string;
  startDate: Date;
  endDate: Date;
  /** An IANA name. */
  timeZone: string;
}

export interface CalendarAdapter {
  /** Resolves when the editor closes, saved or not. Rejects when the phone has no calendar app. */
  openEventEditor: (event: CalendarEvent) => Promise<'closed' | 'denied'>;
}
