import { createPhonePorts } from '@/adapters/createPhonePorts';
import { registerApp } from '@/app/registerApp';

registerApp(createPhonePorts());
