import { normalizeGataNumber } from '@/domain/gata';
import type { BhulekhInput, bhulekhScript, LookupOutcome } from '@contracts/portalScripts/lookups';

import { BhulekhDriver, PortalMessageError } from '../lookups/BhulekhDriver';
import { BHULEKH_PAGE } from '../lookups/bhulekhPage';
import { listVisible, normalizeText, setFieldValue, WaitTimeoutError } from '../runtime/dom';
import type { ScriptHandler } from '../runtime/runScript';

/** Options read `English (हिंदी)`; either whole name may match. */
function hasName(optionText: string, names: string[]): boolean {
  const optionNames = optionText.split(/[()]/).map(name => name.trim().toLowerCase());
  return names.some(name => optionNames.includes(normalizeText(name).toLowerCase()));
}

async function chooseVillage(driver: BhulekhDriver, input: BhulekhInput): Promise<void> {
  const { districtNames, tehsilName, villageCode } = input;
  const { selects } = BHULEKH_PAGE;
  driver.startStep('district');
  await driver.chooseOption(selects.district, districtNames, text => hasName(text, districtNames));
  driver.startStep('tehsil');
  await driver.chooseOption(selects.tehsil, [tehsilName], text => hasName(text, [tehsilName]));
  driver.startStep('village');
  await driver.chooseOption(selects.village, [villageCode], text => text.endsWith(villageCode));
}

async function enterSearchText(driver: BhulekhDriver, input: BhulekhInput): Promise<void> {
  const { searchTabs, searchBox, keypad } = BHULEKH_PAGE;
  await driver.press(searchTabs[input.searchField]);
  if (input.searchField === 'holder') {
    const box = await driver.waitFor(() => listVisible<HTMLInputElement>(searchBox)[0]);
    return setFieldValue(box, input.searchText);
  }
  const baseNumber = /^\d*/.exec(input.searchText)?.[0] ?? '';
  for (const digit of baseNumber) {
    (await driver.waitFor(() => listVisible(`${keypad} a[data-value="${digit}"]`)[0])).click();
  }
}

/** A row starts with its number. A holder's row is always the user's choice. */
function isRequestedRow(choice: HTMLElement, { searchField, searchText }: BhulekhInput): boolean {
  const rowText = normalizeText(choice.closest<HTMLElement>('label, tr, li')?.innerText ?? '');
  const [rowNumber = ''] = rowText.split(/\s*[:(]/);
  if (searchField === 'khata') return Number(rowNumber) === Number(searchText);
  return searchField === 'gata' && normalizeGataNumber(rowNumber) === searchText;
}

async function runLookup(driver: BhulekhDriver, input: BhulekhInput): Promise<LookupOutcome> {
  driver.startStep('portal');
  window.location.hash = BHULEKH_PAGE.homeRoute;
  await driver.press(BHULEKH_PAGE.services[input.service]);
  if (input.service === 'certified') return 'manual';

  await chooseVillage(driver, input);
  driver.startStep('search');
  await enterSearchText(driver, input);
  const earlierChoices = listVisible(BHULEKH_PAGE.rowChoice);
  await driver.press(BHULEKH_PAGE.searchButton);

  driver.startStep('result');
  const rowChoices = await driver.waitFor(() => {
    const choices = listVisible(BHULEKH_PAGE.rowChoice);
    const newChoices = choices.filter(choice => !earlierChoices.includes(choice));
    return newChoices.length > 0 && newChoices;
  });
  // A gata number is not unique within a village.
  const [match, ...otherMatches] = rowChoices.filter(choice => isRequestedRow(choice, input));
  if (!match || otherMatches.length > 0) {
    rowChoices[0]?.scrollIntoView({ block: 'center' });
    return 'chooseRow';
  }
  match.click();
  const { button, route } = BHULEKH_PAGE.results[input.service];
  await driver.press(button);
  // The address changes before the page is drawn.
  await driver.waitFor(() => window.location.hash.startsWith(route) && !match.isConnected);
  return 'resultShown';
}

export const handleCall: ScriptHandler<typeof bhulekhScript> = async (input, context) => {
  try {
    return await runLookup(new BhulekhDriver(context, input.stepTimeoutMs), input);
  } catch (error) {
    if (error instanceof PortalMessageError) return 'portalMessage';
    if (error instanceof WaitTimeoutError) return 'stopped';
    throw error;
  }
};
