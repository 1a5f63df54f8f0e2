import { screen, waitFor } from '@testing-library/react-native';

import { CORNER_A, CORNER_B, CORNER_C, SQUARE } from '../fixtures/plots';
import { openMeasure, placeCorners } from '../harness/measureActions';
import { renderApp } from '../harness/renderApp';
import { press } from '../harness/userActions';

test('acceptance 3: with a target of 4 and 2 points, 2 corners are left and Save needs a third', async () => {
  const app = await renderApp();
  await openMeasure(app);
  await press('Set corners');
  await press('4 corners');

  placeCorners(app, [CORNER_A, CORNER_B]);
  expect(screen.getByText('2 corners left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  placeCorners(app, [CORNER_C]);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('acceptance 4: a square of 100 m sides reads 10,000 m² and 1 hectare', async () => {
  const app = await renderApp();
  await openMeasure(app);

  placeCorners(app, SQUARE);

  expect(screen.getByText('10,000 m² · Perimeter 400.0 m')).toBeOnTheScreen();
  expect(screen.getByText('1.0000 hectare')).toBeOnTheScreen();
  expect(screen.getByText('3 bigha 19 biswa 1 biswansi')).toBeOnTheScreen();
});

test('a four-corner plot reaches the share sheet in 7 taps from Home, offline', async () => {
  const app = await renderApp({ prepare: ({ ports }) => ports.network.setOnline(false) });

  await press(/Measure a plot/);
  await screen.findByTestId('map-view');
  placeCorners(app, SQUARE);
  await press('Send PDF');
  await screen.findByRole('button', { name: 'Send' }, { timeout: 45_000 });
  await press('Send');

  await waitFor(() =>
    expect(app.ports.shareSheet.sentFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});
