import escapeHtml from 'escape-html';
import type { MapCollection } from './service.js';

function formatPlacemark({
  geometry,
  properties: { name, ...fields },
}: MapCollection['features'][number]): string {
  const data = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `<Data name="${key}"><value>${escapeHtml(String(value))}</value></Data>`);
  return `<Placemark>
<name>${escapeHtml(name)}</name>
<ExtendedData>${data.join('')}</ExtendedData>
<Point><coordinates>${geometry.coordinates.join()}</coordinates></Point>
</Placemark>`;
}

/** A template, because building an XML tree for thousands of places blocks the event loop for seconds. */
export function formatKml({ features }: MapCollection): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Platepin</name>
${features.map(formatPlacemark).join('\n')}
</Document></kml>
`;
}
