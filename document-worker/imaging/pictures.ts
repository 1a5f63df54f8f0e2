import { flattenGreyLighting } from './lighting';
import { removeDarkDetail } from './morphology';
import { getQuantile, type GreyImage, limitSize, WHITE } from './raster';
import { resizeGrey } from './resize';

/** A pixel of the map is about a millimetre of an A4 page. */
const MAP_SIDE_PX = 300;
const CLOSING_RADIUS_PX = 1;
const MIN_PICTURE_SIDE_PX = 12;
const MAX_PICTURE_REFLECTANCE = 0.8;
/** A picture has darks and lights. A table's shaded cell or a black box has one tone. */
const MIN_TONAL_RANGE = 50;

/** In fractions of the page's size. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Lists the connected pixels below `maxLevel` from `startIndex` on, and marks them as visited. */
function fillRegion(map: GreyImage, startIndex: number, maxLevel: number, visited: Uint8Array) {
  const { width, luminance } = map;
  const indices = [startIndex];
  visited[startIndex] = 1;
  for (const index of indices) {
    for (const neighbour of [index - 1, index + 1, index - width, index + width]) {
      if (visited[neighbour] || (luminance[neighbour] ?? WHITE) >= maxLevel) continue;
      visited[neighbour] = 1;
      indices.push(neighbour);
    }
  }
  return indices;
}

/** A region that reaches the page's edge is a shadow, or the desk. */
function getPictureArea({ width, height, luminance }: GreyImage, indices: number[]): Area[] {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (const index of indices) {
    const [x, y] = [index % width, Math.floor(index / width)];
    [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
  }
  const levels = Uint8ClampedArray.from(indices, index => luminance[index] ?? WHITE);
  const isPicture =
    Math.min(left, top, width - right, height - bottom) > 0 &&
    Math.min(right - left, bottom - top) >= MIN_PICTURE_SIDE_PX &&
    2 * indices.length >= (right - left) * (bottom - top) &&
    getQuantile(levels, 0.8) - getQuantile(levels, 0.2) >= MIN_TONAL_RANGE;
  if (!isPicture) return [];
  return [{ left: left / width, top: top / height, right: right / width, bottom: bottom / height }];
}

export function findPictures(page: GreyImage): Area[] {
  const map = removeDarkDetail(resizeGrey(page, limitSize(page, MAP_SIDE_PX)), CLOSING_RADIUS_PX);
  const maxLevel = MAX_PICTURE_REFLECTANCE * getQuantile(map.luminance, 0.75);
  const visited = new Uint8Array(map.luminance.length);
  const areas: Area[] = [];
  map.luminance.forEach((level, index) => {
    if (visited[index] || level >= maxLevel) return;
    areas.push(...getPictureArea(map, fillRegion(map, index, maxLevel, visited)));
  });
  return areas;
}

/** Views of the rows of pixels inside `areas`. */
export function listAreaRows(
  { width, height, luminance }: GreyImage,
  areas: Area[],
): Uint8ClampedArray[] {
  return areas.flatMap(({ left, top, right, bottom }) => {
    const firstY = Math.floor(top * height);
    return Array.from({ length: Math.ceil(bottom * height) - firstY }, (_, index) => {
      const offset = (firstY + index) * width;
      return luminance.subarray(
        offset + Math.floor(left * width),
        offset + Math.ceil(right * width),
      );
    });
  });
}

/** Flattens the lighting in place, except in pictures, which it would bleach. Returns their areas. */
export function flattenAroundPictures(page: GreyImage): Area[] {
  const areas = findPictures(page);
  const rows = listAreaRows(page, areas);
  const originalRows = rows.map(row => row.slice());
  flattenGreyLighting(page);
  rows.forEach((row, index) => row.set(originalRows[index] ?? []));
  return areas;
}
