import { getDegreeLengths, toWorldPoint } from '@/domain/maps/mercator';
import type { TileIndex } from '@/domain/maps/types';

const FARMLAND_CENTER = { lat: 26.85, lng: 80.95 };

const TILE_PIXELS = 512;
const FIELD_ROTATION_DEG = -9;
const ROW_HEIGHT_M = 26;
const COLUMN_WIDTH_M = 28;
/** Below this level, fields are drawn larger so that a tile holds a bounded number of them. */
const TRUE_SCALE_MIN_ZOOM = 16;
const FURROW_MIN_ZOOM = 18;
const CROP_COLORS = ['#5C7A3A', '#66843F', '#4E6C33', '#728745', '#5A7838', '#8C8352', '#9A8A55'];
const BUND_COLOR = '#3B5029';

/** A repeatable value from 0 to 1 for a field. */
function hashField(column: number, row: number, salt: number): number {
  const value = Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

function getFieldEdge(column: number, row: number): number {
  return (column + hashField(0, row, 1) + hashField(column, row, 2) * 0.6) * COLUMN_WIDTH_M;
}

function drawField(
  context: OffscreenCanvasRenderingContext2D,
  column: number,
  row: number,
  hasFurrows: boolean,
) {
  const left = getFieldEdge(column, row);
  const width = getFieldEdge(column + 1, row) - left;
  const top = row * ROW_HEIGHT_M;
  context.fillStyle = CROP_COLORS[Math.floor(hashField(column, row, 3) * CROP_COLORS.length)] ?? '';
  context.fillRect(left, top, width, ROW_HEIGHT_M);
  context.fillStyle = 'rgba(0, 0, 0, 0.035)';
  for (let offset = 1; hasFurrows && offset < width; offset += 2) {
    context.fillRect(left + offset, top, 0.6, ROW_HEIGHT_M);
  }
  context.strokeRect(left, top, width, ROW_HEIGHT_M);
}

/** Draws a JPEG tile of an endless patchwork of fields. */
export async function drawFarmlandTile({ zoom, column, row }: TileIndex): Promise<ArrayBuffer> {
  const canvas = new OffscreenCanvas(TILE_PIXELS, TILE_PIXELS);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');

  const tileCount = 2 ** zoom;
  const worldSizeM = getDegreeLengths(FARMLAND_CENTER.lat).eastM * 360;
  const pixelsPerM = (TILE_PIXELS * 2 ** Math.max(zoom, TRUE_SCALE_MIN_ZOOM)) / worldSizeM;
  const origin = toWorldPoint(FARMLAND_CENTER);
  const transform = new DOMMatrix()
    .translate(
      (origin.x * tileCount - column) * TILE_PIXELS,
      (origin.y * tileCount - row) * TILE_PIXELS,
    )
    .scale(pixelsPerM)
    .rotate(FIELD_ROTATION_DEG);
  context.setTransform(transform);
  context.strokeStyle = BUND_COLOR;
  context.lineWidth = 0.8;

  const center = transform.inverse().transformPoint({ x: TILE_PIXELS / 2, y: TILE_PIXELS / 2 });
  const fieldRadius = Math.ceil((TILE_PIXELS * 0.6) / pixelsPerM / ROW_HEIGHT_M) + 3;
  for (let rowOffset = -fieldRadius; rowOffset <= fieldRadius; rowOffset++) {
    for (let columnOffset = -fieldRadius; columnOffset <= fieldRadius; columnOffset++) {
      const fieldColumn = Math.floor(center.x / COLUMN_WIDTH_M) + columnOffset;
      const fieldRow = Math.floor(center.y / ROW_HEIGHT_M) + rowOffset;
      drawField(context, fieldColumn, fieldRow, zoom >= FURROW_MIN_ZOOM);
    }
  }
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })).arrayBuffer();
}
