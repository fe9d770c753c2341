import { z } from 'zod';
import { createPageQuerySchema } from '../../http/pagination.js';
import { uuidSchema } from '../../http/schemas.js';
import { nearbyQuerySchema } from '../places/schemas.js';
import { userSummarySchema } from '../users/schemas.js';

export const visitedPlacesQuerySchema = createPageQuerySchema(z.tuple([uuidSchema]));
export type VisitedPlacesQuery = z.output<typeof visitedPlacesQuerySchema>;

export const visitTotalsSchema = z
  .object({ placeCount: z.int(), regionCount: z.int(), countryCount: z.int() })
  .meta({ id: 'VisitTotals', description: 'Counted over the posts that the caller may see.' });
export type VisitTotals = z.infer<typeof visitTotalsSchema>;

export const friendPlacesQuerySchema = nearbyQuerySchema.pick({
  lat: true,
  lng: true,
  radius: true,
  limit: true,
});
export type FriendPlacesQuery = z.output<typeof friendPlacesQuerySchema>;

export const friendRatingsSchema = z
  .object({
    friendCount: z.int(),
    averageRating: z.number().nullable(),
    items: z
      .array(
        z.object({ user: userSummarySchema, postId: z.uuid(), rating: z.int(), visitDate: z.iso.date() }),
      )
      .meta({ description: 'The 20 latest.' }),
  })
  .meta({ id: 'FriendRatings', description: 'The latest visible post of each followed member at a place.' });
export type FriendRatings = z.infer<typeof friendRatingsSchema>;
