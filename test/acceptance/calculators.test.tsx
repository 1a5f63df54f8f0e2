import { screen, waitFor } from '@testing-library/react-native';

import { getFamilyTree } from '@/modules/familyTrees';
import { listItems } from '@/modules/items';
import { getMeasurement } from '@/modules/measurements';
import { createWorkFile } from '@/modules/workFiles';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

const LUCKNOW_CODE = '157';

async function openScreen(name: string, options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.navigate(name);
  return app;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function chooseOption(fieldLabel: string, option: string | RegExp) {
  await press(fieldLabel);
  await press(option);
}

async function typeAll(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeInto(label, text);
}

describe('land units', () => {
  it('acceptance 1: on a fresh install, 1 hectare converts to 3.953 bigha', async () => {
    await renderApp();
    await press('Tools');
    await press('Land units');

    await typeInto('Area', '1');

    await expectText('3.953 bigha');
    await expectText('3 bigha 19 biswa 1 biswansi');
  });

  it('converts 2-13-10 to hectares', async () => {
    await openScreen('LandUnits');

    await chooseOption('Unit', 'Bigha');
    await typeInto('Area', '२-१३-१०');

    await expectText('0.6766 hectare');
  });

  it('adds the hyphen that the keypad lacks', async () => {
    await openScreen('LandUnits');
    await chooseOption('Unit', 'Bigha');

    await press('-');

    expect(screen.getByDisplayValue('1-')).toBeOnTheScreen();
  });

  it('explains text that is not a number', async () => {
    await openScreen('LandUnits');

    await typeInto('Area', '1,5');

    await expectText('Type a number, such as 12.5.');
  });

  it('converts a Gunter jarib to metres', async () => {
    await openScreen('LandUnits');

    await press('Length');

    await expectText('20.117 m');
  });

  it('remembers its input after a relaunch', async () => {
    const app = await openScreen('LandUnits');
    await typeInto('Area', '2');

    await app.relaunch();
    await app.navigate('LandUnits');

    await expectText('7.907 bigha');
  });

  it('copies the answer', async () => {
    const app = await openScreen('LandUnits');

    await press('Copy the result');

    expect(await app.ports.clipboard.getText()).toBe('3.953 bigha\n3 bigha 19 biswa 1 biswansi');
  });

  it('sends the answer with its working', async () => {
    const app = await openScreen('LandUnits');
    const sendText = jest.spyOn(app.ports.shareSheet, 'sendText');

    await press('Send the result');

    expect(sendText).toHaveBeenCalledWith(
      expect.stringContaining('10,000 m² ÷ 2,529.3 = 3.953 bigha'),
    );
  });
});

describe('bigha value', () => {
  it('converts with the chosen preset', async () => {
    await openScreen('LandUnits');

    await press(/UP standard bigha/);
    await press(/one third/);
    await press('Back');

    await expectText('11.860 bigha');
  });

  it('is remembered per district', async () => {
    await openScreen('BighaSettings', { settings: { districtCode: LUCKNOW_CODE } });
    await typeInto('Or type the size of one bigha', '2,000');
    await press('Use this value');
    await screen.findByText('1 bigha = 20 biswa = 2,000 m²');

    await chooseOption('Your district', /Agra/);
    expect(await screen.findByRole('radio', { name: /UP standard bigha/ })).toBeChecked();

    await chooseOption('Your district', /Lucknow/);
    expect(await screen.findByRole('radio', { name: /2,000 m²/ })).toBeChecked();
  });

  it('refuses a value that cannot be a bigha', async () => {
    await openScreen('BighaSettings');

    await typeInto('Or type the size of one bigha', '0.25');

    expect(screen.getByRole('button', { name: 'Use this value' })).toBeDisabled();
  });
});

describe('plot area', () => {
  const FOUR_SIDES = { 'Side AB': '30', 'Side BC': '40', 'Side CD': '120', 'Side AD': '130' };

  it('labels the average of opposite sides as an estimate', async () => {
    await openScreen('PlotArea');
    await chooseOption('Shape', /Average/);

    await typeAll(FOUR_SIDES);

    await expectText('0.6375 hectare (estimate)');
  });

  it('names impossible sides', async () => {
    await openScreen('PlotArea');
    await chooseOption('Shape', /Four sides and a diagonal/);

    await typeAll({ ...FOUR_SIDES, 'Diagonal AC': '75' });

    await expectText('AC (75) must be shorter than AB (30) + BC (40). Measure them again.');
  });

  it('saves a plot measured in feet as a measurement in metres', async () => {
    const app = await openScreen('PlotArea');
    await chooseOption('Tape unit', 'Foot');
    await typeAll({ 'Length AB': '100', 'Width BC': '50' });

    await press('Save as a measurement');
    await press('Save');

    await waitFor(() => expect(app.navigationRef.getCurrentRoute().name).toBe('Measurement'));
    const { itemId } = app.navigationRef.getCurrentRoute().params;
    expect((await getMeasurement(app.services.database, itemId)).areaM2).toBeCloseTo(464.5152, 6);
  });
});

describe('ansh', () => {
  async function addMember(buttonLabel: string, name: string, share = '') {
    await press(buttonLabel);
    await typeAll({ Name: name, Share: share });
    await press('Add');
  }

  async function openTree(params = {}) {
    const app = await renderApp();
    await app.navigate('Ansh', { mode: 'familyTree', ...params });
    await typeInto('Total area', '1');
    await addMember('Add a holder', 'Ram');
    await addMember('Add an heir of Ram', 'Mohan');
    await addMember('Add an heir of Ram', 'Sohan');
    await addMember('Add an heir of Ram', 'Rohan');
    return app;
  }

  it('takes an exact fraction of an area', async () => {
    await openScreen('Ansh');

    await typeAll({ 'Total area': '1.2', Share: '1/6' });

    await expectText('0.2000 hectare');
  });

  it('shows heirs’ areas that add up to the total', async () => {
    await openTree();

    expect(screen.getAllByText(/^0\.\d{4} ha$/).map(text => text.props.children)).toEqual([
      '0.3334 ha',
      '0.3333 ha',
      '0.3333 ha',
    ]);
  });

  it('names the person whose heirs are given more than the whole', async () => {
    await openTree();

    await addMember('Add an heir of Mohan', 'Gita', '2/3');
    await addMember('Add an heir of Mohan', 'Sita', '50%');

    await expectText(/The shares of Mohan’s heirs add up to more than 1/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('restores a removed branch on Undo', async () => {
    await openTree();
    await press(/^Ram/);
    await press('Remove with all heirs');

    await press('Undo');

    await expectText('Rohan');
  });

  it('saves the tree to the chosen work file', async () => {
    const app = await openTree();
    const workFile = await createWorkFile(app.services, { title: 'Succession' });

    await press('Save');
    await chooseOption('Work file', /Succession/);
    await press('Save');
    await screen.findByRole('heading', { name: 'Family tree of Ram' });

    const [item] = await listItems(app.services.database, { workFileId: workFile.id });
    const { members } = await getFamilyTree(app.services.database, item.id);
    expect(members.map(member => member.name)).toEqual(['Ram', 'Mohan', 'Sohan', 'Rohan']);
  });

  it('asks before leaving a saved tree with unsaved changes', async () => {
    await openTree();
    await press('Save');
    await press('Save');
    await screen.findByRole('heading', { name: 'Family tree of Ram' });
    await typeInto('Total area', '2');

    await press('Back');

    await expectText('Discard your changes?');
  });

  it('sends a PDF that prints names as text', async () => {
    const app = await openTree();
    await addMember('Add an heir of Ram', 'राम & श्याम <2>');

    await press('Send PDF');

    await waitFor(() => expect(app.ports.shareSheet.sentFiles).toHaveLength(1), {
      timeout: 30_000,
    });
    const text = await app.ports.documentWorker.run('extract-text', {
      path: app.ports.shareSheet.sentFiles[0].path,
    });
    expect(JSON.stringify(text)).toContain('राम & श्याम <2> Son of Ram 1/4 0.2500 ha 0-19-15');
  });
});

describe('interest', () => {
  it('compounds by duration', async () => {
    await openScreen('Interest');
    await press('Compound');
    await chooseOption('Interest is added', 'Half-yearly');

    await typeAll({ Principal: '10,000', Rate: '10', Years: '2' });

    await expectText('₹2,155.06 interest');
  });

  it('charges a monthly rate between dates', async () => {
    await openScreen('Interest');
    await chooseOption('Rate is', /Per month/);
    await press('Between dates');

    await typeAll({ Principal: '10000', Rate: '2', From: '01/01/2026', To: '16/07/2026' });

    await expectText('₹1,300.00 interest');
  });

  it('refuses dates in the wrong order', async () => {
    await openScreen('Interest');
    await press('Between dates');

    await typeAll({ From: '01/07/2026', To: '01/01/2026' });

    await expectText('This date is before the first date.');
  });
});

describe('dates', () => {
  const now = new Date(2027, 0, 14);

  it('counts the days until today', async () => {
    await openScreen('Dates', { now });

    await typeInto('From', '14/01/2024');

    await expectText('1,096 days');
  });

  it('adds days to today', async () => {
    await openScreen('Dates', { now });
    await press('Add days');

    await typeInto('Number of days', '45');

    await expectText('Sunday, 28 February 2027');
  });

  it('adds the slash after a typed day', async () => {
    await openScreen('Dates');

    await typeInto('From', '14');

    expect(screen.getByDisplayValue('14/')).toBeOnTheScreen();
  });

  it('finds the Fasli year of a date', async () => {
    await openScreen('FasliYear');

    await typeInto('Date', '30/06/2026');

    await expectText('1433 Fasli');
  });

  it('finds the dates of a Fasli year', async () => {
    await openScreen('FasliYear');
    await press('From a Fasli year');

    await typeInto('Fasli year', '1359');

    await expectText('01/07/1951 to 30/06/1952');
  });
});
