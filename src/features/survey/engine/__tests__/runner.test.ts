import { AppError } from '@/domain/AppError';
import { Install } from '@dev/survey/Install';
import { acceptMacro, createPassJob, runConfirming } from '@dev/survey/SurveyRig';

import {
  confirmConstants,
  createRunner,
  listGatas,
  resolveGata,
  resolveGataValues,
  saveMacro,
  updateJob,
} from '..';
import {
  choose,
  click,
  draft,
  draftCropMacro,
  EMPLOYEE_CODE,
  GRAM,
  lockShowing,
  OPEN,
  SAVE,
  showCrops,
  showGata,
  type,
  WHEAT,
} from './recordings';

const createObstacle = (kind, text = '') => ({ status: 'obstacle', kind, text, heldIndex: null });

/** Answers the scripts for the one-form crop macro. `overrides` replace the answer to a press. */
function createFakePortal() {
  const portal = {
    employeeCode: EMPLOYEE_CODE,
    lockedNumbers: [] as string[],
    enteredValues: [] as string[],
    overrides: {} as Record<string, () => unknown>,
    alterRows: rows => rows,
    runInEveryDocument: async () => undefined,
    run: async ({ name }, input, { signal } = {}) => {
      if (signal?.aborted) throw new AppError('cancelled', 'Cancelled.');
      return answers[name]?.(input) ?? null;
    },
  };
  let no = '';
  let form = {};
  let rows = [];
  const answers = {
    surveyEntry: () => ({ status: 'found', index: 0, path: '/' }),
    surveyRead: () => ({
      status: 'read',
      reading: {
        shownTexts: [...showGata(no, portal.employeeCode), ...showCrops(rows)],
        codes: [],
      },
    }),
    surveyAct: ({
      control: {
        names: [name],
        row,
      },
      value,
    }) => {
      if (row) [no, rows] = [row.text, []];
      if (value) portal.enteredValues.push(value);
      if (value) form = { ...form, [name === 'फसल' ? 'crop' : 'area']: value };
      if (name === 'सुरक्षित करें') rows = portal.alterRows([...rows, form]);
      if (name === 'लॉक करें') portal.lockedNumbers.push(no);
      return portal.overrides[name]?.() ?? { status: 'done', matchCount: 1 };
    },
    surveySuccess: () => portal.overrides.success?.() ?? { status: 'shown' },
  };
  return portal;
}

async function setUp(
  valuesByGata = [[WHEAT], [GRAM]],
  { passKind = 'survey', macro = draftCropMacro(), ...changes } = {},
) {
  const services = await new Install().launch();
  const rows = valuesByGata.flatMap((values, index) =>
    values.map(row => ({ no: String(21 + index), code: null, values: row })),
  );
  const job = await createPassJob(services, passKind, rows, changes);
  await saveMacro(services, {
    passKind,
    landKind: '',
    macro: { ...macro, recordedJobId: job.id, isReviewed: true },
  });
  const portal = createFakePortal();
  const runner = createRunner({ services, session: portal, jobId: job.id });
  const readGatas = async () => listGatas(services.database, job.id);
  const readStates = async () => (await readGatas()).map(({ state }) => state);
  const readFirstFailure = async () => (await readGatas())[0].failure;
  return { services, job, portal, runner, readGatas, readStates, readFirstFailure };
}

function recordQuestions(runner) {
  const questions = [];
  runner.store.subscribe(({ phase }) => phase.status === 'confirming' && questions.push(phase));
  return questions;
}

describe('the first replayed gata', () => {
  it('is not locked unless the user confirms it', async () => {
    const { runner, portal } = await setUp();
    runner.store.subscribe(({ phase }) => phase.status === 'confirming' && runner.pause());

    await runner.start();

    expect(portal.lockedNumbers).toEqual([]);
  });

  it('waits again after a pause if no step chooses the village', async () => {
    const { runner, portal } = await setUp();
    portal.overrides.success = () => void runner.pause();
    await runConfirming(runner);
    const questions = recordQuestions(runner);

    await runConfirming(runner);

    expect(questions.map(({ gata }) => gata.no)).toEqual(['22']);
  });

  it('is the only one that waits, and shows what the portal holds', async () => {
    const { runner } = await setUp();
    const questions = recordQuestions(runner);

    await runConfirming(runner);

    expect(questions.map(({ values }) => values.map(({ shown }) => shown))).toEqual([
      ['21', 'गेहूँ', '0.4'],
    ]);
  });
});

describe('a fill-only run', () => {
  it('locks nothing', async () => {
    const { runner, portal, readStates } = await setUp(undefined, { isFillOnly: true });

    await runConfirming(runner);

    expect([await readStates(), portal.lockedNumbers]).toEqual([['filled', 'filled'], []]);
  });

  it('does not confirm the locks of a later run', async () => {
    const { services, job, runner } = await setUp(undefined, { isFillOnly: true });
    await runConfirming(runner);
    await updateJob(services, job.id, { isFillOnly: false });
    const questions = recordQuestions(runner);

    await runConfirming(runner);

    expect(questions).toHaveLength(1);
  });
});

describe('a gata fails, unlocked,', () => {
  it("with the portal's message when it is refused", async () => {
    const { runner, portal, readFirstFailure } = await setUp();
    portal.overrides.success = () => createObstacle('rejected', 'गाटा वादग्रस्त है');

    await runConfirming(runner);

    expect(await readFirstFailure()).toEqual({ kind: 'rejected', message: 'गाटा वादग्रस्त है' });
  });

  it("when the portal shows each crop with the other's area", async () => {
    const { runner, portal, readFirstFailure } = await setUp([[WHEAT, GRAM]]);
    portal.alterRows = rows =>
      rows.map((row, index) => ({ ...row, area: index === 0 ? '0.1' : '0.4' }));

    await runConfirming(runner);

    expect([(await readFirstFailure()).kind, portal.lockedNumbers]).toEqual(['valueMismatch', []]);
  });

  it('when it has a value that no step enters', async () => {
    const { runner, readFirstFailure } = await setUp([[{ ...WHEAT, सिंचित: 'हाँ' }]]);

    await runConfirming(runner);

    expect(await readFirstFailure()).toEqual({ kind: 'columnUnrecorded', column: 'सिंचित' });
  });

  it('when the portal has filled in another crop than the one that was left as it was', async () => {
    const lock = lockShowing([...showGata('12'), ...showCrops([WHEAT])]);
    const macro = draft([OPEN, type('क्षेत्रफल', '0.4'), SAVE, lock]);
    const { runner, portal, readFirstFailure } = await setUp([[WHEAT]], { macro });
    portal.alterRows = rows => rows.map(row => ({ ...row, crop: 'चना' }));

    await runConfirming(runner);

    expect(await readFirstFailure()).toMatchObject({ kind: 'valueMismatch', shown: 'चना' });
  });

  it('when the list lacks a column that a step needs', async () => {
    const { runner, readFirstFailure } = await setUp([[{ crop: 'गेहूँ' }]]);

    await runConfirming(runner);

    expect(await readFirstFailure()).toEqual({ kind: 'valueInvalid', column: 'area' });
  });

  it("when its holders' shares do not sum to 1", async () => {
    const rows = [{ share: '1/2' }, { share: '1/3' }];
    const { runner, readFirstFailure } = await setUp([rows], { passKind: 'ansh' });

    await runConfirming(runner);

    expect(await readFirstFailure()).toEqual({ kind: 'shareSumInvalid' });
  });
});

describe('the run pauses', () => {
  it('after three failures in a row', async () => {
    const { runner, portal, readStates } = await setUp(Array(4).fill([WHEAT]));
    portal.overrides['सुरक्षित करें'] = () => createObstacle('rejected', 'अमान्य');

    const { reason } = await runConfirming(runner);

    expect([reason, await readStates()]).toEqual([
      'repeatedFailures',
      ['failed', 'failed', 'failed', 'queued'],
    ]);
  });

  it('when the portal shows another number of rows', async () => {
    const { runner, portal } = await setUp();
    portal.alterRows = rows => [...rows, GRAM];

    expect(await runConfirming(runner)).toMatchObject({
      reason: 'rowCountMismatch',
      gata: { no: '21' },
    });
  });

  it("when the portal shows a code that only begins with the pass's", async () => {
    const { runner, portal } = await setUp();
    portal.employeeCode = `${EMPLOYEE_CODE}7`;

    expect(await runConfirming(runner)).toMatchObject({
      reason: 'wrongEmployee',
      message: 'E10427',
    });
  });

  it('before the lock when the pass ends during a gata', async () => {
    const { services, runner, portal } = await setUp();
    portal.overrides['सुरक्षित करें'] = () => void services.ports.clock.set(new Date('2100-01-02'));

    const { reason } = await runConfirming(runner);

    expect([reason, portal.lockedNumbers]).toEqual(['passEnded', []]);
  });

  it('after the lock under way when the connection is lost', async () => {
    const { services, runner, portal, readStates } = await setUp();
    portal.overrides['लॉक करें'] = () => void services.ports.network.setOnline(false);

    const { reason } = await runConfirming(runner);

    expect([reason, await readStates()]).toEqual(['offline', ['locked', 'queued']]);
  });

  it('at a kind of land that has no macro', async () => {
    const { runner } = await setUp([[WHEAT], [{ landKind: 'परती' }]]);

    expect(await runConfirming(runner)).toMatchObject({
      reason: 'macroMissing',
      gata: { no: '22' },
    });
  });
});

describe('a lock', () => {
  it('is marked pending before it is sent', async () => {
    const { runner, portal, readGatas } = await setUp([[WHEAT]]);
    let gatasAtLock;
    portal.overrides['लॉक करें'] = () => void (gatasAtLock = readGatas());

    await runConfirming(runner);

    expect(await gatasAtLock).toMatchObject([{ isLockPending: true }]);
  });

  it('keeps the common values that it was sent with', async () => {
    const { services, job, runner, readGatas } = await setUp([[{ area: '0.4' }]], {
      commonValues: { crop: 'गेहूँ' },
    });
    await runConfirming(runner);

    const editedJob = { ...job, commonValues: { crop: 'चना', टिप्पणी: 'बाद में' } };
    await updateJob(services, job.id, editedJob);

    expect(resolveGataValues(editedJob, (await readGatas())[0]).rows).toEqual([WHEAT]);
  });

  it.each([
    ['no answer', createObstacle('controlMissing')],
    ['a server error', createObstacle('rejected', 'Internal server error')],
    ['an error after a 500 answer', createObstacle('serverError', 'त्रुटि')],
    ['the login page', createObstacle('login')],
  ])('that meets %s is not sent again on resuming', async (_, obstacle) => {
    const { runner, portal } = await setUp();
    portal.overrides.success = () => obstacle;
    await runConfirming(runner);

    const { reason } = await runConfirming(runner);

    expect([reason, portal.lockedNumbers]).toEqual(['lockUncertain', ['21']]);
  });

  it('that the user has found on the portal lets the run go on', async () => {
    const { services, runner, portal, readStates } = await setUp();
    portal.overrides.success = () => createObstacle('controlMissing');
    const { gata } = await runConfirming(runner);
    portal.overrides = {};

    await resolveGata(services, gata.id, true);
    await runConfirming(runner);

    expect([await readStates(), portal.lockedNumbers]).toEqual([
      ['locked', 'locked'],
      ['21', '22'],
    ]);
  });
});

describe('a macro that was recorded for another job', () => {
  async function setUpReuse(villageStep) {
    const setup = await setUp();
    const macro = acceptMacro(draftCropMacro([villageStep]));
    const stored = await saveMacro(setup.services, { passKind: 'survey', landKind: '', macro });
    return { ...setup, stored };
  }

  it.each([
    ['a list', choose('ग्राम', 'रामपुर')],
    ['a link', click('रामपुर')],
  ])('enters nothing while the village that it takes from %s is unconfirmed', async (_, step) => {
    const { runner, portal } = await setUpReuse(step);

    const phase = await runConfirming(runner);

    expect([phase.reason, portal.enteredValues]).toEqual(['constantsUnconfirmed', []]);
  });

  it('runs once its constants are confirmed', async () => {
    const { services, job, stored, runner, portal } = await setUpReuse(choose('ग्राम', 'रामपुर'));
    await confirmConstants(services, job.id, stored);

    await runConfirming(runner);

    expect(portal.lockedNumbers).toEqual(['21', '22']);
  });
});

it('gives each kind of land in one list its own macro', async () => {
  const { services, job, runner, portal } = await setUp([[{ ...WHEAT, landKind: 'परती' }], [GRAM]]);
  const macro = acceptMacro(draftCropMacro([choose('सूची', 'परती गाटे')]));
  await saveMacro(services, {
    passKind: 'survey',
    landKind: 'परती',
    macro: { ...macro, recordedJobId: job.id },
  });

  await runConfirming(runner);

  expect(portal.enteredValues).toEqual(['परती गाटे', 'गेहूँ', '0.4', 'चना', '0.1']);
});

describe('a review', () => {
  function setUpReview(values, changes) {
    const steps = [
      OPEN,
      choose('Decision', 'Approve'),
      type('Remark', 'सही है'),
      lockShowing(showGata('12')),
    ];
    return setUp([[values]], {
      passKind: 'reviewer',
      macro: acceptMacro(draft(steps, [{}], 'reviewer')),
      ...changes,
    });
  }

  function runDeciding(runner, decision: string) {
    runner.store.subscribe(({ phase }) => phase.status === 'deciding' && runner.decide(decision));
    return runConfirming(runner);
  }

  it('sends another decision without the remark of the recorded one', async () => {
    const { runner, portal } = await setUpReview({}, {});

    await runDeciding(runner, 'Reject');

    expect(portal.enteredValues).toEqual(['Reject']);
  });

  it.each([
    ["asks by default, despite the record's own cell", { decision: 'Hold' }, {}, 'Reject'],
    ["can use the record's own cell", { decision: 'Hold' }, { stopsOnPhotos: false }, 'Hold'],
    [
      'never uses a common value',
      {},
      { stopsOnPhotos: false, commonValues: { decision: 'Hold' } },
      'Reject',
    ],
  ])('%s', async (_, values, changes, expected) => {
    const { runner, portal } = await setUpReview(values, changes);

    await runDeciding(runner, 'Reject');

    expect(portal.enteredValues).toEqual([expected]);
  });
});
