import type { BackendConfig } from '@/ports/backend';

export const DEMO_PROJECT_ID = 'demo-sihadda';

/** The ports of `npm run dev`. Tests use free ports instead. */
export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  smtp: 1025,
  inbox: 1080,
};

export type EmulatorPorts = typeof DEFAULT_PORTS;

/** An Android phone reaches these addresses after `adb reverse` of the auth, firestore and functions ports. */
export function createEmulatorConfig(ports: EmulatorPorts): BackendConfig {
  return {
    apiKey: 'demo-key',
    projectId: DEMO_PROJECT_ID,
    apiUrl: `http://127.0.0.1:${ports.functions}/${DEMO_PROJECT_ID}/asia-south1/api`,
    emulators: { host: '127.0.0.1', authPort: ports.auth, firestorePort: ports.firestore },
  };
}
