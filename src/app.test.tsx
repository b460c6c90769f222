import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../dev/testing/render-app';

test('opens on the Map tab', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: /Map/, selected: true })).toBeTruthy();
});

test('opens the tab that the launch link names', async () => {
  await renderApp({ path: '/rules' });

  expect(await screen.findByRole('tab', { name: /Rules/, selected: true })).toBeTruthy();
});

test('pressing a tab selects it', async () => {
  await renderApp();

  fireEvent.press(await screen.findByRole('tab', { name: /Account/ }));

  expect(await screen.findByRole('tab', { name: /Account/, selected: true })).toBeTruthy();
});
