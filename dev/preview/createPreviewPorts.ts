import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';

import { createPreviewAudioPorts } from './audio';
import { createPreviewCameraPorts } from './camera';
import { createPreviewDocumentPorts } from './documents';
import { createPreviewMapPorts } from './map';
import type { PreviewPlatformPorts } from './platform';
import { createPreviewReminderPorts } from './reminders';
import { createPreviewSecurityPorts } from './security';

export type PreviewPorts = PreviewPlatformPorts &
  ReturnType<typeof createStandInArchivePorts> &
  ReturnType<typeof createPreviewAudioPorts> &
  ReturnType<typeof createPreviewCameraPorts> &
  ReturnType<typeof createPreviewDocumentPorts> &
  ReturnType<typeof createPreviewMapPorts> &
  ReturnType<typeof createPreviewReminderPorts> &
  ReturnType<typeof createPreviewSecurityPorts>;

export function createPreviewPorts(platform: PreviewPlatformPorts): PreviewPorts {
  return {
    ...platform,
    ...createStandInArchivePorts(platform),
    ...createPreviewAudioPorts(platform),
    ...createPreviewCameraPorts(platform),
    ...createPreviewDocumentPorts(platform),
    ...createPreviewMapPorts(platform),
    ...createPreviewReminderPorts(platform),
    ...createPreviewSecurityPorts(platform),
  };
}
