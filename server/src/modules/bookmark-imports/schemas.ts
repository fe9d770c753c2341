import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import {
  coordinateSchema,
  createQueryNumberSchema,
  createTextSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { MAX_NAME_LENGTH } from './text.js';

export const UNRESOLVED_REASONS = ['no_location', 'no_name', 'several_matches'] as const;
export type UnresolvedReason = (typeof UNRESOLVED_REASONS)[number];

const unresolvedRowSchema = z
  .object({
    rowNumber: z.int().meta({ description: "Among the file's places, from 1." }),
    name: z.string(),
    note: z.string(),
    address: z.string(),
    lat: z.number().nullable().meta({ description: 'With `lng`, where to search for the place.' }),
    lng: z.number().nullable(),
    reason: z.enum(UNRESOLVED_REASONS),
  })
  .meta({ id: 'UnresolvedRow' });

const importSummarySchema = z
  .object({
    id: z.uuid(),
    fileName: z.string(),
    status: z.enum(['running', 'completed', 'failed']).meta({
      description: '`failed`: the bookmark limit stopped it. The rows counted as imported are kept.',
    }),
    rowCount: z.int(),
    processedCount: z.int(),
    importedCount: z.int(),
    duplicateCount: z.int(),
    unresolvedCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'BookmarkImportSummary' });
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importPageSchema = createPageSchema('BookmarkImportPage', importSummarySchema);

export const importSchema = z
  .object({
    ...importSummarySchema.shape,
    unresolvedRows: z.array(unresolvedRowSchema).meta({ description: 'Empty while the import is running.' }),
  })
  .meta({ id: 'BookmarkImport' });
export type BookmarkImport = z.infer<typeof importSchema>;

export const rowParamsSchema = z.object({ id: uuidSchema, rowNumber: createQueryNumberSchema(z.int32()) });

export const rowResolutionSchema = z
  .union([
    z.object({ placeId: uuidSchema.nullable() }),
    z.object({ name: createTextSchema({ min: 1, max: MAX_NAME_LENGTH }), ...coordinateSchema.shape }),
  ])
  .meta({
    id: 'RowResolution',
    description:
      'An existing place, or a point that becomes a private place. A null `placeId` skips the row.',
  });
export type RowResolution = z.infer<typeof rowResolutionSchema>;
