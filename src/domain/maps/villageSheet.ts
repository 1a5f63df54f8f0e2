import proj4 from 'proj4';

import type { LatLng, PlanarPoint } from '@/domain/geometry/types';

import type { ImageCorners, Size } from './types';

const TARGET_METERS_PER_PIXEL = 0.5;
/** The largest picture that BhuNaksha is known to draw. */
const MAX_TILE_SIDE_PX = 2048;
/** The map holds the whole sheet as textures, at 4 bytes a pixel. */
const MAX_SHEET_PIXEL_COUNT = 32_000_000;

/** A rectangle in the metres of a UTM grid, which is turned from true north. */
export interface GridBox {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface SheetExtent {
  /** A UTM zone, as in `EPSG:32644`. */
  crs: string;
  box: GridBox;
}

export interface LocatedGata {
  number: string;
  /** The bounding box. BhuNaksha does not publish outlines. */
  box: GridBox;
}

export interface VillageSheet extends SheetExtent {
  villageName: string;
  villageCode: string;
  /** The district, tehsil and village codes, joined. */
  gisCode: string;
  /** The gatas found so far, most recent first, kept for use offline. */
  gatas: LocatedGata[];
}

export interface SheetTile extends Size {
  box: GridBox;
}

/** Splits `box` into equal tiles, row by row from the north-west. */
export function planSheetTiles({ minX, minY, maxX, maxY }: GridBox): SheetTile[] {
  const widthM = maxX - minX;
  const heightM = maxY - minY;
  const metersPerPixel = Math.max(
    TARGET_METERS_PER_PIXEL,
    Math.sqrt((widthM * heightM) / MAX_SHEET_PIXEL_COUNT),
  );
  const columnCount = Math.ceil(widthM / metersPerPixel / MAX_TILE_SIDE_PX);
  const rowCount = Math.ceil(heightM / metersPerPixel / MAX_TILE_SIDE_PX);
  const tileWidthM = widthM / columnCount;
  const tileHeightM = heightM / rowCount;

  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const left = minX + (index % columnCount) * tileWidthM;
    const top = maxY - Math.floor(index / columnCount) * tileHeightM;
    return {
      box: { minX: left, minY: top - tileHeightM, maxX: left + tileWidthM, maxY: top },
      width: Math.round(tileWidthM / metersPerPixel),
      height: Math.round(tileHeightM / metersPerPixel),
    };
  });
}

export function expandBox({ minX, minY, maxX, maxY }: GridBox, marginM: number): GridBox {
  return { minX: minX - marginM, minY: minY - marginM, maxX: maxX + marginM, maxY: maxY + marginM };
}

/** A square with sides of `sideM` around the centre of `box`. */
export function getCentralBox({ minX, minY, maxX, maxY }: GridBox, sideM: number): GridBox {
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  return expandBox({ minX: x, minY: y, maxX: x, maxY: y }, sideM / 2);
}

export function getBoxCorners(crs: string, { minX, minY, maxX, maxY }: GridBox): ImageCorners {
  const converter = proj4(crs);
  const unproject = (x: number, y: number): LatLng => {
    const position = converter.inverse({ x, y });
    return { lat: position.y, lng: position.x };
  };
  return [
    unproject(minX, maxY),
    unproject(maxX, maxY),
    unproject(maxX, minY),
    unproject(minX, minY),
  ];
}

export function toGridPoint(crs: string, { lat, lng }: LatLng): PlanarPoint {
  const { x, y } = proj4(crs).forward({ x: lng, y: lat });
  return { x, y };
}
