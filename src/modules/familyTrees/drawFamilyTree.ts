import type { TFunction } from 'i18next';

import { formatShare, type MemberShare } from '@/domain/ansh';
import { escapeXml } from '@/domain/escapeXml';
import { PRINT_COLORS } from '@contracts/documentWorker/layout';

// Lengths are in points.
const BOX_WIDTH = 112;
const BOX_HEIGHT = 34;
const SIBLING_GAP = 8;
const GENERATION_GAP = 22;
const MAX_NAME_LENGTH = 20;
/** A wider tree is drawn left to right, so that its text stays legible on a portrait page. */
const MAX_TOP_DOWN_HOLDER_COUNT = 5;

export interface FamilyTreeDrawing {
  svg: string;
  width: number;
  height: number;
}

interface Box {
  row: MemberShare;
  centerX: number;
  centerY: number;
}

/** Holders take consecutive lanes, and everyone else is centred on their heirs. */
function getLane(rows: MemberShare[], row: MemberShare): number {
  if (row.isHolder) return rows.filter(other => other.isHolder).indexOf(row);
  const heirLanes = rows
    .filter(other => other.member.parentId === row.member.id)
    .map(heir => getLane(rows, heir));
  return (Math.min(...heirLanes) + Math.max(...heirLanes)) / 2;
}

function drawConnector(parent: Box, heir: Box, isTopDown: boolean): string {
  const turns = isTopDown
    ? `V${(parent.centerY + heir.centerY) / 2} H${heir.centerX} V${heir.centerY}`
    : `H${(parent.centerX + heir.centerX) / 2} V${heir.centerY} H${heir.centerX}`;
  return `<path d="M${parent.centerX} ${parent.centerY} ${turns}" fill="none" stroke="${PRINT_COLORS.textSecondary}" stroke-width="0.75"/>`;
}

function drawBox(t: TFunction<'calculators'>, { row, centerX, centerY }: Box): string {
  const { name, relation } = row.member;
  const shortName = name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;
  const detail = [relation && t(`familyTree.relations.${relation}`), formatShare(row.share)]
    .filter(Boolean)
    .join(' · ');
  const [fill, stroke] = row.isHolder
    ? [PRINT_COLORS.accentTint, PRINT_COLORS.accent]
    : ['white', PRINT_COLORS.rule];
  return `<g transform="translate(${centerX} ${centerY})" text-anchor="middle">
    <rect x="${-BOX_WIDTH / 2}" y="${-BOX_HEIGHT / 2}" width="${BOX_WIDTH}" height="${BOX_HEIGHT}" rx="5" fill="${fill}" stroke="${stroke}" stroke-width="0.75"/>
    <text y="-2" font-size="9.5" font-weight="bold" fill="${PRINT_COLORS.text}">${escapeXml(shortName)}</text>
    <text y="11" font-size="8.5" fill="${PRINT_COLORS.textSecondary}">${detail}</text>
  </g>`;
}

export function drawFamilyTree(
  t: TFunction<'calculators'>,
  rows: MemberShare[],
): FamilyTreeDrawing {
  const isTopDown = rows.filter(row => row.isHolder).length <= MAX_TOP_DOWN_HOLDER_COUNT;
  const columnWidth = BOX_WIDTH + (isTopDown ? SIBLING_GAP : GENERATION_GAP);
  const rowHeight = BOX_HEIGHT + (isTopDown ? GENERATION_GAP : SIBLING_GAP);
  const boxes = rows.map((row): Box => {
    const lane = getLane(rows, row);
    const [columnIndex, rowIndex] = isTopDown ? [lane, row.depth] : [row.depth, lane];
    return {
      row,
      centerX: (columnIndex + 0.5) * columnWidth,
      centerY: (rowIndex + 0.5) * rowHeight,
    };
  });
  const connectors = boxes.flatMap(heir => {
    const parent = boxes.find(box => box.row.member.id === heir.row.member.parentId);
    return parent ? [drawConnector(parent, heir, isTopDown)] : [];
  });
  const width = Math.max(0, ...boxes.map(box => box.centerX)) + columnWidth / 2;
  const height = Math.max(0, ...boxes.map(box => box.centerY)) + rowHeight / 2;
  const elements = [...connectors, ...boxes.map(box => drawBox(t, box))].join('');
  return {
    width,
    height,
    svg: `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements}</svg>`,
  };
}
