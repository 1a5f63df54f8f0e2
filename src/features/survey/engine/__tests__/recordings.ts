import type { MacroStep, ShownText } from '@contracts/survey/macro';

import { appendAction } from '../record/appendEvent';
import { draftMacro } from '../record/draftMacro';

export const EMPLOYEE_CODE = 'E1042';
export const WHEAT = { crop: 'गेहूँ', area: '0.4' };
export const GRAM = { crop: 'चना', area: '0.1' };

/** `{ label: text }` outside a table. */
export function showTexts(texts: Record<string, string>): ShownText[] {
  return Object.entries(texts).map(([label, text]) => ({ table: '', label, text }));
}

export function showCrops(rows: (typeof WHEAT)[]): ShownText[] {
  return rows.flatMap(({ crop, area }) => [
    { table: 'crops', label: 'फसल', text: crop },
    { table: 'crops', label: 'क्षेत्रफल', text: area },
  ]);
}

export function showGata(no: string, employeeCode = EMPLOYEE_CODE): ShownText[] {
  return showTexts({ 'कर्मचारी कोड': employeeCode, 'गाटा संख्या': no });
}

function createStep(
  action,
  role,
  name,
  { index = 0, dialog = null, ...fields }: Record<string, unknown>,
): MacroStep {
  const target = { role, name, index, count: 1, dialog };
  const [step] = appendAction([], {
    action,
    target,
    row: null,
    value: null,
    options: [],
    shownTexts: [],
  });
  return { ...step, ...fields };
}

export const click = (name, fields = {}) => createStep('click', 'button', name, fields);
export const type = (name, value, fields = {}) =>
  createStep('type', 'textbox', name, { value, ...fields });
export const choose = (name, value, fields = {}) =>
  createStep('choose', 'combobox', name, { value, ...fields });

export const enterCrop = ({ crop, area }, fields = {}) => [
  choose('फसल', crop, fields),
  type('क्षेत्रफल', area, fields),
];
export const OPEN = click('खोलें', { row: { label: 'गाटा संख्या', column: 'no', text: '12' } });
export const SAVE = click('सुरक्षित करें', { hasRequest: true });

export function lockShowing(shownTexts: ShownText[]): MacroStep {
  const messages = [{ text: 'गाटा 12 सफलतापूर्वक लॉक हुआ', answer: null }];
  return click('लॉक करें', { shownTexts, messages });
}

/** The draft of a recording of gata 12. */
export function draft(steps: MacroStep[], rows = [WHEAT], passKind = 'survey') {
  return draftMacro({
    job: { id: 'recorded-job', passKind, landKindColumn: 'landKind' },
    gata: { no: '12', code: null, rows },
    startPath: '/',
    steps: steps.map((step, index) => ({ ...step, id: index + 1 })),
    employeeCodes: [EMPLOYEE_CODE],
  });
}

/** One crop form whose Save adds a row to the table on the page of the lock. */
export function draftCropMacro(contextSteps: MacroStep[] = []) {
  const lock = lockShowing([...showGata('12'), ...showCrops([WHEAT])]);
  return draft([...contextSteps, OPEN, ...enterCrop(WHEAT), SAVE, lock]);
}
