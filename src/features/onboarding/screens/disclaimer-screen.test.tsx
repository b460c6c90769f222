import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/render-app';

test('the disclaimer stays reachable after onboarding', async () => {
  await renderApp({ path: 'settings/disclaimer' });

  expect(
    await screen.findByRole('heading', { name: 'Not a government service' }),
  ).toBeOnTheScreen();
});
