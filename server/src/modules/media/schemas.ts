import { z } from 'zod';

export const mediaKeySchema = z.string().regex(/^[\w-]{1,64}$/);
export const mediaParamsSchema = z.object({ key: mediaKeySchema });

export const photoSchema = z
  .object({
    key: z.string(),
    url: z.string().meta({ description: 'A path on this server. Request it with the bearer token.' }),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
    color: z.string().meta({ description: 'The mean colour as #rrggbb, to show while the photo loads.' }),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;
