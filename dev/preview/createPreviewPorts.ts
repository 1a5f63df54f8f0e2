import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';
import { FakeBilling } from '@dev/standIns/FakeBilling';

import { createPreviewAudioPorts } from './audio';
import { createPreviewBackendPorts } from './backend';
import { createPreviewCameraPorts } from './camera';
import { createPreviewDocumentPorts } from './documents';
import { createPreviewMapPorts } from './map';
import type { PreviewPlatformPorts } from './platform';
import { createPreviewPortalPorts } from './portals';
import { createPreviewReminderPorts } from './reminders';
import { createPreviewSecurityPorts } from './security';

export type PreviewPorts = PreviewPlatformPorts &
  ReturnType<typeof createStandInArchivePorts> &
  ReturnType<typeof createPreviewAudioPorts> &
  ReturnType<typeof createPreviewPortalPorts> &
  ReturnType<typeof createPreviewBackendPorts> &
  ReturnType<typeof createPreviewCameraPorts> &
  ReturnType<typeof createPreviewDocumentPorts> &
  ReturnType<typeof createPreviewMapPorts> &
  ReturnType<typeof createPreviewReminderPorts> &
  ReturnType<typeof createPreviewSecurityPorts> & { billing: FakeBilling };

export function createPreviewPorts(platform: PreviewPlatformPorts): PreviewPorts {
  return {
    ...platform,
    ...createStandInArchivePorts(platform),
    ...createPreviewAudioPorts(platform),
    ...createPreviewPortalPorts(platform),
    ...createPreviewBackendPorts(platform),
    ...createPreviewCameraPorts(platform),
    ...createPreviewDocumentPorts(platform),
    ...createPreviewMapPorts(platform),
    ...createPreviewReminderPorts(platform),
    ...createPreviewSecurityPorts(platform),
    billing: new FakeBilling(platform),
  };
}
