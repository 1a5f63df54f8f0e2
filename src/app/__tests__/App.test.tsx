import { render, screen } from '@testing-library/react-native';

import { readProfile } from '@/modules/profile';
import { readSettings } from '@/modules/settings';
import { createTestPlatform } from '@test/harness/createTestServices';
import { renderApp } from '@test/harness/renderApp';
import { press, typeInto } from '@test/harness/userActions';

import { App } from '../App';

describe('first launch', () => {
  test('starts in Hindi and says that the app is unofficial', async () => {
    await renderApp({ settings: null });
    expect(await screen.findByText(/गैर-सरकारी ऐप/)).toBeOnTheScreen();
  });

  test('stores the chosen language and district', async () => {
    const app = await renderApp({ settings: null });
    await press('English');
    await press('Your district (optional)');
    await typeInto('Search', 'लखनऊ');
    await press('Lucknow');
    await press('Get started');
    await screen.findByText('Measure a plot');
    expect(await readSettings(app.ports.keyValueStore)).toMatchObject({
      lang: 'en',
      districtCode: '157',
    });
  });

  test('is not shown again', async () => {
    const app = await renderApp({ settings: null });
    await press('शुरू करें');
    await app.relaunch();
    expect(await screen.findByText('खेत नापें')).toBeOnTheScreen();
  });
});

test('Home shows the day, the Fasli year and the season', async () => {
  await renderApp({ now: new Date(2027, 0, 14, 10) });
  expect(await screen.findByText('Thursday, 14 January')).toBeOnTheScreen();
  expect(screen.getByText('Fasli year 1434 · Rabi')).toBeOnTheScreen();
});

describe('settings', () => {
  async function chooseSetting(title: string, option: string) {
    await renderApp();
    await press('Settings');
    await press(title);
    await press(option);
  }

  test('the language changes without a relaunch', async () => {
    await chooseSetting('Language', 'हिंदी');
    expect(await screen.findByText('अक्षरों का आकार')).toBeOnTheScreen();
  });

  test('the dark theme changes the text colour', async () => {
    await chooseSetting('Theme', 'Dark');
    expect(screen.getByText('Language')).toHaveStyle({ color: '#ECF0ED' });
  });

  test('the largest size makes 15-point text 23 points', async () => {
    await chooseSetting('Text size', 'Largest');
    expect(screen.getByText('Language')).toHaveStyle({ fontSize: 23 });
  });

  test('the profile is saved', async () => {
    const app = await renderApp();
    await app.navigate('Profile');
    await typeInto('Halka', ' Khiriya ');
    await press('Save');
    await screen.findByText('Measure a plot');
    expect(await readProfile(app.services)).toEqual({
      name: '',
      post: 'Lekhpal',
      halka: 'Khiriya',
      tehsil: '',
    });
  });

  test('leaving an edited profile asks first', async () => {
    const app = await renderApp();
    await app.navigate('Profile');
    await typeInto('Halka', 'Khiriya');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Khiriya')).toBeOnTheScreen();
  });
});

test('a launch removes temporary files', async () => {
  const app = await renderApp();
  await app.ports.files.write('tmp/partial.pdf', new Uint8Array(3));
  await app.relaunch();
  expect(await app.ports.files.list('tmp')).toEqual([]);
});

test('a failed start-up shows its cause and can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const getServices = jest
    .fn(() => new Promise(() => {}))
    .mockRejectedValueOnce(new Error('database or disk is full'));
  render(<App ports={createTestPlatform()} getServices={getServices} />);
  expect(await screen.findByText(/मेमोरी भर गई है/)).toBeOnTheScreen();
  await press('फिर कोशिश करें');
  expect(getServices).toHaveBeenCalledTimes(2);
});
