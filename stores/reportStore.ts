import { create } from 'zustand';

import type { Schemas } from '@/api/types';

export type ReportTarget = Pick<Schemas['ReportInput'], 'targetType' | 'targetId'>;

/** The target of the open report sheet. */
export const useReportStore = create<{ target: ReportTarget | null }>()(() => ({ target: null }));

export function openReportSheet(target: ReportTarget): void {
  useReportStore.setState({ target });
}
