import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../dev/testing/render-component';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

async function renderOpenSheet() {
  const onClose = jest.fn();
  await renderComponent(function Subject() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet isOpen={isOpen} title="Report" onClose={onClose} />
      </>
    );
  });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('heading', { name: 'Report' });
  return onClose;
}

test('the close button calls onClose', async () => {
  const onClose = await renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the Android back button calls onClose and consumes the event', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderOpenSheet();
  const [, onBackPress] = addEventListener.mock.lastCall;

  const isConsumed = await act(async () => onBackPress());

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('an open sheet hides the screen beneath it from screen readers', async () => {
  await renderOpenSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  expect(screen.getByText('Open', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a closing sheet keeps its content when the parent resets its state', async () => {
  await renderComponent(function Subject() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet isOpen={isOpen} title="Report" onClose={() => setIsOpen(false)}>
        <Text>{isOpen ? 'Draft' : 'Cleared'}</Text>
      </Sheet>
    );
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
