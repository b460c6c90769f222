import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing/render-component';
import { Button } from './button';
import { useToast } from './toast';

async function renderToast(options) {
  await renderComponent(function Subject() {
    const showToast = useToast();
    return <Button label="Show" onPress={() => showToast(options)} />;
  });
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

test('a toast disappears after 3200 ms', async () => {
  await renderToast({ title: 'Saved' });

  act(() => jest.advanceTimersByTime(3199));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('pressing the action runs it and dismisses the toast', async () => {
  const onPress = jest.fn();
  await renderToast({ title: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});
