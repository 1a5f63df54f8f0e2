import { buildConfig } from '@/config/buildConfig';
import type { Ports } from '@/ports/types';

import { createArchivePorts } from './archive';
import { createAudioPorts } from './audio';
import { createBackendPorts } from './backend';
import { billing } from './billing';
import { createCameraPorts } from './camera';
import { createDocumentPorts } from './documents';
import { createMapPorts } from './map';
import { createPlatformPorts } from './platform';
import { createPortalPorts } from './portals';
import { createReminderPorts } from './reminders';
import { createSecurityPorts } from './security';

export function createPhonePorts(backendConfig = buildConfig.backend): Ports {
  const platform = createPlatformPorts();
  return {
    ...platform,
    ...createArchivePorts(),
    ...createAudioPorts(platform),
    ...createPortalPorts(platform),
    ...createBackendPorts(platform, backendConfig),
    billing,
    ...createCameraPorts(platform),
    ...createDocumentPorts(platform),
    ...createMapPorts(platform),
    ...createReminderPorts(platform),
    ...createSecurityPorts(platform),
  };
}
