import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createServiceLoader } from '@/app/createServiceLoader';
import { SETTINGS_KEY, type Settings } from '@/modules/settings';
import { ConfirmDialog } from '@dev/standIns/ConfirmDialog';
import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';
import { DateTimeDialog } from '@dev/standIns/DateTimeDialog';
import { FakeBilling } from '@dev/standIns/FakeBilling';

import { createFakeAudioPorts } from '../fakes/audio';
import { createFakeBackendPorts } from '../fakes/backend';
import { createFakeCameraPorts } from '../fakes/camera';
import { createFakeDocumentPorts } from '../fakes/documents';
import { createFakeMapPorts } from '../fakes/map';
import { createFakePortalPorts } from '../fakes/portals';
import { createFakeReminderPorts } from '../fakes/reminders';
import { createFakeSecurityPorts } from '../fakes/security';
import { addCleanup, createTestPlatform } from './createTestServices';

function createTestPorts() {
  const platform = { ...createTestPlatform(), ConfirmDialog, DateTimeDialog };
  return {
    ...platform,
    ...createStandInArchivePorts(platform),
    ...createFakeAudioPorts(platform),
    ...createFakePortalPorts(platform),
    ...createFakeBackendPorts(platform),
    ...createFakeCameraPorts(platform),
    ...createFakeDocumentPorts(platform),
    ...createFakeMapPorts(platform),
    ...createFakeReminderPorts(platform),
    ...createFakeSecurityPorts(platform),
    billing: new FakeBilling(platform),
  };
}

interface RenderOptions {
  /** Merged over English with onboarding done. Null is a fresh install. */
  settings?: Partial<Settings> | null;
  now?: Date;
  /** Stores data or sets up fakes before the first render. */
  prepare?: (services) => unknown;
}

/** Mounts the whole app on an empty install, with real SQLite, files, Skia and document worker. */
export async function renderApp({ settings = {}, now, prepare }: RenderOptions = {}) {
  const ports = createTestPorts();
  if (now) ports.clock.set(now);
  if (settings) {
    const json = JSON.stringify({ lang: 'en', hasOnboarded: true, ...settings });
    await ports.keyValueStore.setItem(SETTINGS_KEY, json);
  }

  async function launch(beforeRender?: RenderOptions['prepare']) {
    const getServices = createServiceLoader(ports);
    const services = await getServices();
    await beforeRender?.(services);
    const navigationRef = createNavigationContainerRef();
    const hideSplash = jest.spyOn(ports, 'hideSplash').mockClear();
    render(<App ports={ports} getServices={getServices} navigationRef={navigationRef} />);
    await waitFor(() => expect(hideSplash).toHaveBeenCalled());
    await act(async () => {});
    return { services, navigationRef };
  }

  async function kill() {
    ports.disk.closeConnections();
    await cleanupAsync();
    await ports.closeDocumentWorker();
  }

  addCleanup(kill);
  const app = {
    ports,
    ...(await launch(prepare)),
    navigate: async (name: string, params?: object) => {
      await waitFor(() => expect(app.navigationRef.isReady()).toBe(true));
      await act(async () => app.navigationRef.navigate(name, params));
    },
    /** Kills the process, so that nothing unsaved gets saved, and launches again. */
    relaunch: async () => {
      await kill();
      Object.assign(app, await launch());
    },
  };
  return app;
}
