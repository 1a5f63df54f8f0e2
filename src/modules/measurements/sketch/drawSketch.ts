import { getDistance, getSignedArea, listSides } from '@/domain/geometry/planar';
import type { PlanarPoint } from '@/domain/geometry/types';
import { getLotColor, LOT_TEXT_COLOR } from '@/theme/lotColors';

import {
  estimateTextWidth,
  getLabelDiscs,
  getUprightAngle,
  LabelSpace,
  listDisplacedPositions,
  listEdgeLabels,
  listLotLabels,
} from './labelLayout';
import { createShape, createText, formatPoints, type SketchElement } from './sketchElements';
import { createSketchTransform, type Frame, getFittingScale, getRoundLength } from './sketchScale';
import type { SketchInput, SketchPoint, SketchStyle } from './types';

const MAX_FULLY_NUMBERED_CORNER_COUNT = 40;

interface Drawing {
  input: SketchInput;
  style: SketchStyle;
  toSketch(point: PlanarPoint): SketchPoint;
  space: LabelSpace;
}

/** The area for the outline, leaving margins for side lengths, the north arrow and the scale bar. */
export function getSketchFrame({ width, height, fontSize }: SketchStyle): Frame {
  const [left, top, bottom] = [3.4 * fontSize, 2.6 * fontSize, 4.2 * fontSize];
  return { left, top, width: width - 2 * left, height: height - top - bottom };
}

function drawShapes({ input, style: { colors }, toSketch }: Drawing): SketchElement[] {
  const { points, shape, division, highlightedSideIndex } = input;
  const stroke = { stroke: colors.line, strokeLinejoin: 'round' };
  const lots = (division?.lots ?? []).flatMap(({ pieces }, index) =>
    pieces.map(piece => {
      const attributes = { points: formatPoints(piece.map(toSketch)), fill: getLotColor(index) };
      return createShape('polygon', { ...attributes, stroke: LOT_TEXT_COLOR, strokeWidth: 0.7 });
    }),
  );
  const outline = createShape(shape === 'area' ? 'polygon' : 'polyline', {
    points: formatPoints(points.map(toSketch)),
    fill: shape === 'area' && !division ? colors.fill : 'none',
    ...stroke,
    strokeWidth: 1.6,
  });
  const highlights = listSides(points)
    .filter(side => side.index === highlightedSideIndex)
    .map(({ start, end }) =>
      createShape('polyline', {
        points: formatPoints([start, end].map(toSketch)),
        fill: 'none',
        stroke: colors.highlight,
        strokeWidth: 5,
      }),
    );
  return [...lots, outline, ...highlights];
}

function drawCorners({ input, style, toSketch, space }: Drawing): SketchElement[] {
  const { colors, fontSize } = style;
  const corners = [
    ...(input.division?.newCorners ?? []).map(corner => ({ ...corner, isNew: true })),
    ...input.points.map((point, index) => ({ ...point, label: `${index + 1}`, isNew: false })),
  ];
  // With many corners, only those that leave the outline visible between them are numbered.
  const isDense = corners.length > MAX_FULLY_NUMBERED_CORNER_COUNT;
  const sketchCenter = { x: style.width / 2, y: style.height / 2 };
  return corners.flatMap(({ label, isNew, ...corner }) => {
    const point = toSketch(corner);
    const radius = fontSize * (label.length > 2 ? 1.05 : 0.8);
    const alternatives = isDense ? [] : listDisplacedPositions(point, sketchCenter, 2.1 * radius);
    const center = [point, ...alternatives].find(position =>
      space.reserve([{ ...position, radius: isDense ? 1.5 * radius : radius }]),
    );
    if (!center) return [];
    const leader = { points: formatPoints([point, center]), fill: 'none', stroke: colors.text };
    const [fill, textColor] = isNew
      ? [colors.text, colors.background]
      : [colors.background, colors.text];
    const stroke = isNew ? colors.background : colors.line;
    return [
      ...(center === point ? [] : [createShape('polyline', leader)]),
      createShape('circle', { cx: center.x, cy: center.y, r: radius, fill, stroke }),
      createText({ center, lines: [label], angleDeg: 0 }, textColor),
    ];
  });
}

function drawLotLabels({ input: { division, lotLabels }, style, toSketch, space }: Drawing) {
  if (!division) return [];
  const { fontSize } = style;
  const options = { cutAngleDeg: getUprightAngle(division.cutBearingDeg - 90), fontSize };
  return division.lots.flatMap(({ pieces }, index) =>
    pieces.flatMap(piece => {
      // The area belongs to the whole lot, so a separate piece shows only the name.
      const lines = (lotLabels[index] ?? []).slice(0, pieces.length > 1 ? 1 : undefined);
      const label = listLotLabels(piece.map(toSketch), lines, `${index + 1}`, options).find(
        candidate => space.reserve(getLabelDiscs(candidate, fontSize)),
      );
      return label ? createText(label, LOT_TEXT_COLOR) : [];
    }),
  );
}

interface Edge {
  start: PlanarPoint;
  end: PlanarPoint;
  isCut: boolean;
  isClockwise: boolean;
}

/** The plot's sides, or the edges of its lots with each cut listed once. */
function listEdges({ points, shape, division }: SketchInput): Edge[] {
  const isClockwise = getSignedArea(points) < 0;
  if (!division)
    return listSides(points, shape).map(side => ({ ...side, isCut: false, isClockwise }));
  const sides = division.lots.flatMap(lot => lot.pieces.flatMap(piece => listSides(piece)));
  const sidesByKey = new Map(
    sides.map(side => [[side.start.label, side.end.label].sort().join(), side]),
  );
  return [...sidesByKey.values()].map(({ start, end }) => {
    const nextSideIndex = (start.sideIndex + 1) % points.length;
    const isOnBoundary = end.sideIndex === (end.isNew ? start.sideIndex : nextSideIndex);
    return { start, end, isCut: !isOnBoundary, isClockwise };
  });
}

/** A side's length is written outside the plot, and a cut's inside the lot that it bounds. */
function drawLengths({ input, style, toSketch, space }: Drawing): SketchElement[] {
  const { fontSize, colors } = style;
  return listEdges(input).flatMap(({ start, end, isCut, isClockwise }) => {
    const edge = { start: toSketch(start), end: toSketch(end) };
    if (getDistance(edge.start, edge.end) < fontSize) return [];
    const text = input.formatLength(getDistance(start, end));
    const isOnLeft = isClockwise !== isCut;
    const label = listEdgeLabels(edge, text, { isOnLeft, fontSize }).find(candidate =>
      space.reserve(getLabelDiscs(candidate, fontSize)),
    );
    return label ? createText(label, isCut ? LOT_TEXT_COLOR : colors.text) : [];
  });
}

function drawNorthArrow({ input: { northLabel }, style, space }: Drawing): SketchElement[] {
  if (northLabel === null) return [];
  const { fontSize, width, colors } = style;
  const x = width - 1.2 * fontSize;
  const arrow = [
    { x, y: 1.7 * fontSize },
    { x: x + 0.5 * fontSize, y: 3.5 * fontSize },
    { x, y: 3.1 * fontSize },
    { x: x - 0.5 * fontSize, y: 3.5 * fontSize },
  ];
  space.reserve([{ x, y: 2.4 * fontSize, radius: fontSize }]);
  const label = { center: { x, y: fontSize }, lines: [northLabel], angleDeg: 0 };
  return [
    createShape('polygon', { points: formatPoints(arrow), fill: colors.text }),
    createText(label, colors.text),
  ];
}

function drawScaleBar({ input, style }: Drawing, scale: number): SketchElement[] {
  const { fontSize, width, height, colors } = style;
  const lengthM = getRoundLength(width / 4 / scale / input.lengthUnitM) * input.lengthUnitM;
  const [left, right, y] = [fontSize, fontSize + lengthM * scale, height - 0.8 * fontSize];
  const bar = [
    { x: left, y: y - 4 },
    { x: left, y },
    { x: right, y },
    { x: right, y: y - 4 },
  ];
  const text = input.formatLength(lengthM);
  const center = { x: right + (estimateTextWidth(text, fontSize) + fontSize) / 2, y: y - 3 };
  return [
    createShape('polyline', { points: formatPoints(bar), fill: 'none', stroke: colors.text }),
    createText({ center, lines: [text], angleDeg: 0 }, colors.text),
  ];
}

/** Draws the plot, for the screen and the PDF alike. `scale` is in units per metre. */
export function drawSketch(
  input: SketchInput,
  style: SketchStyle,
  scale = getFittingScale(input.points, getSketchFrame(style)),
): SketchElement[] {
  const toSketch = createSketchTransform(input.points, getSketchFrame(style), scale);
  const drawing = { input, style, toSketch, space: new LabelSpace() };
  // The order is the priority for space: corner numbers, then lot names, then lengths.
  return [
    ...drawShapes(drawing),
    ...drawNorthArrow(drawing),
    ...drawCorners(drawing),
    ...drawLotLabels(drawing),
    ...drawLengths(drawing),
    ...drawScaleBar(drawing, scale),
  ];
}
