import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildCharger } from '../../../../dev/testing/charger-fixtures';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';

const responses = {
  'GET /chargers': { items: [buildCharger()], checkedAt: '2027-01-01T12:00:00Z' },
};

test('Chargers offers every charger again when the plug filter matches none', async () => {
  await renderApp({ path: '/chargers', responses });
  fireEvent.press(await screen.findByRole('radio', { name: 'CCS' }));

  await pressButton('Show all chargers');

  expect(await screen.findByText('Elm Street Lot')).toBeTruthy();
});

test('Charger detail notes a feed that is over 7 days old', async () => {
  await renderApp({ path: '/chargers/1', responses });

  expect(await screen.findByText('6.6 kW')).toBeTruthy();
  expect(screen.getByText('Official data may be outdated')).toBeTruthy();
});

test('Navigate hands the position to the maps app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ path: '/chargers/1', responses });

  await pressButton('Navigate');

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('43.074700,-89.384200'));
});
