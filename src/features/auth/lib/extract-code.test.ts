import { extractCode } from './extract-code';

test.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['012-345', '012345'],
  ['1234567', '123456'],
  ['Within 10 minutes, enter 654321.', '654321'],
  ['abc', ''],
])('extractCode(%j) returns %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
