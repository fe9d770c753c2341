import { create } from 'zustand';

import type { Schemas } from '@/api/types';

export interface ModerationTarget {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** Null for content whose author's account is deleted. */
  author: Pick<Schemas['UserSummary'], 'id' | 'displayName'> | null;
}

/** The target of the open report sheet. */
export const useReportStore = create<{ target: ModerationTarget | null }>()(() => ({ target: null }));
