import { z } from 'zod';
import { createTextSchema, uuidSchema } from '../../http/schemas.js';
import { REPORT_TARGETS, type ReportTargetType } from './targets.js';

export const reportTargetTypeSchema = z
  .enum(Object.keys(REPORT_TARGETS) as ReportTargetType[])
  .meta({ id: 'ReportTargetType' });

export const reportReasonSchema = z
  .enum(['spam', 'harassment', 'inappropriate', 'misleading', 'privacy', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: uuidSchema,
    reason: reportReasonSchema.optional(),
    body: createTextSchema({ max: 500 }).optional(),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = z
  .object({ id: z.uuid(), targetType: reportTargetTypeSchema, targetId: z.uuid() })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;
