// For a longer search: FAULT_SEEDS=1-200 npx jest test/faults
import { loadImageFonts } from '@/imaging/text';
import { readFontFile } from '@dev/node/readFontFile';

import { startTestServer } from '../backend/startTestServer';
import { runScenario } from './runScenario';

const ACTION_COUNT = 120;
const [firstSeed, lastSeed = firstSeed] = (process.env.FAULT_SEEDS ?? '1-2').split('-').map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

let fonts;
beforeAll(async () => {
  fonts = await loadImageFonts(readFontFile);
  // Start-up logs each repair that a fault interrupts.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test.each(seeds)(
  'kills, a full disk and lost connections lose no confirmed work (seed %i)',
  async seed => {
    const server = await startTestServer();

    await expect(
      runScenario(server, { seed, fonts, actionCount: ACTION_COUNT }),
    ).resolves.toBeUndefined();
  },
);
