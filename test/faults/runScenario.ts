import { isDeepStrictEqual } from 'node:util';

import { createEmail } from '../backend/startTestServer';
import { createRandom, type Random } from '../fixtures/scan/random';
import type { Action, ActionContext, Transfers } from './actions';
import { type Fault, NETWORK_FAULT_KINDS, STORAGE_FAULT_KINDS } from './createFaultyDevice';
import { createTestPhone, RECOVERED_TITLE, type TestPhone } from './createTestPhone';
import { EDIT_ACTIONS } from './editActions';
import { expectNothingHidden, expectOpenAndSearchable } from './expectations';
import { getContentKey, type PhoneState, readPhoneState } from './readPhoneState';
import { SAVE_ACTIONS } from './saveActions';
import { TRANSFER_ACTIONS } from './transferActions';

const ACTION_GROUPS = [SAVE_ACTIONS, EDIT_ACTIONS, EDIT_ACTIONS, TRANSFER_ACTIONS];

interface Scenario {
  random: Random;
  /** The number of steps in the latest complete run of each action. */
  stepCounts: Map<string, number>;
  /** The hash of every file that any phone has held. */
  knownHashes: Set<string | null>;
  log: string[];
}

/** An action's first run has no fault, and shows how many steps it takes. */
function chooseFault(
  { random, stepCounts }: Scenario,
  name: string,
  usesNetwork = false,
): Fault | null {
  const lastIndex = (stepCounts.get(name) ?? 0) - 1;
  if (lastIndex < 0 || random.getFloat(0, 1) < 0.5) return null;
  // A long action changes the user's data only near its end.
  const firstIndex = random.pick([0, Math.max(0, lastIndex - 12)]);
  return {
    kind: random.pick([...STORAGE_FAULT_KINDS, ...(usesNetwork ? NETWORK_FAULT_KINDS : [])]),
    stepIndex: random.getInteger(firstIndex, lastIndex),
  };
}

async function runSteps(scenario: Scenario, phone: TestPhone, name: string, fault, operation) {
  scenario.log.push(
    `${phone.name}: ${name}${fault ? `, ${fault.kind} at step ${fault.stepIndex}` : ''}`,
  );
  const outcome = await phone.device.runWithFault(fault, operation);
  if (!outcome.faultKind) scenario.stepCounts.set(name, outcome.stepCount);
  return outcome;
}

/** Launches until a launch meets no fault. */
async function relaunch(
  scenario: Scenario,
  phone: TestPhone,
  launchName: string,
  isPowerLost: boolean,
) {
  await phone.device.stopProcess({ isPowerLost });
  if (isPowerLost) scenario.log.push(`${phone.name}: loses power`);
  const fault = chooseFault(scenario, launchName);
  const { faultKind } = await runSteps(scenario, phone, launchName, fault, phone.launch);
  if (faultKind) await relaunch(scenario, phone, launchName, faultKind === 'powerLoss');
}

/** A launch may recover the file that an interrupted action was saving, and never an older one. */
function omitRecoveredFiles(
  { knownHashes }: Scenario,
  before: PhoneState,
  state: PhoneState,
): PhoneState {
  return Object.fromEntries(
    Object.entries(state).filter(
      ([id, entry]) =>
        id in before || entry.title !== RECOVERED_TITLE || knownHashes.has(entry.sha256),
    ),
  );
}

/** A confirmed action has its whole effect, a refused one none, and a killed one either. */
async function performAction(
  scenario: Scenario,
  { phone, state: before }: ActionContext,
  name: string,
  action: Action,
): Promise<PhoneState> {
  const fault = chooseFault(scenario, name, action.usesNetwork);
  const { faultKind, isConfirmed } = await runSteps(scenario, phone, name, fault, () =>
    action.run(phone.services),
  );
  const launchName = `launch after ${name}`;
  const isInterrupted = !phone.device.isRunning() || !!action.isFinishedAtLaunch;
  if (isInterrupted) await relaunch(scenario, phone, launchName, faultKind === 'powerLoss');
  else if (scenario.random.getFloat(0, 1) < 0.2) await relaunch(scenario, phone, launchName, true);
  await action.recordTransfer?.();

  const state = await readPhoneState(phone);
  const after =
    isInterrupted && action.savesFile ? omitRecoveredFiles(scenario, before, state) : state;
  if (isConfirmed || (isInterrupted && !isDeepStrictEqual(after, before)))
    action.expectResult(before, after);
  else expect(after).toEqual(before);

  await expectNothingHidden(phone, state);
  const changedEntries = [...Object.entries(before), ...Object.entries(state)].filter(
    ([id]) => !isDeepStrictEqual(before[id], state[id]),
  );
  await expectOpenAndSearchable(phone, state, changedEntries);
  for (const [id, entry] of Object.entries(state)) {
    phone.knownContentKeys.add(getContentKey(id, entry));
    scenario.knownHashes.add(entry.sha256);
  }
  return state;
}

function createPickers(random: Random, state: PhoneState) {
  const pickId: ActionContext['pickId'] = predicate =>
    random.pick(Object.keys(state).filter(id => predicate(state[id])));
  const pickWorkFileId = () =>
    random.pick([null, pickId(entry => entry.kind === 'workFile' && !entry.isDeleted) ?? null]);
  return { pickId, pickWorkFileId };
}

/** Two phones of one account, whose clocks differ by days. */
async function createPhones(server, fonts) {
  const email = createEmail();
  await server.grantEntitlement(email);
  return [
    await createTestPhone(server, {
      name: 'A',
      email,
      fonts,
      startTime: new Date('2027-01-14T05:00:00.000Z'),
    }),
    await createTestPhone(server, {
      name: 'B',
      email,
      fonts,
      startTime: new Date('2027-01-10T05:00:00.500Z'),
    }),
  ];
}

/** Performs random actions under random faults. A failure's message ends with all that was done. */
export async function runScenario(server, { seed, actionCount, fonts }) {
  const random = createRandom(seed);
  const scenario: Scenario = { random, stepCounts: new Map(), knownHashes: new Set(), log: [] };
  const transfers: Transfers = { zipExports: [], snapshots: new Map(), shares: [] };
  const phones = await createPhones(server, fonts);
  const states = new Map<TestPhone, PhoneState>(phones.map(phone => [phone, {}]));
  let wordCount = 0;
  const createWord = () => `w${String(wordCount++).padStart(5, '0')}`;

  try {
    for (let performedCount = 0; performedCount < actionCount;) {
      const phone = random.pick(phones);
      const state = states.get(phone)!;
      const context = {
        phone,
        state,
        transfers,
        random,
        createWord,
        ...createPickers(random, state),
      };
      const [name, createAction] = random.pick(Object.entries(random.pick(ACTION_GROUPS)));
      const action = await createAction(context);
      if (!action) continue;
      states.set(phone, await performAction(scenario, context, name, action));
      performedCount++;
    }
    for (const [phone, state] of states)
      await expectOpenAndSearchable(phone, state, Object.entries(state));
  } catch (error) {
    throw new Error(`${error.stack}\n\nSeed ${seed} performed:\n${scenario.log.join('\n')}`);
  }
}
