import { z } from 'zod';
import {
  chronologicalPageQuerySchema,
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  createSetSchema,
  createTextSchema,
  referenceIdSchema,
  timestampSchema,
  uuidSchema,
} from '../../http/schemas.js';
import { optionalPositionQuerySchema } from '../places/schemas.js';
import { regionSchema } from '../regions/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

const joinModeSchema = z.enum(['open', 'approval']).meta({ id: 'CrewJoinMode' });
const memberStateSchema = z.enum(['pending', 'active', 'removed']);

export const crewSchema = z
  .object({
    id: z.uuid(),
    ownerId: z.uuid(),
    owner: userSummarySchema,
    name: z.string(),
    description: z.string(),
    tagIds: z.array(z.string()),
    regionId: z.string(),
    region: regionSchema,
    joinMode: joinModeSchema,
    memberCount: z.int(),
    isFull: z.boolean(),
    hidden: z.boolean().meta({ description: 'Under review or removed; only members receive it.' }),
    isRemoved: z.boolean().meta({ description: 'A curator has decided that it stays hidden.' }),
    viewerState: z.enum(['none', ...memberStateSchema.options]),
    isOwner: z.boolean(),
    chatId: z.uuid().nullable().meta({ description: 'Null unless the caller is a member.' }),
    memberPreview: z
      .array(userSummarySchema)
      .meta({ description: 'The first few members. Empty unless the caller is one.' }),
    requestCount: z.int().meta({ description: 'Pending requests; 0 unless the caller is the owner.' }),
    distanceM: z.int().meta({ description: "To the region's centre, rounded to 500 m." }),
    matchScore: z.number(),
  })
  .meta({ id: 'Crew' });
export type Crew = z.infer<typeof crewSchema>;

export const crewPageSchema = createPageSchema('CrewPage', crewSchema);

export const crewMemberSchema = z
  .object({
    crewId: z.uuid(),
    userId: z.uuid(),
    user: userSummarySchema,
    role: z.enum(['owner', 'member']),
    state: memberStateSchema,
    updatedAt: timestampSchema.meta({ description: 'When the member joined or asked to.' }),
  })
  .meta({ id: 'CrewMember' });
export type CrewMember = z.infer<typeof crewMemberSchema>;

export const crewMemberPageSchema = createPageSchema('CrewMemberPage', crewMemberSchema);

const inputFields = {
  name: createTextSchema({ min: 1, max: 40 }),
  description: createTextSchema({ max: 500 }),
  tagIds: createSetSchema(referenceIdSchema, { max: 10 }),
  regionId: referenceIdSchema,
  joinMode: joinModeSchema,
};

export const crewInputSchema = z
  .object({
    ...inputFields,
    description: inputFields.description.default(''),
    tagIds: inputFields.tagIds.default([]),
  })
  .meta({ id: 'CrewInput' });
export type CrewInput = z.output<typeof crewInputSchema>;

export const crewUpdateSchema = z.object(inputFields).partial().meta({ id: 'CrewUpdate' });
export type CrewUpdate = z.output<typeof crewUpdateSchema>;

export const crewQuerySchema = optionalPositionQuerySchema.safeExtend({
  ...createPageQuerySchema(z.tuple([z.number().min(0).max(2), uuidSchema])).shape,
  q: createTextSchema({ max: 100 })
    .optional()
    .meta({ description: "Part of a name. Without it, the caller's own crews are left out." }),
});
export type CrewQuery = z.output<typeof crewQuerySchema>;

export const memberQuerySchema = chronologicalPageQuerySchema.extend({
  state: z.enum(['active', 'pending']).default('active').meta({ description: '`pending` is for the owner.' }),
});
export type MemberQuery = z.output<typeof memberQuerySchema>;

export const memberParamsSchema = z.object({ id: uuidSchema, userId: uuidSchema });
export const memberUpdateSchema = z.object({ state: z.literal('active') }).meta({ id: 'CrewMemberUpdate' });
export const ownerInputSchema = z.object({ userId: uuidSchema }).meta({ id: 'CrewOwnerInput' });
