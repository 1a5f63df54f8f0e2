import type { ArchivePorts } from './archive';
import type { AudioPorts } from './audio';
import type { BackendPorts } from './backend';
import type { BillingPorts } from './billing';
import type { CameraPorts } from './camera';
import type { DocumentPorts } from './documents';
import type { MapPorts } from './map';
import type { PlatformPorts } from './platform';
import type { PortalPorts } from './portals';
import type { ReminderPorts } from './reminders';
import type { SecurityPorts } from './security';

/** Everything outside JavaScript that the app uses. Each entry point supplies one implementation. */
export type Ports = PlatformPorts &
  ArchivePorts &
  AudioPorts &
  PortalPorts &
  BackendPorts &
  BillingPorts &
  CameraPorts &
  DocumentPorts &
  MapPorts &
  ReminderPorts &
  SecurityPorts;
