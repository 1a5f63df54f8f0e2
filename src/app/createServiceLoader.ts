import { createI18n } from '@/i18n/createI18n';
import { recoverOrphanFiles } from '@/modules/items/recoverOrphanFiles';
import { openServices, type Services, TEMPORARY_DIRECTORY } from '@/modules/services';
import { readSettings } from '@/modules/settings/settingsStore';
import type { Ports } from '@/ports/types';

async function startServices(ports: Ports): Promise<Services> {
  // First, because it frees space that the database may need.
  await ports.files.remove(TEMPORARY_DIRECTORY);
  const services = await openServices(ports);
  const { lang } = await readSettings(ports.keyValueStore);
  // A failure, such as a full disk, must not stop the launch: the next launch tries again.
  await recoverOrphanFiles(services, createI18n(lang).t('recoveredFile')).catch(console.warn);
  return services;
}

/** The UI and the background handlers share one start-up per process. A failed one is retried. */
export function createServiceLoader(ports: Ports): () => Promise<Services> {
  let startup: Promise<Services> | undefined;
  return () => {
    startup ??= startServices(ports).catch(error => {
      startup = undefined;
      throw error;
    });
    return startup;
  };
}
