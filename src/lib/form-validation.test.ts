import Joi from 'joi';

import { createFormValidator, limitCharacters } from './form-validation';

const validateForm = createFormValidator(
  Joi.object({
    note: Joi.string().allow('').custom(limitCharacters(3)),
    plate: Joi.string().min(2).message('Too short.').alphanum().message('Letters and digits only.'),
  }),
);

test('valid values have no errors', () => {
  expect(validateForm({ note: '', plate: 'AB1', other: true })).toEqual({});
});

test('each invalid field reports its first error', () => {
  expect(validateForm({ note: 'abcd', plate: '!' })).toEqual({
    note: 'Use 3 characters or fewer.',
    plate: 'Too short.',
  });
});

test('limitCharacters counts an emoji as one character', () => {
  expect(validateForm({ note: '🚗🚗🚗' })).toEqual({});
});
