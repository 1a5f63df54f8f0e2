import { createPlacedCorner } from '@/domain/measurement/editPlot';
import { EMPTY_PLOT, type PartitionPlan, type Plot } from '@/domain/measurement/plot';
import { composeDocument } from '@/modules/documents/composeDocument';
import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';
import { SQUARE, U_SHAPE } from '@test/fixtures/plots';

import { createMeasurementDocument } from '../pdf/createMeasurementDocument';
import { getPrintScale } from '../sketch/sketchScale';

const { worker, close } = createNodeDocumentWorker();
afterAll(close);

const SQUARE_PLOT: Plot = { ...EMPTY_PLOT, points: SQUARE.map(createPlacedCorner) };
const HALVES: PartitionPlan = {
  holders: ['A & <B>', 'C'].map(name => ({ name, share: '1/2' })),
  direction: { kind: 'parallel', sideIndex: 0 },
};

async function readPdfText(plot: Plot): Promise<string> {
  const record = {
    plot,
    title: 'Plot',
    workFileId: null,
    village: null,
    bighaM2: 843.1,
    measuredAt: new Date(),
  };
  const document = createMeasurementDocument(record, 'en', { name: '', post: '' });
  const { path } = await composeDocument(worker, document);
  const { pageTexts } = await worker.run('extract-text', { path });
  return pageTexts.join(' ').replace(/\s+/g, ' ');
}

describe('the PDF of a plot', () => {
  let text: string;
  beforeAll(async () => {
    text = await readPdfText(SQUARE_PLOT);
  });

  it.each([
    ['the areas', '1.0000 ha'],
    ['the area in the record’s own bigha', '11 bigha 17 biswa 4 biswansi'],
    ['the bigha value used', '1 bigha = 20 biswa = 843.1 m²'],
    ['a row of the coordinate table', '2 26.850000 80.951006 2–3 100.0 m'],
    ['the scale', 'Scale 1:1,250'],
    ['the caution', 'Approximate, not a survey'],
    ['the footer', 'This is not an official document'],
  ])('prints %s', (_description, expected) => {
    expect(text).toContain(expected);
  });
});

describe('the PDF of a partitioned tape plot', () => {
  let text: string;
  beforeAll(async () => {
    text = await readPdfText({ ...EMPTY_PLOT, mode: 'tape', points: U_SHAPE, partition: HALVES });
  });

  it.each([
    ['a name with markup characters as typed', 'A & <B> 1/2 0.3600 ha'],
    ['a lot in two pieces as such', 'C (In 2 separate pieces)'],
    ['the tape distance to a new corner', 'A 40.00 m from corner 2, towards 3'],
  ])('prints %s', (_description, expected) => {
    expect(text).toContain(expected);
  });

  it('prints no coordinates', () => {
    expect(text).not.toContain('Latitude');
  });
});

describe('getPrintScale', () => {
  it('draws 100 m as 10 cm at 1:1,000', () => {
    expect(getPrintScale(3)).toEqual({ denominator: 1_000, scale: expect.closeTo(2.8346, 4) });
  });
});
