import { render, screen } from '@testing-library/react-native';

import { ListCell } from './list-cell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 72 } } };

test('a delayed layout event reaches the current handler', () => {
  const previousHandler = jest.fn();
  const currentHandler = jest.fn();
  render(<ListCell testID="cell" onLayout={previousHandler} />);
  const dispatchLayout = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  dispatchLayout(layoutEvent);

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledWith(layoutEvent);
});

test('a layout event after unmount is dropped', () => {
  const handler = jest.fn();
  render(<ListCell testID="cell" onLayout={handler} />);
  const dispatchLayout = screen.getByTestId('cell').props.onLayout;
  screen.unmount();

  dispatchLayout(layoutEvent);

  expect(handler).not.toHaveBeenCalled();
});
