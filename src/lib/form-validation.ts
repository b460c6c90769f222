import { type FormikErrors, type FormikProps, setIn } from 'formik';
import Joi from 'joi';

import { countCharacters } from './text';

/** Adapts a joi schema to Formik's `validate`. Each field reports its first error. */
export function createFormValidator<Values>(schema: Joi.ObjectSchema) {
  return (values: Values): FormikErrors<Values> => {
    const details = schema.validate(values, { abortEarly: false, allowUnknown: true }).error
      ?.details;
    return (details ?? []).reduceRight<FormikErrors<Values>>(
      (errors, detail) => setIn(errors, detail.path.join('.'), detail.message),
      {},
    );
  };
}

/** Returns a rule for `Joi.string().custom()` that limits the number of code points. */
export function limitCharacters(maxLength: number): Joi.CustomValidator<string> {
  return (value, helpers) =>
    countCharacters(value) <= maxLength
      ? value
      : helpers.message({ custom: `Use ${maxLength} characters or fewer.` });
}

export function buildOptionalTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().allow('').custom(limitCharacters(maxLength));
}

export function buildRequiredTextSchema(emptyMessage: string, maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom(limitCharacters(maxLength))
    .messages({ 'string.empty': emptyMessage });
}

type StringFieldName<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

/** Returns the props that bind a `TextField` or `DateField` to a Formik field. */
export function getFieldProps<Values>(
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'>,
  name: StringFieldName<Values>,
) {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  return {
    value,
    error: touched ? error : undefined,
    onChangeText: (text: string) => void form.setFieldValue(name, text),
    // Validating here would read the values from before a change in the same event.
    onBlur: () => void form.setFieldTouched(name, true, false),
  };
}
