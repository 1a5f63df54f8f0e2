import type { TFunction } from 'i18next';

import type { Division, Lot } from '@/domain/measurement/divideIntoLots';
import {
  createDataTable,
  createHeading,
  createParagraph,
  type DataTable,
} from '@/modules/documents/blocks';
import { getLotColor } from '@/theme/lotColors';
import type { Content } from '@contracts/documentWorker/layoutContent';

import type { PlotAnalysis } from '../analyzePlot';
import { formatPosition } from '../plotFormatter';

type Translate = TFunction<'partition'>;

const LOT_COLUMN_WIDTH = 32;
const MAX_SIDE_COUNT_PER_ROW = 24;

function createLotCell(lotIndex: number): Content {
  const text = String(lotIndex + 1);
  return { text, bold: true, alignment: 'center', fillColor: getLotColor(lotIndex) };
}

function describeCuts(t: Translate, { plot, formatter }: PlotAnalysis, division: Division): string {
  const kind = plot.partition?.direction.kind;
  return division.sideIndex === null
    ? t('pdf.bearing', { bearing: division.cutBearingDeg })
    : t(kind === 'parallel' ? 'pdf.parallel' : 'pdf.perpendicular', {
        side: formatter.formatSide(division.sideIndex),
      });
}

function createLotTable(t: Translate, analysis: PlotAnalysis, { lots }: Division): Content {
  const { plot, metrics, formatter } = analysis;
  const { recordedAreaM2 } = plot;
  const hasFrontage = lots.some(lot => lot.frontageM);
  const listAreaCells = (areaM2: number, recordedM2: number | null) => [
    formatter.formatHectares(areaM2),
    formatter.units.formatBighaParts(areaM2),
    ...(recordedM2 === null ? [] : [formatter.formatHectares(recordedM2)]),
  ];
  const describeHolder = ({ holderName, pieces }: Lot) =>
    [holderName, pieces.length > 1 && `(${t('pieces', { count: pieces.length })})`]
      .filter(Boolean)
      .join(' ');

  const numberColumn = { width: 'auto', alignment: 'right' } as const;
  const columns: DataTable['columns'] = [
    { title: t('pdf.lot'), width: LOT_COLUMN_WIDTH },
    { title: t('pdf.holder') },
    { title: t('pdf.share'), ...numberColumn },
    { title: t('pdf.measured'), ...numberColumn },
    { title: t('pdf.bigha'), width: 'auto' },
    ...(recordedAreaM2 ? [{ title: t('pdf.recorded'), ...numberColumn }] : []),
    ...(hasFrontage ? [{ title: t('pdf.frontage'), ...numberColumn }] : []),
  ];
  const rows = lots.map((lot, index) => [
    createLotCell(index),
    describeHolder(lot),
    lot.shareText,
    ...listAreaCells(lot.areaM2, lot.recordedAreaM2),
    lot.frontageM ? formatter.formatLength(lot.frontageM) : '–',
  ]);
  const totals = ['', t('pdf.total'), '1', ...listAreaCells(metrics.areaM2, recordedAreaM2)];
  return createDataTable({ columns, rows, totals });
}

function createSideTable(t: Translate, { formatter }: PlotAnalysis, { lots }: Division): Content {
  return createDataTable({
    columns: [{ title: t('pdf.lot'), width: LOT_COLUMN_WIDTH }, { title: t('pdf.lotSides') }],
    // A row never breaks across pages, so the sides of a long boundary take several rows.
    rows: lots.flatMap((lot, index) =>
      lot.pieces.flatMap(piece => {
        const sides = formatter.listLotSides(piece);
        return Array.from(
          { length: Math.ceil(sides.length / MAX_SIDE_COUNT_PER_ROW) },
          (_, row) => [
            createLotCell(index),
            sides
              .slice(row * MAX_SIDE_COUNT_PER_ROW, (row + 1) * MAX_SIDE_COUNT_PER_ROW)
              .join(' · '),
          ],
        );
      }),
    ),
  });
}

function createNewCornerTable(t: Translate, analysis: PlotAnalysis, division: Division): Content {
  const { plot, formatter } = analysis;
  if (division.newCorners.length === 0) return [];
  const columns: DataTable['columns'] = [
    { title: t('pdf.corner'), width: LOT_COLUMN_WIDTH },
    { title: t('pdf.byTape') },
    { title: t('pdf.check'), width: 'auto' },
    ...(plot.mode === 'tape' ? [] : [{ title: t('pdf.coordinates'), width: 'auto' as const }]),
  ];
  const rows = division.newCorners.map(corner => [
    corner.label,
    formatter.formatTapeOffset(corner),
    formatter.formatCheckOffset(corner),
    corner.position ? formatPosition(corner.position) : '',
  ]);
  return [createHeading(t('newCorners.title')), createDataTable({ columns, rows })];
}

/** The lots, their sides, and where to mark the new corners. Empty without a partition. */
export function createLotBlocks(t: Translate, analysis: PlotAnalysis): Content {
  const { division } = analysis;
  if (!division) return [];
  return [
    createHeading(t('lots')),
    createLotTable(t, analysis, division),
    createParagraph(describeCuts(t, analysis, division)),
    createSideTable(t, analysis, division),
    createNewCornerTable(t, analysis, division),
  ];
}
