import path from 'node:path';

import type { Page } from 'playwright-core';

import { readEmulatorPorts } from '@dev/backend/readEmulatorPorts';
import { PHONE_CONTEXT_OPTIONS, startPreviewSession } from '@dev/node/openPreviewSession';

import type { Finding } from './inspector/types';
import type { Scenario } from './scenario';
import type { Layout } from './variants';

export const OUTPUT_DIRECTORY = 'build/screenshots';
const QUIET_PERIOD_MS = 150;
/** The status bar and the gesture bar of an edge-to-edge phone. */
const SYSTEM_BAR_INSETS = { top: 24, bottom: 16 };

export interface Capture {
  imagePath: string;
  variantName: string;
  routeName: string | undefined;
  findings: Finding[];
}

export interface Preview {
  origin: string;
  /** The bundle of inspector/. */
  inspectorScript: string;
}

async function emulatePhone(page: Page, { width, variants }: Layout): Promise<void> {
  if (width) await page.setViewportSize({ ...PHONE_CONTEXT_OPTIONS.viewport, width });
  await page.emulateMedia({ colorScheme: variants[0]?.colorScheme });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
}

/** Captures every variant of `layout`. A failure is printed and sets the exit code. */
export async function runScenario(
  page: Page,
  { origin, inspectorScript }: Preview,
  scenario: Scenario,
  layout: Layout,
): Promise<Capture[]> {
  const variants = [...layout.variants];
  await page.addInitScript(inspectorScript);
  await emulatePhone(page, layout);
  const session = await startPreviewSession(page, {
    origin,
    settings: { ...layout.settings, ...scenario.settings },
    emulatorPorts: readEmulatorPorts(),
  });
  const { pageErrors } = session;
  const captures: Capture[] = [];

  const waitForRendering = (quietPeriodMs: number): Promise<void> =>
    page.evaluate(periodMs => window.inspector.waitForRendering(periodMs), quietPeriodMs);

  async function capture(name: string): Promise<void> {
    await waitForRendering(QUIET_PERIOD_MS);
    const pageState = await page.evaluate(() => ({
      routeName: window.sihadda?.navigation.current?.getCurrentRoute()?.name,
      findings: window.inspector.listFindings(),
    }));
    for (const [variantIndex, { name: variantName, colorScheme }] of variants.entries()) {
      if (variantIndex > 0) {
        await page.emulateMedia({ colorScheme });
        await waitForRendering(0);
      }
      const imagePath = path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`);
      await page.screenshot({ path: imagePath, caret: 'initial' });
      captures.push({ imagePath, variantName, ...pageState });
    }
    // The next capture starts in the colour scheme that this one ended in, which saves a render.
    variants.reverse();
  }

  async function scrollToEnd(): Promise<void> {
    await waitForRendering(0);
    await page.evaluate(() => window.inspector.scrollToEnd());
  }

  async function typeInto(label: string, text: string): Promise<void> {
    // Focusing a field in a sheet that is still rising makes the browser scroll the sheet's frame.
    await waitForRendering(0);
    await session.typeInto(label, text);
  }

  const waitForToastToClose = (message: string): Promise<void> =>
    page.getByRole('alert').filter({ hasText: message }).waitFor({ state: 'hidden' });

  async function signIn(options?: { isPro: boolean }): Promise<string> {
    const email = await session.signIn(options);
    await waitForToastToClose(session.t('account:signIn.done'));
    return email;
  }

  try {
    await scenario.run({ ...session, capture, scrollToEnd, typeInto, waitForToastToClose, signIn });
    if (pageErrors[0]) throw pageErrors[0];
  } catch (error) {
    const variantName = layout.variants[0]?.name;
    console.error(`Scenario "${scenario.name}" (${variantName}) failed:`, pageErrors[0] ?? error);
    await capture(`failure.${scenario.name}`);
    process.exitCode = 1;
  }
  return captures;
}
