/** A drawing of pins or of a route's path. Attributes hold the light colours, which the page's CSS overrides. */
import { renderToString } from 'preact-render-to-string';
import sharp from 'sharp';
import type { Language } from '../../language.js';
import { BRAND_COLOR, Logo } from '../../web/logo.js';
import type { Route } from '../routes/schemas.js';
import { formatDistance } from './format.js';
import { getLandPath } from './land.js';
import { clusterMarkers, labelMarkers, type Marker, type PinGroup } from './markers.js';
import { MESSAGES } from './messages.js';
import { fitProjection, type Size } from './projection.js';

const PAGE_SIZE = { width: 420, height: 360 };
/** Rendered at twice this size, which is Open Graph's 1200×630. */
const PREVIEW_SIZE = { width: 600, height: 315 };
const PREVIEW_DENSITY_DPI = 144;
/** Takes half the time of the default level, for a seventh more bytes. */
const PNG_COMPRESSION_LEVEL = 3;
const LAND_COLOR = '#f3f1ea';
/** At larger scales the simplified coastlines would put places in the sea. */
const MIN_COASTLINE_METRES_PER_PIXEL = 300;
const MAX_SCALE_BAR_PX = 90;

interface OverviewProps {
  groups: PinGroup[];
  isRoute: boolean;
}

export function getRouteOverview({ stops }: Route): OverviewProps {
  return { groups: stops.map(({ place }) => ({ ...place, pinCount: 1 })), isRoute: true };
}

function getRadius({ pinCount }: Marker, isRoute: boolean): number {
  return pinCount === 1 && !isRoute ? 9 : Math.min(20, 13 + 2 * Math.log10(pinCount));
}

function Grid({ width, height }: Size) {
  return (
    <>
      <pattern id="grid" width="30" height="30" patternUnits="userSpaceOnUse">
        <path className="grid" d="M0 15h30M15 0v30" stroke="#fff" strokeWidth="1.5" />
      </pattern>
      <rect className="land" width={width} height={height} fill={LAND_COLOR} />
      <rect width={width} height={height} fill="url(#grid)" />
    </>
  );
}

function createDrawing({ groups, isRoute }: OverviewProps, size: Size) {
  const projection = fitProjection(groups, size);
  const points = groups.map((group) => ({
    ...projection.project({ lat: group.lat, lng: projection.unwrapLongitude(group.lng) }),
    pinCount: group.pinCount,
    groups: [group],
  }));
  const background = (
    <>
      {projection.metresPerPixel < MIN_COASTLINE_METRES_PER_PIXEL ? (
        <Grid {...size} />
      ) : (
        <>
          <rect className="water" {...size} fill="#cfe5f3" />
          <path className="land" d={getLandPath(projection, size)} fill={LAND_COLOR} />
        </>
      )}
      {isRoute && (
        <polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={BRAND_COLOR}
          strokeWidth="4"
          strokeLinejoin="round"
        />
      )}
    </>
  );
  return {
    background,
    markers: isRoute ? points : clusterMarkers(points),
    metresPerPixel: projection.metresPerPixel,
  };
}

function Disc({ marker, isRoute }: { marker: Marker; isRoute: boolean }) {
  return (
    <circle
      cx={marker.x}
      cy={marker.y}
      r={getRadius(marker, isRoute)}
      fill={BRAND_COLOR}
      stroke="#fff"
      strokeWidth="2.5"
    />
  );
}

function ScaleBar({ metresPerPixel }: { metresPerPixel: number }) {
  const maxLengthM = MAX_SCALE_BAR_PX * metresPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthM) ?? 1);
  return (
    <g className="scale" transform={`translate(16 ${PAGE_SIZE.height - 14})`}>
      <path d={`M0 -4v4h${Math.round(lengthM / metresPerPixel)}v-4`} />
      <text x="5" y="-6">
        {formatDistance(lengthM)}
      </text>
    </g>
  );
}

export function Overview({ groups, isRoute, language }: OverviewProps & { language: Language }) {
  if (groups.length === 0) return null;
  const { background, markers, metresPerPixel } = createDrawing({ groups, isRoute }, PAGE_SIZE);
  return (
    <svg
      className="overview"
      viewBox={`0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}`}
      role="img"
      aria-label={MESSAGES[language].overview}
    >
      {background}
      {markers.map((marker, index) => (
        <g key={index} className="marker">
          <Disc marker={marker} isRoute={isRoute} />
          {isRoute || marker.pinCount > 1 ? (
            <text x={marker.x} y={marker.y}>
              {isRoute ? index + 1 : marker.pinCount}
            </text>
          ) : (
            <circle cx={marker.x} cy={marker.y} r="3" fill="#fff" />
          )}
        </g>
      ))}
      {[...labelMarkers(markers, language)].map(([label, marker]) => (
        <text key={label} className="area" x={marker.x} y={marker.y + getRadius(marker, isRoute) + 15}>
          {label}
        </text>
      ))}
      <ScaleBar metresPerPixel={metresPerPixel} />
    </svg>
  );
}

/** The Open Graph image, as PNG. It has no text, because a server may have no fonts. */
export function renderPreviewImage({ groups, isRoute }: OverviewProps): Promise<Buffer> {
  const drawing = groups.length > 0 ? createDrawing({ groups, isRoute }, PREVIEW_SIZE) : undefined;
  const svg = renderToString(
    <svg xmlns="http://www.w3.org/2000/svg" {...PREVIEW_SIZE}>
      {drawing?.background ?? <Grid {...PREVIEW_SIZE} />}
      {drawing?.markers.map((marker, index) => (
        <g key={index}>
          <Disc marker={marker} isRoute={isRoute} />
          <circle cx={marker.x} cy={marker.y} r={getRadius(marker, isRoute) / 3} fill="#fff" />
        </g>
      ))}
      <Logo size={44} x={14} y={14} />
    </svg>,
  );
  return sharp(Buffer.from(svg), { density: PREVIEW_DENSITY_DPI })
    .png({ compressionLevel: PNG_COMPRESSION_LEVEL })
    .toBuffer();
}
