import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { renderComponent } from '../../dev/testing/render-component';
import { DateField } from './date-field';
import { SliderField } from './slider-field';
import { TextField } from './text-field';
import { TimeDialog } from './time-dialog';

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
  [['Next month'], 'Friday, April 2', '2027-04-02'],
  [['Previous month'], 'Sunday, February 28', '2027-02-28'],
  [['March 2027', 'Next year', '2028'], 'Friday, March 31', '2028-03-31'],
])('DateField pages with %j and picks %s', async (buttonNames, dayName, expected) => {
  const onChangeText = jest.fn();
  await renderComponent(() => (
    <DateField label="Due" value="2027-03-01" onChangeText={onChangeText} />
  ));

  fireEvent.press(screen.getByRole('button', { name: 'Due, Mar 1, 2027' }));
  buttonNames.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
  fireEvent.press(screen.getByRole('radio', { name: dayName }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test.each([
  ['19:00', 'AM', '07:00'],
  ['12:30', 'AM', '00:30'],
  ['00:30', 'PM', '12:30'],
  ['19:00', '12 o’clock', '12:00'],
  ['07:00', '12 o’clock', '00:00'],
  ['19:00', '45 minutes', '19:45'],
])('TimeDialog changes %s with %s to %s', async (value, option, expected) => {
  const onConfirm = jest.fn();
  await renderComponent(() => (
    <TimeDialog title="Time" initialValue={value} onConfirm={onConfirm} onCancel={jest.fn()} />
  ));

  fireEvent.press(screen.getByRole('radio', { name: option }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('a field error is announced on iOS, which has no live regions', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  announce.mockClear();

  await renderComponent(() => (
    <TextField label="Plate" value="" error="Enter the plate." onChangeText={jest.fn()} />
  ));

  expect(announce.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ ios: ['Enter the plate.'], android: [] }),
  );
});

test('SliderField gives the native slider its label and formatted value', async () => {
  const range = { minimumValue: 0, maximumValue: 10, step: 1 };
  await renderComponent(() => (
    <SliderField {...range} label="Price" value={2} valueText="$2" onValueChange={jest.fn()} />
  ));

  expect(screen.getByLabelText('Price').props).toMatchObject({
    accessibilityLabel: 'Price',
    accessibilityValue: { text: '$2' },
  });
});
