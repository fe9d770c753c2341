import { defineRoute, type Route } from '../../http/route.js';
import { formatKml } from './kml.js';
import { buildMapCollection, type MapCollection } from './service.js';

interface ExportFormat {
  operationId: string;
  extension: string;
  contentType: string;
  serialize: (collection: MapCollection) => string;
}

function defineExportRoute({ operationId, extension, contentType, serialize }: ExportFormat): Route {
  return defineRoute({
    operationId,
    summary: `Export the caller's visited and bookmarked places as a .${extension} file`,
    method: 'get',
    path: `/me/map.${extension}`,
    access: 'member',
    contentType,
    async handler({ viewer, language, response }, { database }) {
      const collection = await buildMapCollection(database, viewer.id, language);
      response.attachment(`platepin-map.${extension}`).type(contentType).send(serialize(collection));
    },
  });
}

export const mapExportRoutes = [
  defineExportRoute({
    operationId: 'exportMapAsGeoJson',
    extension: 'geojson',
    contentType: 'application/geo+json',
    serialize: (collection) => JSON.stringify(collection),
  }),
  defineExportRoute({
    operationId: 'exportMapAsKml',
    extension: 'kml',
    contentType: 'application/vnd.google-earth.kml+xml',
    serialize: formatKml,
  }),
];
