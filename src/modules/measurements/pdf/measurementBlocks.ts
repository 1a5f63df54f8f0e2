import type { TFunction } from 'i18next';

import { listSides } from '@/domain/geometry/planar';
import { type Corner, getPlotMethod, isCornerInaccurate } from '@/domain/measurement/plot';
import { formatNumber } from '@/domain/numbers';
import { LENGTH_UNIT_M } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import {
  CONTENT_WIDTH,
  createDataTable,
  createFieldTable,
  createFigurePanel,
  createHeading,
  createNotice,
  type LabelledValue,
} from '@/modules/documents/blocks';
import { PRINT_COLORS } from '@contracts/documentWorker/layout';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { analyzePlot, type PlotAnalysis } from '../analyzePlot';
import { formatDegrees } from '../plotFormatter';
import { drawSketch, getSketchFrame } from '../sketch/drawSketch';
import { serializeSvg } from '../sketch/sketchElements';
import { getFittingScale, getPrintScale } from '../sketch/sketchScale';
import type { SketchStyle } from '../sketch/types';
import type { PlotRecord } from '../types';
import { createLotBlocks } from './lotBlocks';

const SKETCH_STYLE: SketchStyle = {
  width: CONTENT_WIDTH,
  height: 300,
  fontSize: 9,
  colors: {
    background: PRINT_COLORS.accentTint,
    fill: PRINT_COLORS.accentTint,
    line: PRINT_COLORS.accent,
    text: PRINT_COLORS.text,
    highlight: PRINT_COLORS.warning,
  },
};

type Translate = TFunction<'measure'>;

function createFigures(t: Translate, { plot, metrics, formatter }: PlotAnalysis): Content {
  const { areaM2, perimeterM } = metrics;
  return createFigurePanel(
    plot.shape === 'length'
      ? [{ label: t('pdf.totalLength'), value: formatter.formatLength(perimeterM) }]
      : [
          { label: t('pdf.area'), value: formatter.formatHectares(areaM2) },
          { label: t('pdf.inBigha'), value: formatter.units.formatBighaParts(areaM2) },
          { label: t('pdf.inSquareMetres'), value: formatter.formatSquareMetres(metrics) },
        ],
  );
}

function listFields(t: Translate, { plot, metrics, formatter }: PlotAnalysis): LabelledValue[] {
  const fields = [
    { label: t('details.gata'), value: plot.gataNumber },
    { label: t('details.holder'), value: plot.holderName },
    { label: t('pdf.method'), value: t(`methods.${getPlotMethod(plot)}`) },
  ];
  if (plot.shape === 'length') return fields;
  const { recordedAreaM2 } = plot;
  const comparison = recordedAreaM2
    ? [
        { label: t('pdf.recorded'), value: formatter.formatHectares(recordedAreaM2) },
        {
          label: t('pdf.difference'),
          value: formatter.formatDifference(metrics.areaM2, recordedAreaM2),
        },
      ]
    : [];
  const perimeter = {
    label: t('pdf.perimeter'),
    value: formatter.formatLength(metrics.perimeterM),
  };
  return [...fields, perimeter, ...comparison];
}

function createSketch(t: Translate, { plot, sketchInput, formatter }: PlotAnalysis): Content {
  const maxScale = getFittingScale(sketchInput.points, getSketchFrame(SKETCH_STYLE));
  const { scale, denominator } = getPrintScale(maxScale);
  const { units } = formatter;
  const unitDefinition = `1 ${units.getUnitName(plot.lengthUnit)} = ${LENGTH_UNIT_M[plot.lengthUnit]} ${units.getUnitSymbol('metre')}`;
  const captions = [
    t('pdf.scale', { denominator: formatNumber(denominator, 0) }),
    plot.shape === 'area' && units.formatBighaDefinition(),
    plot.lengthUnit !== 'metre' && unitDefinition,
    plot.mode === 'tape' && t('pdf.noNorth'),
  ];
  return {
    unbreakable: true,
    margin: [0, 0, 0, 6],
    stack: [
      { svg: serializeSvg(drawSketch(sketchInput, SKETCH_STYLE, scale), SKETCH_STYLE) },
      {
        text: captions.filter(Boolean).join(' · '),
        fontSize: 9,
        color: PRINT_COLORS.textSecondary,
      },
    ],
  };
}

function formatAccuracy(t: Translate, corner: Corner, { formatter }: PlotAnalysis): Content {
  if (corner.acc === null) return '–';
  const accuracy = `±${formatter.units.formatLength(corner.acc, 'metre')}`;
  const text = corner.isMocked ? `${accuracy} (${t('pdf.mocked')})` : accuracy;
  const isSuspect = corner.isMocked || isCornerInaccurate(corner);
  return isSuspect ? { text, bold: true, color: PRINT_COLORS.warning } : text;
}

/** Each corner's coordinates and the side that starts at it; only the sides of a tape plot. */
export function createCornerTable(t: Translate, analysis: PlotAnalysis): Content {
  const { plot, metrics, formatter } = analysis;
  const sideColumns = [
    { title: t('pdf.side') },
    { title: t('pdf.length'), alignment: 'right' as const },
  ];
  const sideRows = listSides(metrics.planarPoints, plot.shape).map(({ index }) => [
    formatter.formatSide(index),
    formatter.formatLength(metrics.sideLengthsM[index] ?? 0),
  ]);
  if (plot.mode === 'tape') {
    return [
      createHeading(t('saved.sides')),
      createDataTable({ columns: sideColumns, rows: sideRows }),
    ];
  }
  const hasAccuracy = getPlotMethod(plot) !== 'place';
  const columns = [
    { title: t('pdf.corner'), width: 40 },
    { title: t('pdf.latitude'), width: 90 },
    { title: t('pdf.longitude') },
    ...(hasAccuracy ? [{ title: t('pdf.accuracy') }] : []),
    ...sideColumns,
  ];
  const rows = plot.points.map((corner, index) => [
    String(index + 1),
    formatDegrees(corner.lat),
    formatDegrees(corner.lng),
    ...(hasAccuracy ? [formatAccuracy(t, corner, analysis)] : []),
    ...(sideRows[index] ?? []),
  ]);
  return [createHeading(t('pdf.corners')), createDataTable({ columns, rows })];
}

/** The figures, the sketch and its cautions, with `extraFields` after the plot's own. */
export function createSummaryBlocks(
  t: Translate,
  analysis: PlotAnalysis,
  extraFields: LabelledValue[] = [],
): Content {
  const cautions = [t('approximate'), ...analysis.formatter.listWarnings(analysis.metrics)];
  return [
    createFigures(t, analysis),
    createFieldTable([...listFields(t, analysis), ...extraFields], 2),
    createSketch(t, analysis),
    createNotice(cautions.join('\n')),
  ];
}

/** A measurement as part of another document: its figures, its sketch and any lots. */
export function createMeasurementBlocks(record: PlotRecord, language: Language): Content {
  const i18n = createI18n(language);
  const analysis = analyzePlot(i18n, language, record);
  return [
    createSummaryBlocks(i18n.getFixedT(language, 'measure'), analysis),
    createLotBlocks(i18n.getFixedT(language, 'partition'), analysis),
  ];
}
