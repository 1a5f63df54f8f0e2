import { readFileSync } from 'node:fs';
import { setTimeout as waitFor } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { HERMES_GLOBALS } from './hermesFeatures';
import { createNativeGlobals } from './nativeStandIns';

const LAUNCH_TIMEOUT_MS = 120_000;
/** How long start-up tasks get to run once Home is shown. */
const SETTLE_MS = 2000;
const ERROR_LOG_LEVEL = 3;

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, id: number, dependencyIds: number[]) => void;

export interface Launch {
  /** The evaluated modules, by their index in the bundle. */
  indexesBeforeHome: number[];
  indexesAfterStartupTasks: number[];
}

/** The app's timers, which `stopTimers` ends so that the process can exit. */
function createTimers() {
  const timerIds: number[] = [];
  const recordTimer =
    (startTimer: (callback: () => void, delayMs: number) => unknown) =>
    (callback: () => void, delayMs = 0): number => {
      const timerId = Number(startTimer(callback, delayMs));
      timerIds.push(timerId);
      return timerId;
    };
  return {
    timerGlobals: {
      setTimeout: recordTimer(setTimeout),
      setInterval: recordTimer(setInterval),
      requestAnimationFrame: recordTimer(setTimeout),
      clearTimeout,
      clearInterval,
      cancelAnimationFrame: clearTimeout,
    },
    stopTimers: () => timerIds.forEach(timerId => clearTimeout(timerId)),
  };
}

/**
 * Runs the Android release bundle in Node, with only the globals that Hermes has, as the launch of
 * an onboarded user with no data. Rejects if the app logs an error.
 */
export async function launchBundle(bundlePath: string): Promise<Launch> {
  const evaluatedIndexes: number[] = [];
  const errors: string[] = [];
  let indexesBeforeHome: number[] | undefined;

  const { timerGlobals, stopTimers } = createTimers();
  const context = createContext();
  for (const name of runInContext('Object.getOwnPropertyNames(globalThis)', context) as string[]) {
    if (!HERMES_GLOBALS.includes(name)) runInContext(`delete globalThis.${name}`, context);
  }
  Object.assign(context, {
    ...timerGlobals,
    ...createNativeGlobals(props => {
      if (props?.role === 'tablist') indexesBeforeHome ??= [...evaluatedIndexes];
    }),
    RN$handleException: (error: Error) => errors.push(error.stack ?? String(error)),
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LOG_LEVEL && errors.push(message),
  });

  const bundle = readFileSync(bundlePath, 'utf8');
  const modulesOffset = bundle.indexOf('\n__d(');
  runInContext(bundle.slice(0, modulesOffset), context);
  const defineModule = context.__d as DefineModule;
  let moduleCount = 0;
  context.__d = ((factory, id, dependencyIds) => {
    const index = moduleCount++;
    const recordingFactory: ModuleFactory = (...parameters) => {
      evaluatedIndexes.push(index);
      factory(...parameters);
    };
    defineModule(recordingFactory, id, dependencyIds);
  }) satisfies DefineModule;
  runInContext(bundle.slice(modulesOffset), context, bundlePath);
  if (errors.length === 0) {
    context.RN$AppRegistry.runApplication('Sihadda', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  const deadlineMs = Date.now() + LAUNCH_TIMEOUT_MS;
  while (!indexesBeforeHome && errors.length === 0 && Date.now() < deadlineMs) await waitFor(50);
  await waitFor(SETTLE_MS);
  stopTimers();
  if (errors.length > 0)
    throw new Error(`The bundle logged errors at launch:\n${errors.join('\n')}`);
  if (!indexesBeforeHome) throw new Error(`Home was not shown within ${LAUNCH_TIMEOUT_MS} ms.`);
  return { indexesBeforeHome, indexesAfterStartupTasks: evaluatedIndexes };
}
