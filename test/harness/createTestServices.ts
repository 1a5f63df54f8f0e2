import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openServices } from '@/modules/services/services';

import { createFakePlatformPorts } from '../fakes/platform';

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were registered earlier. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** The platform ports of an empty install, deleted after the test. */
export function createTestPlatform() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sihadda-'));
  const platform = createFakePlatformPorts(rootDirectory);
  addCleanup(() => {
    platform.disk.closeConnections();
    rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 });
  });
  return platform;
}

/** Services for a test that mounts nothing. `createExtraPorts` adds ports beyond the platform's. */
export async function createTestServices(createExtraPorts = _platform => ({})) {
  const platform = createTestPlatform();
  const ports = { ...platform, ...createExtraPorts(platform) };
  return { ...(await openServices(ports)), ports };
}
