// The entry of debug builds. A stand-in for a service that a developer's phone cannot reach is
// handed in here, so that release bundles never contain it.
import { createPhonePorts } from '@/adapters/createPhonePorts';
import { registerApp } from '@/app/registerApp';

import { createEmulatorConfig, DEFAULT_PORTS } from './backend/addresses';
import { FakeBilling } from './standIns/FakeBilling';

const ports = createPhonePorts(createEmulatorConfig(DEFAULT_PORTS));
registerApp({ ...ports, billing: new FakeBilling(ports) });
