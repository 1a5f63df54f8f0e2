import { EMPTY_PLOT, type MapPlot } from '@/domain/measurement/plot';
import { DEFAULT_BIGHA_M2 } from '@/domain/units';
import { saveMeasurement } from '@/modules/measurements';
import { SAMPLE_WALK } from '@dev/preview/sampleWalk';

import type { SampleDataLoader } from './base/sampleWorkFiles';

const WALKED_PLOT: MapPlot = {
  ...EMPTY_PLOT,
  mode: 'walk',
  points: SAMPLE_WALK.map(({ lat, lng, accuracyM }) => ({ lat, lng, acc: accuracyM })),
  gataNumber: '214',
  holderName: 'खातेदार क',
  recordedAreaM2: 2_630,
};

const PARTITIONED_PLOT: MapPlot = {
  ...EMPTY_PLOT,
  points: [
    { lat: 26.8512, lng: 80.9492, acc: null },
    { lat: 26.85135, lng: 80.95052, acc: null },
    { lat: 26.85078, lng: 80.9506, acc: null },
    { lat: 26.85072, lng: 80.95012, acc: null },
    { lat: 26.85034, lng: 80.95017, acc: null },
    { lat: 26.85024, lng: 80.94933, acc: null },
  ],
  gataNumber: '108/2',
  holderName: 'खातेदार ग',
  recordedAreaM2: 12_000,
  partition: {
    holders: [
      { name: 'वारिस क', share: '1/3' },
      { name: 'वारिस ख', share: '1/3' },
      { name: 'वारिस ग', share: '1/6' },
      { name: 'वारिस घ', share: '1/6' },
    ],
    direction: { kind: 'perpendicular', sideIndex: 0 },
  },
};

export const loadSampleData: SampleDataLoader = async (services, { demarcation, succession }) => {
  const samples = [
    { title: 'गाटा 214', workFileId: demarcation, plot: WALKED_PLOT },
    { title: 'गाटा 108/2', workFileId: succession, plot: PARTITIONED_PLOT },
  ];
  for (const sample of samples) {
    await saveMeasurement(services, { ...sample, bighaM2: DEFAULT_BIGHA_M2 });
  }
};
