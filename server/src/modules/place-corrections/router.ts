import { chronologicalPageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { runCuration } from '../curator-actions/service.js';
import { placeSchema } from '../places/schemas.js';
import { correctPlace } from './corrections.js';
import {
  placeCorrectionSchema,
  placeSuggestionInputSchema,
  placeSuggestionPageSchema,
  suggestionDecisionSchema,
} from './schemas.js';
import { decideSuggestion, listSuggestions, suggestCorrection } from './suggestions.js';

export const placeCorrectionRoutes = [
  defineRoute({
    operationId: 'suggestPlaceCorrection',
    summary: 'Suggest a correction to the curators',
    method: 'put',
    path: '/places/:id/suggestion',
    access: 'member',
    params: idParamsSchema,
    body: placeSuggestionInputSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      suggestCorrection(dependencies, viewer.id, params.id, body),
  }),
  defineRoute({
    operationId: 'correctPlace',
    summary: "Correct a place's name, translations or position, or mark it closed",
    method: 'patch',
    path: '/curator/places/:id',
    access: 'curator',
    params: idParamsSchema,
    body: placeCorrectionSchema,
    response: placeSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) => correctPlace(curation, params.id, body)),
  }),
  defineRoute({
    operationId: 'listPlaceSuggestions',
    summary: 'List pending suggestions, oldest first',
    method: 'get',
    path: '/curator/place-suggestions',
    access: 'curator',
    query: chronologicalPageQuerySchema,
    response: placeSuggestionPageSchema,
    handler: ({ query }, { database }) => listSuggestions(database, query),
  }),
  defineRoute({
    operationId: 'decidePlaceSuggestion',
    summary: 'Accept or decline a suggestion',
    method: 'post',
    path: '/curator/place-suggestions/:id/decision',
    access: 'curator',
    params: idParamsSchema,
    body: suggestionDecisionSchema,
    handler: ({ viewer, params, body }, dependencies) =>
      runCuration(dependencies, viewer.id, (curation) =>
        decideSuggestion(curation, params.id, body.isAccepted),
      ),
  }),
];
