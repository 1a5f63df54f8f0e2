import { readLockMode } from '@/modules/lock';
import type { Services } from '@/modules/services/services';
import { readSettings } from '@/modules/settings/settingsStore';
import type { Ports } from '@/ports/types';

import { applySyncState, readSyncState, type SyncState } from './reminderSync';

/** Serves the system's calls that arrive while no screen is mounted. */
export function registerBackgroundHandlers(
  ports: Ports,
  getServices: () => Promise<Services>,
): void {
  async function loadSyncState(): Promise<SyncState> {
    const { lang } = await readSettings(ports.keyValueStore);
    return readSyncState(await getServices(), lang, await readLockMode(ports.keyValueStore));
  }

  ports.notifications.registerBackgroundHandler(async () =>
    applySyncState(ports, await loadSyncState()),
  );
  ports.widgets.registerContentLoader(async () => (await loadSyncState()).widgetContent);
}
