import Joi from 'joi';

import { limitCharacters } from '@/lib/form-validation';

export function requireText(emptyMessage: string, maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom(limitCharacters(maxLength))
    .messages({ 'string.empty': emptyMessage });
}
