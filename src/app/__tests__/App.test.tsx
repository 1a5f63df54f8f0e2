import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/harness/renderApp';
import { press } from '@test/harness/userActions';

test('opens a tab', async () => {
  await renderApp();
  await press('Tools');
  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});
