import type { TFunction } from 'i18next';

import type { MacroStep } from '@contracts/survey/macro';

import { formatColumn } from './columns';

type Translate = TFunction<'survey'>;

/** What the user did, such as "Choose “गेहूँ” in “फसल”". */
export function formatStep(t: Translate, step: MacroStep): string {
  const { action, target } = step;
  const value = step.value ?? '';
  const name = target.name || t('steps.unnamed');
  if (action === 'toggle') return t(value === 'yes' ? 'steps.turnOn' : 'steps.turnOff', { name });
  if (action === 'choose' && target.role === 'button') return t('steps.click', { name: value });
  return t(`steps.${action}`, { name, value });
}

function formatBinding(t: Translate, { value, binding }: MacroStep): string | false {
  if (value === null) return false;
  if (binding === null) return t('steps.unbound');
  return binding.kind === 'constant'
    ? t('steps.constant')
    : t('steps.fromColumn', { column: formatColumn(t, binding.column) });
}

/** Where the step acts, where its value comes from, and how often it runs. */
export function formatStepDetails(t: Translate, step: MacroStep): string {
  return [
    step.row && t('steps.inRow', { column: formatColumn(t, step.row.column) }),
    formatBinding(t, step),
    step.repeat !== 'once' && t(`repeats.${step.repeat}`),
  ]
    .filter(Boolean)
    .join(' · ');
}
