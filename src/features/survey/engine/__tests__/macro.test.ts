import { canRunMacro, listMacroProblems } from '../macro/macroProblems';
import { planChecks } from '../macro/planChecks';
import { hasEmployeeCode } from '../macro/steps';
import { hasSeenLock } from '../record/draftMacro';
import {
  choose,
  click,
  draft,
  draftCropMacro,
  EMPLOYEE_CODE,
  enterCrop,
  GRAM,
  lockShowing,
  OPEN,
  SAVE,
  showCrops,
  showGata,
  showTexts,
  type,
  WHEAT,
} from './recordings';

const LOCK = lockShowing([...showGata('12'), ...showCrops([WHEAT])]);
const TWO_CROP_LOCK = lockShowing([...showGata('12'), ...showCrops([WHEAT, GRAM])]);

function listRepeats({ steps }) {
  return steps.map(({ target, repeat }) => `${target.name}: ${repeat}`);
}

describe('a draft', () => {
  it('binds the values that the list has, and leaves the others to the user', () => {
    const { steps } = draft([choose('सत्र', 'रबी'), OPEN, ...enterCrop(WHEAT), SAVE, LOCK]);

    expect(steps.map(({ binding }) => binding?.column)).toEqual([
      undefined,
      undefined,
      'crop',
      'area',
      undefined,
      undefined,
    ]);
  });

  it('treats a tapped tile that names the crop as a choice', () => {
    const { steps } = draft([OPEN, click('गेहूँ'), SAVE, LOCK]);

    expect(steps[1]).toMatchObject({ action: 'choose', value: 'गेहूँ', binding: { column: 'crop' } });
  });

  it('marks the press before a confirmation as the lock', () => {
    const confirmation = click('हाँ', { dialog: 'लॉक करें?', messages: LOCK.messages });
    const macro = draft([OPEN, SAVE, { ...LOCK, messages: [] }, confirmation]);

    expect([macro.lockStepId, macro.success?.stepId]).toEqual([3, 4]);
  });

  it('does not take the press under a lingering success message for the lock', () => {
    const macro = draft([OPEN, SAVE, LOCK, click('बंद करें', { messages: LOCK.messages })]);

    expect([macro.lockStepId, macro.success?.stepId]).toEqual([3, 3]);
  });

  it('folds two crops and the press between them', () => {
    const steps = [
      OPEN,
      ...enterCrop(WHEAT),
      SAVE,
      click('और फसल'),
      ...enterCrop(GRAM),
      SAVE,
      TWO_CROP_LOCK,
    ];

    expect(listRepeats(draft(steps, [WHEAT, GRAM]))).toEqual([
      'खोलें: once',
      'फसल: eachRow',
      'क्षेत्रफल: eachRow',
      'सुरक्षित करें: eachRow',
      'और फसल: betweenRows',
      'लॉक करें: once',
    ]);
  });

  it('begins each row with a press that also preceded the first', () => {
    const enterRow = row => [click('नई फसल'), ...enterCrop(row), SAVE];
    const macro = draft(
      [OPEN, ...enterRow(WHEAT), ...enterRow(GRAM), TWO_CROP_LOCK],
      [WHEAT, GRAM],
    );

    expect(macro.steps.map(({ repeat }) => repeat)).toEqual([
      'once',
      'eachRow',
      'eachRow',
      'eachRow',
      'eachRow',
      'once',
    ]);
  });

  it('saves once after rows that each have their own fields', () => {
    const steps = [
      OPEN,
      ...enterCrop(WHEAT),
      click('पंक्ति जोड़ें'),
      ...enterCrop(GRAM, { index: 1 }),
      SAVE,
      TWO_CROP_LOCK,
    ];

    expect(draft(steps, [WHEAT, GRAM]).steps.slice(1, 5)).toMatchObject([
      { repeat: 'eachRow', isIndexedByRow: true },
      { repeat: 'eachRow', isIndexedByRow: true },
      { repeat: 'betweenRows' },
      { repeat: 'once' },
    ]);
  });

  it('repeats by row a field that only the second row needed', () => {
    const secondRow = [
      choose('फसल', 'चना', { index: 1 }),
      choose('साधन', 'नहर', { index: 1 }),
      type('क्षेत्रफल', '0.1', { index: 1 }),
    ];
    const { steps } = draft(
      [OPEN, ...enterCrop(WHEAT), ...secondRow, SAVE, TWO_CROP_LOCK],
      [WHEAT, GRAM],
    );

    expect(steps[2]).toMatchObject({
      target: { name: 'साधन', index: 0 },
      repeat: 'eachRow',
      isIndexedByRow: true,
    });
  });

  it('stores nothing from a page but the locations that show the recorded values', () => {
    const lock = lockShowing([...LOCK.shownTexts, ...showTexts({ खातेदार: 'खातेदार क' })]);

    expect(JSON.stringify(draft([OPEN, ...enterCrop(WHEAT), SAVE, lock]))).not.toContain('खातेदार');
  });

  it('offers no employee code that the user typed', () => {
    expect(draft([OPEN, type('टिप्पणी', EMPLOYEE_CODE), SAVE, LOCK]).employeeCodeCandidates).toEqual(
      [],
    );
  });
});

describe('the problems of a macro', () => {
  const listProblems = macro => listMacroProblems(macro, 'survey');

  it('are none when the page of the lock shows the gata and every value', () => {
    expect(listProblems(draftCropMacro())).toEqual([]);
  });

  it('include a value that is neither bound nor constant', () => {
    const macro = draft([choose('सत्र', 'रबी'), OPEN, ...enterCrop(WHEAT), SAVE, LOCK]);

    expect(listProblems(macro)).toEqual([{ kind: 'valueUnbound', stepId: 1 }]);
  });

  it("include an area that only the gata's total happens to equal", () => {
    const total = showTexts({ 'कुल क्षेत्रफल': '0.4000' });
    const lock = lockShowing([...showGata('12'), ...total, ...showTexts({ फसल: 'गेहूँ' })]);
    const macro = draft([OPEN, ...enterCrop(WHEAT), { ...SAVE, shownTexts: total }, lock]);

    expect(listProblems(macro)).toEqual([{ kind: 'valueUnverified', stepId: 3 }]);
  });

  it('include values that were listed only before the portal received them', () => {
    const save = { ...SAVE, shownTexts: showCrops([WHEAT]) };
    const macro = draft([
      OPEN,
      ...enterCrop(WHEAT),
      click('जोड़ें'),
      save,
      lockShowing(showGata('12')),
    ]);

    expect(listProblems(macro).map(({ kind }) => kind)).toEqual([
      'valueUnverified',
      'valueUnverified',
    ]);
  });

  it('include a lock whose page does not name the gata', () => {
    const lock = lockShowing([...showTexts({ कोड: EMPLOYEE_CODE }), ...showCrops([WHEAT])]);

    expect(listProblems(draft([OPEN, ...enterCrop(WHEAT), SAVE, lock]))).toEqual([
      { kind: 'identityUnverified' },
    ]);
  });

  it('include a lock mark on the button that closes the success message', () => {
    const close = click('OK', { shownTexts: LOCK.shownTexts });
    const macro = { ...draft([OPEN, ...enterCrop(WHEAT), SAVE, LOCK, close]), lockStepId: 6 };

    expect(listProblems(macro)).toEqual([{ kind: 'successBeforeLock' }]);
  });

  it("include a reviewer's decision that was made a constant", () => {
    const macro = draft([OPEN, choose('Decision', 'Approve'), LOCK], [{}], 'reviewer');
    macro.steps[1].binding = { kind: 'constant' };

    expect(listMacroProblems(macro, 'reviewer')).toEqual([{ kind: 'decisionUnbound' }]);
  });

  it('include an earlier press of the lock', () => {
    const refusedLock = { ...LOCK, messages: [{ text: 'लॉक असफल', answer: null }] };
    const macro = draft([OPEN, ...enterCrop(WHEAT), SAVE, refusedLock, LOCK]);

    expect(listProblems(macro)).toEqual([{ kind: 'lockRepeated', stepId: 5 }]);
  });

  it('allow only filling when a value cannot be read back', () => {
    const problems = [{ kind: 'valueUnverified', stepId: 3 }];

    expect([canRunMacro(problems, true), canRunMacro(problems, false)]).toEqual([true, false]);
  });
});

it("reads a crop's area in the table of crops, and not in an equal total with a closer label", () => {
  const crops = showCrops([WHEAT]).map(shown => ({
    ...shown,
    label: shown.label.replace('क्षेत्रफल', 'रकबा'),
  }));
  const lock = lockShowing([...showGata('12'), ...showTexts({ क्षेत्रफल: '0.4' }), ...crops]);

  const { checks } = planChecks(draft([OPEN, ...enterCrop(WHEAT), SAVE, lock]), 'survey');

  expect(checks.filter(({ column }) => column === 'area')).toMatchObject([
    { location: { label: 'रकबा' } },
  ]);
});

it.each(['लॉक असफल', 'लॉक नहीं किया गया', 'Lock unsuccessful', 'Not locked'])(
  'does not take "%s" for a lock',
  text => {
    const macro = draft([OPEN, SAVE, { ...LOCK, messages: [{ text, answer: null }] }]);

    expect(hasSeenLock(macro, 'survey')).toBe(false);
  },
);

it('does not take a successful save for a lock', () => {
  const macro = draft([OPEN, { ...SAVE, messages: [{ text: 'सफलतापूर्वक सुरक्षित', answer: null }] }]);

  expect(hasSeenLock(macro, 'survey')).toBe(false);
});

it.each([
  ['स्वागत है (e1042)', 'E1042', true],
  ['कोड: ले-१२', 'ले-12', true],
  ['कोड: क-12', 'ले-12', false],
  ['स्वागत है', '-', false],
])('decides whether "%s" shows the employee code %s', (text, code, expected) => {
  expect(hasEmployeeCode(text, [code])).toBe(expected);
});
