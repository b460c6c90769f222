import { toVehicleInput, validateVehicle } from './vehicle-form';

const values = { nickname: 'Outback', plate: 'AKR-4821', plateState: 'WI', isEv: false };

test('toVehicleInput trims and upper-cases the plate', () => {
  expect(toVehicleInput({ ...values, plate: ' akr-4821 ', plateState: 'wi ' })).toEqual(values);
});

test.each([
  [{ nickname: '🚗'.repeat(30) }, {}],
  [{ nickname: '🚗'.repeat(31) }, { nickname: 'Use 30 characters or fewer.' }],
  [{ plate: ' ABCDEFGHIJ ' }, {}],
  [{ plate: ' ' }, { plate: 'Enter the plate.' }],
  [{ plateState: 'Wisconsin' }, { plateState: 'Use two letters, like WI.' }],
])('validateVehicle(%j) returns %j', (fields, expected) => {
  expect(validateVehicle({ ...values, ...fields })).toEqual(expected);
});
