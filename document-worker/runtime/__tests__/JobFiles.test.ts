import { randomBytes } from 'node:crypto';

import { JobFiles } from '../JobFiles';

const mockInput = new Uint8Array(randomBytes(3_000_000));
jest.mock('../loadBytes', () => ({ loadBytes: async () => mockInput }));

/** A host with one input file, which keeps the outputs in memory. */
function createHost() {
  const contents: Record<string, Uint8Array[]> = { input: [mockInput] };
  const requests = [];
  const readRange = ({ path, offset, byteCount }) =>
    (path === 'input' ? mockInput : Buffer.concat(contents[path]!)).subarray(
      offset,
      offset + byteCount,
    );
  const files = new JobFiles(async request => {
    requests.push(request);
    if (request.action === 'locateFile') return { uri: '', sizeBytes: mockInput.length };
    const parts =
      request.action === 'appendChunk'
        ? [Buffer.from(request.base64, 'base64')]
        : request.ranges.map(readRange);
    (contents[request.fileName] ??= []).push(...parts);
    return request.fileName;
  });
  return {
    files,
    hasOutput: (segments: Uint8Array[]) =>
      Buffer.concat(contents.output!).equals(Buffer.concat(segments)),
    listChunks: () =>
      requests.filter(({ action }) => action === 'appendChunk').map(({ base64 }) => base64),
  };
}

test('writes new segments of several chunks whole', async () => {
  const { files, hasOutput } = createHost();
  const segments = [randomBytes(5), randomBytes(1_000_000), randomBytes(0), randomBytes(7)];
  await files.writeOutput('output', segments);
  expect(hasOutput(segments)).toBe(true);
});

test('creates an empty output', async () => {
  const { files, hasOutput } = createHost();
  await files.writeOutput('output', []);
  expect(hasOutput([])).toBe(true);
});

test('sends only the bytes that no input has', async () => {
  const { files, listChunks } = createHost();
  const input = await files.readFile('input');
  await files.writeOutput('output', [Buffer.from('ab'), input.subarray(9, 5000), Buffer.from('c')]);
  expect(listChunks()).toEqual([Buffer.from('abc').toString('base64')]);
});

test('assembles more ranges than one request holds, in order', async () => {
  const { files, hasOutput } = createHost();
  const input = await files.readFile('input');
  const segments = Array.from({ length: 700 }, (_, index) => [
    Buffer.from(String(index)),
    input.subarray((700 - index) * 2000, (701 - index) * 2000),
  ]).flat();
  await files.writeOutput('output', segments);
  expect(hasOutput(segments)).toBe(true);
});
