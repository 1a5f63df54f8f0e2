import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTextPdf } from '@test/fixtures/pdf/createPdfs';
import { containsText } from '@test/fixtures/pdf/inspectPdf';

const directory = mkdtempSync(path.join(tmpdir(), 'sihadda-'));

beforeAll(async () => {
  writeFileSync(path.join(directory, 'a.pdf'), await createTextPdf(['Alpha']));
  writeFileSync(path.join(directory, 'b.pdf'), await createTextPdf(['Bravo']));
});
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(argumentText: string) {
  const commandLine = ['--import', 'tsx', 'scripts/document/index.ts', ...argumentText.split(' ')];
  return spawnSync(process.execPath, commandLine, {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: directory },
  });
}

test('merge writes both inputs to --output', () => {
  runCommand('merge a.pdf b.pdf --output merged.pdf');
  const bytes = readFileSync(path.join(directory, 'merged.pdf'));
  expect([containsText(bytes, 'Alpha'), containsText(bytes, 'Bravo')]).toEqual([true, true]);
});

test('a target that cannot be met exits with 1 and the smallest size', () => {
  expect(runCommand('fit-to-size a.pdf --bytes 10 --output small.pdf')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The smallest size reached is \d+ bytes, above --bytes 10\.\n$/),
  });
});
