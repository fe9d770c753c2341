import sharp from 'sharp';
import { createPixelLimitProblem, createUnsupportedImageProblem } from './problems.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
// A WebP, a progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel. Others are streamed.
const MAX_UNSTREAMED_PIXEL_COUNT = 16_000_000;
const FULL_EDGE_PX = 2048;
const THUMBNAIL_EDGE_PX = 720;

// No upload is processed twice, so the operation cache would only retain decoded images.
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw createUnsupportedImageProblem();
}

/** sharp writes no metadata unless asked, so the result has no EXIF, GPS or XMP data. */
function encodeJpeg(input: Buffer, maxEdgePx: number) {
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}

/** Re-encodes an upload as upright JPEGs of two sizes. Throws a 413 or 415 for one that it cannot accept. */
export async function processImage(input: Buffer) {
  if (input.length === 0) throwUnsupportedImage();
  // Reads only the header, so an oversized image is refused before it is decoded.
  const header = await sharp(input, { limitInputPixels: false }).metadata().catch(throwUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(header.format)) throwUnsupportedImage();
  const isStreamed = header.format !== 'webp' && !header.isProgressive;
  const maxPixelCount = isStreamed ? MAX_PIXEL_COUNT : MAX_UNSTREAMED_PIXEL_COUNT;
  if (header.width * header.height > maxPixelCount) throw createPixelLimitProblem(maxPixelCount);

  const full = await encodeJpeg(input, FULL_EDGE_PX).catch(throwUnsupportedImage);
  const thumbnail = await encodeJpeg(full.data, THUMBNAIL_EDGE_PX);
  const meanColor = await sharp(thumbnail.data).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return {
    files: { full: full.data, thumbnail: thumbnail.data },
    width: full.info.width,
    height: full.info.height,
    color: `#${meanColor.toString('hex')}`,
  };
}
