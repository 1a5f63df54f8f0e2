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
