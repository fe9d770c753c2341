import { z } from 'zod';

import { limits } from '@/api/limits';
import type { Route } from '@/api/routes';
import { MIN_STOP_COUNT, type Stop } from '@/components/route/stops';
import { visibilities } from '@/constants/visibility';
import { i18n } from '@/locales';
import { createTextSchema } from '@/utils/validation';

export const routeFormSchema = z.object({
  stops: z.array(z.custom<Stop>()).min(MIN_STOP_COUNT, {
    error: () => i18n.t('route.builder.tooFew', { minCount: MIN_STOP_COUNT }),
  }),
  title: createTextSchema(limits.RouteInput.title),
  description: createTextSchema(limits.RouteInput.description),
  tagIds: z.array(z.string()),
  visibility: z.enum(visibilities),
});

export type RouteFormValues = z.infer<typeof routeFormSchema>;

export function createFormValues(route: Route | undefined, addedStop: Stop | undefined): RouteFormValues {
  const { title = '', description = '', tagIds = [], visibility = 'private', stops = [] } = route ?? {};
  const savedStops = stops.map(({ postId, place }) => ({ postId, place }));
  const isAppended = addedStop && !stops.some(({ placeId }) => placeId === addedStop.place.id);
  return {
    title,
    description,
    tagIds,
    visibility,
    stops: isAppended ? [...savedStops, addedStop] : savedStops,
  };
}
