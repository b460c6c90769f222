import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../dev/testing/render-component';
import { DateField } from './date-field';
import { TextField } from './text-field';
import { TimeField } from './time-field';

test('TextField counts an emoji as one character', async () => {
  await renderComponent(() => (
    <TextField label="Note" value="🚗 ok" characterLimit={140} onChangeText={jest.fn()} />
  ));

  expect(screen.getByText('4/140')).toBeOnTheScreen();
});

test('TextField applies its mask', async () => {
  const onChangeText = jest.fn();
  await renderComponent(() => (
    <TextField label="Code" value="" mask={[/\d/, '-', /\d/]} onChangeText={onChangeText} />
  ));

  fireEvent.changeText(screen.getByLabelText('Code'), '1x23');

  expect(onChangeText).toHaveBeenCalledWith('1-2');
});

test('DateField returns an unchanged date as the same string', async () => {
  const onChangeText = jest.fn();
  await renderComponent(() => (
    <DateField label="Due" value="2027-03-01" onChangeText={onChangeText} />
  ));

  fireEvent.press(screen.getByRole('button', { name: 'Due, Mar 1, 2027' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChangeText).toHaveBeenCalledWith('2027-03-01');
});

test.each([
  ['19:00', '7:00 PM', 'AM', '07:00'],
  ['12:30', '12:30 PM', 'AM', '00:30'],
  ['00:30', '12:30 AM', 'PM', '12:30'],
])('TimeField changes %s (%s) with %s to %s', async (value, valueText, period, expected) => {
  const onChangeText = jest.fn();
  await renderComponent(() => <TimeField label="Time" value={value} onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: `Time, ${valueText}` }));
  fireEvent.press(screen.getByRole('button', { name: period }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
