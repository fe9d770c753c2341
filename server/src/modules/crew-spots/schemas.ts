import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { createTextSchema, timestampSchema, uuidSchema } from '../../http/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const spotSchema = z
  .object({
    crewId: z.uuid(),
    placeId: z.uuid(),
    place: placeSchema,
    addedBy: userSummarySchema
      .nullable()
      .meta({ description: 'Null across a block, which also hides the note.' }),
    note: z.string(),
    averageRating: z
      .number()
      .nullable()
      .meta({ description: "Over the current members' posts here that the caller may see." }),
    ratingCount: z.int(),
    voteCount: z.int().meta({ description: 'Votes to hold the next outing here.' }),
    isViewerVote: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CrewSpot' });
export type Spot = z.infer<typeof spotSchema>;

export const spotPageSchema = createPageSchema('CrewSpotPage', spotSchema);
export const spotParamsSchema = z.object({ id: uuidSchema, placeId: uuidSchema });

export const spotInputSchema = z
  .object({ note: createTextSchema({ max: 200 }).default('') })
  .meta({ id: 'CrewSpotInput' });

export const voteInputSchema = z
  .object({ placeId: uuidSchema.nullable().meta({ description: 'A shared spot. Null retracts the vote.' }) })
  .meta({ id: 'CrewVoteInput' });
