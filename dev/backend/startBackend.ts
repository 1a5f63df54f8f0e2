import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, openSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { buildFunctions } from '../../scripts/functions/buildFunctions';
import { createEmulatorConfig, DEMO_PROJECT_ID, type EmulatorPorts } from './addresses';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 240_000;
const POLL_INTERVAL_MS = 500;

function writeFirebaseConfig(directory: string, ports: EmulatorPorts): void {
  const names = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ...Object.fromEntries(names.map(name => [name, { host: HOST, port: ports[name] }])),
    firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
    ui: { enabled: false },
  };
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators,
  };
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));
  copyFileSync('firestore.rules', path.join(directory, 'firestore.rules'));
}

/** The settings that stop the Firebase CLI from contacting any host other than loopback. */
function createOfflineEnvironment(directory: string): NodeJS.ProcessEnv {
  mkdirSync(path.join(directory, 'configstore'), { recursive: true });
  const cliState = JSON.stringify({ motd: { fetched: Date.now() } });
  writeFileSync(path.join(directory, 'configstore/firebase-tools.json'), cliState);
  return {
    XDG_CONFIG_HOME: directory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

function isRunning(child: ChildProcess): boolean {
  return child.pid !== undefined && child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(url: string, child: ChildProcess, logPath: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${url} did not answer. Java and the Firebase CLI must be on PATH; see ${logPath}.`,
  );
}

/**
 * Starts the Firebase emulators with the dev functions, and the mail inbox, all on loopback.
 * Their files replace `relativeDirectory`. Resolves to the function that stops them.
 */
export async function startBackend(
  ports: EmulatorPorts,
  relativeDirectory: string,
): Promise<() => Promise<void>> {
  const directory = path.resolve(relativeDirectory);
  rmSync(directory, { recursive: true, force: true });
  await buildFunctions('dev/functions/index.ts', path.join(directory, 'functions'));
  writeFirebaseConfig(directory, ports);
  const logPath = path.join(directory, 'backend.log');
  const logFile = openSync(logPath, 'w');
  const env = {
    ...process.env,
    ...createOfflineEnvironment(directory),
    SIHADDA_SMTP_PORT: String(ports.smtp),
    SIHADDA_MEDIA_DIRECTORY: path.join(directory, 'media'),
  };
  const startProcess = (command: string, parameters: string): ChildProcess =>
    spawn(command, parameters.split(' '), {
      cwd: directory,
      env,
      stdio: ['ignore', logFile, logFile],
    }).on('error', error => writeFileSync(logFile, `${error}\n`));

  const inbox = startProcess(
    path.resolve('node_modules/.bin/maildev'),
    `--ip ${HOST} --smtp ${ports.smtp} --web-ip ${HOST} --web ${ports.inbox}`,
  );
  const emulators = startProcess(
    'firebase',
    `emulators:start --only auth,firestore,functions --project ${DEMO_PROJECT_ID}`,
  );

  async function stopBackend(): Promise<void> {
    const runningChildren = [inbox, emulators].filter(isRunning);
    const exits = runningChildren.map(child => once(child, 'exit'));
    runningChildren.forEach(child => child.kill('SIGINT'));
    await Promise.all(exits);
  }

  try {
    await waitUntilHealthy(`http://${HOST}:${ports.inbox}/`, inbox, logPath);
    await waitUntilHealthy(`${createEmulatorConfig(ports).apiUrl}/health`, emulators, logPath);
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
