import { randomInt } from 'node:crypto';

import type { i18n } from 'i18next';
import type { Browser, Page } from 'playwright-core';

import { createI18n } from '@/i18n/createI18n';
import type { Settings } from '@/modules/settings';
import type { RootRoutes } from '@/navigation/types';
import type {} from '@dev/preview/previewHandle';
import type { EmulatorPorts } from '@dev/backend/addresses';
import { readSignInCode, seedEntitlement } from '@dev/backend/testLogins';

const ACTION_TIMEOUT_MS = 45_000;

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 360, height: 780 },
  timezoneId: 'Asia/Kolkata',
  reducedMotion: 'reduce',
} as const;

/** The preview in a fresh browser profile, and the actions of its user. */
export interface PreviewSession {
  page: Page;
  /** Translates in the session's language, as in `t('work:file.new')`. */
  t: i18n['t'];
  /** Uncaught exceptions of the page. */
  pageErrors: Error[];
  navigate<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]): Promise<void>;
  /** Presses the topmost control with this label or text. */
  press(name: string | RegExp): Promise<void>;
  typeInto(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Creates the sample work files and runs the named files of dev/sampleData, or all of them. */
  loadSampleData(areaNames?: string[]): Promise<void>;
  /** Signs in with a new address through the sign-in screen, and returns it. Needs the emulators. */
  signIn(options?: { isPro: boolean }): Promise<string>;
}

export interface SessionOptions {
  origin: string;
  settings: Partial<Settings> & Pick<Settings, 'lang'>;
  emulatorPorts?: EmulatorPorts;
}

export async function openPreviewSession(
  browser: Browser,
  { deviceScaleFactor, ...options }: SessionOptions & { deviceScaleFactor?: number },
): Promise<PreviewSession> {
  return startPreviewSession(
    await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor }),
    options,
  );
}

export async function startPreviewSession(
  page: Page,
  { origin, settings, emulatorPorts }: SessionOptions,
): Promise<PreviewSession> {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const pageErrors: Error[] = [];
  page.on('pageerror', error => pageErrors.push(error));
  const settingsJson = JSON.stringify({ hasOnboarded: true, ...settings });
  await page.addInitScript(`localStorage.settings ??= ${JSON.stringify(settingsJson)}`);
  if (emulatorPorts)
    await page.addInitScript(`localStorage.emulatorPorts = '${JSON.stringify(emulatorPorts)}'`);
  await page.goto(`${origin}/app.html`);
  await page.waitForSelector('body[data-started]').catch(error => {
    throw pageErrors[0] ?? error;
  });

  const session: PreviewSession = {
    page,
    pageErrors,
    t: createI18n(settings.lang).t,
    navigate: async (name, params) => {
      await page.waitForFunction(() => window.sihadda.navigation.isReady());
      await page.evaluate(route => window.sihadda.navigation.navigate(route as never), {
        name,
        params,
      });
    },
    press: name =>
      page
        .getByText(name, { exact: true })
        .or(page.getByLabel(name, { exact: true }))
        .locator('xpath=ancestor-or-self::*[@tabindex][1]')
        .filter({ visible: true })
        .last()
        .click(),
    typeInto: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    waitForText: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
    loadSampleData: areaNames =>
      page.evaluate(names => window.sihadda.loadSampleData(names), areaNames),
    signIn: async options => {
      if (!emulatorPorts) throw new Error('signIn needs emulatorPorts.');
      const { t, navigate, typeInto, press, waitForText } = session;
      const email = `lekhpal${randomInt(1e6)}@sihadda.test`;
      if (options?.isPro) await seedEntitlement(emulatorPorts, email);
      await navigate('SignIn');
      await typeInto(t('account:signIn.email'), email);
      await press(t('account:signIn.sendCode'));
      await waitForText(t('account:signIn.resend'));
      await typeInto(t('account:signIn.code'), await readSignInCode(emulatorPorts, email));
      await waitForText(t('account:signIn.done'));
      return email;
    },
  };
  return session;
}
