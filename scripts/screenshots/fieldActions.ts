import type { OperationName } from '@contracts/documentWorker/operations';

import type { ScenarioSession } from './scenario';

export async function waitForMap({ page }: ScenarioSession): Promise<void> {
  // The map is also idle for a moment before its sources have been read from storage.
  await page.waitForTimeout(500);
  await page.locator('[data-map-state=idle]').filter({ visible: true }).waitFor();
}

export async function captureMap(session: ScenarioSession, name: string): Promise<void> {
  await waitForMap(session);
  await session.capture(name);
}

export async function scrollTo({ page }: ScenarioSession, text: string | RegExp): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

export async function pickFile(
  session: ScenarioSession,
  label: string,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    session.page.waitForEvent('filechooser'),
    session.press(label),
  ]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
}

export function setOnline({ page }: ScenarioSession, isOnline: boolean): Promise<void> {
  return page.evaluate(value => window.sihadda.ports.network.setOnline(value), isOnline);
}

/** Holds the next job of `operation` at 40% until it is cancelled. */
export function suspendNextJob({ page }: ScenarioSession, operation: OperationName): Promise<void> {
  return page.evaluate(suspendedName => {
    const { documentWorker } = window.sihadda.ports;
    const run = documentWorker.run.bind(documentWorker);
    documentWorker.run = (name, input, options) => {
      if (name !== suspendedName || !options?.signal) return run(name, input, options);
      documentWorker.run = run;
      options.onProgress?.(0.4);
      return new Promise((_resolve, reject) => options.signal?.addEventListener('abort', reject));
    };
  }, operation);
}

export async function waitForPdfPage({ page }: ScenarioSession): Promise<void> {
  await page.locator('img[src^="blob:"]').filter({ visible: true }).first().waitFor();
}
