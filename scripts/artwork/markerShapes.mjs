import { palettes } from '../../constants/theme.ts';

// All sizes are in points. Each canvas is at least 44 wide and high, because it is the marker's touch target.

/** Equals the y of `PIN_ANCHOR` in adapters/markerImages.ts. */
const PIN_TIP_RATIO = 0.9;
const WHITE = '#FFFFFF';
const USER_COLOR = '#2B7BF3';
const PENDING_COLOR = '#B97800';
const FRIEND_COLORS = { light: '#8A4BAF', dark: '#C596E3' };

const SHADOW = `<filter id="shadow" x="-40%" y="-40%" width="180%" height="180%">
  <feDropShadow dx="0" dy="1.2" stdDeviation="1.5" flood-opacity="0.26"/></filter>`;
const BOOKMARK_GLYPH = `<path d="M-2.8-3.8h5.6V4L0 1.9-2.8 4Z" fill="currentColor" stroke-width="0.8"/>`;
const UPLOAD_GLYPH = `<path d="M0 4V-4M-3.2-.9 0-4l3.2 3.1" fill="none" stroke-width="1.8"/>`;

function drawBadge(glyph, { x, y, fill, color, outline }) {
  return `<g transform="translate(${x} ${y})" color="${color}" stroke="${color}" stroke-linecap="round"
    stroke-linejoin="round"><circle r="8" fill="${fill}" stroke="${outline}" stroke-width="1.5"/>${glyph}</g>`;
}

function createPin({ width, height, radius, stroke, strokeWidth }) {
  const tipDistance = radius * 1.4;
  const centerY = height * PIN_TIP_RATIO - tipDistance - strokeWidth / 2;
  const tangentY = radius ** 2 / tipDistance;
  const tangentX = Math.sqrt(radius ** 2 - tangentY ** 2);
  const outline = `M0 ${tipDistance}L${-tangentX} ${tangentY}A${radius} ${radius} 0 1 1 ${tangentX} ${tangentY}Z`;
  const frame = `${SHADOW}<g filter="url(#shadow)"><path d="${outline}" transform="translate(${width / 2} ${centerY})"
    fill="${WHITE}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linejoin="round"/></g>`;
  return { width, height, centerY, frame, contentSize: Math.round(radius * 1.25) };
}

function createDisc({
  size = 44,
  radius,
  fill,
  stroke = 'none',
  strokeWidth = 2,
  haloOpacity = 0,
  ...content
}) {
  const center = `cx="${size / 2}" cy="${size / 2}"`;
  const frame = `${SHADOW}<circle ${center} r="${size / 2}" fill="${fill}" opacity="${haloOpacity}"/>
    <circle ${center} r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" filter="url(#shadow)"/>`;
  return { width: size, height: size, centerY: size / 2, frame, ...content };
}

export function getMarkerShapes(scheme) {
  const { accent, onAccent, raised, secondaryText, surface } = palettes[scheme];
  const pin = { width: 52, height: 60, radius: 19.5, stroke: accent, strokeWidth: 2.5 };
  const placeDisc = { size: 48, radius: 17, fill: raised, contentSize: 22 };
  const stop = { radius: 14, fill: accent, stroke: surface, contentSize: 14, textColor: onAccent };

  return {
    placeShapes: {
      own: createPin(pin),
      selected: createPin({ ...pin, width: 72, height: 80, radius: 27.5, strokeWidth: 3 }),
      pending: {
        ...createPin({ ...pin, stroke: PENDING_COLOR }),
        badge: drawBadge(UPLOAD_GLYPH, { x: 42, y: 11, fill: PENDING_COLOR, color: WHITE, outline: WHITE }),
      },
      bookmark: {
        ...createDisc(placeDisc),
        badge: drawBadge(BOOKMARK_GLYPH, { x: 38, y: 10, fill: accent, color: onAccent, outline: raised }),
      },
      friend: createDisc({ ...placeDisc, stroke: FRIEND_COLORS[scheme], strokeWidth: 2.5 }),
      nearby: createDisc({ radius: 15, fill: raised, contentSize: 19 }),
    },
    stopShapes: {
      stop: createDisc(stop),
      dimmedStop: createDisc({ ...stop, fill: secondaryText }),
      selectedStop: createDisc({ ...stop, size: 48, radius: 17, contentSize: 16, haloOpacity: 0.22 }),
    },
    cluster: createDisc({
      size: 54,
      radius: 21,
      fill: accent,
      haloOpacity: 0.22,
      contentSize: 16,
      textColor: onAccent,
    }),
    user: createDisc({
      size: 46,
      radius: 7.5,
      fill: USER_COLOR,
      stroke: WHITE,
      strokeWidth: 3,
      haloOpacity: 0.18,
    }),
  };
}
