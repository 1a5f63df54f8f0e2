import type { Ports } from '@/ports/types';

import { createArchivePorts } from './archive';
import { createAudioPorts } from './audio';
import { createCameraPorts } from './camera';
import { createDocumentPorts } from './documents';
import { createMapPorts } from './map';
import { createPlatformPorts } from './platform';
import { createReminderPorts } from './reminders';
import { createSecurityPorts } from './security';

export function createPhonePorts(): Ports {
  const platform = createPlatformPorts();
  return {
    ...platform,
    ...createArchivePorts(),
    ...createAudioPorts(platform),
    ...createCameraPorts(platform),
    ...createDocumentPorts(platform),
    ...createMapPorts(platform),
    ...createReminderPorts(platform),
    ...createSecurityPorts(platform),
  };
}
