import Joi from 'joi';

import { normalizeArea } from '@/features/zones/lib/apply-permits';
import type { Rule } from '@/features/zones/lib/rule-set';
import { buildRequiredTextSchema, createFormValidator } from '@/lib/form-validation';

import type { PermitInput } from '../api/use-permits';

export const validatePermit = createFormValidator<PermitInput>(
  Joi.object({
    zoneCode: buildRequiredTextSchema('Enter the area or lot printed on the permit.', 20),
    expiresOn: Joi.string().messages({ 'string.empty': 'Choose the permit’s last valid day.' }),
  }),
);

/** Returns the `permitArea` that `zoneCode` names, as the parking deadline matches it. */
export function findPermitArea(
  zoneCode: string,
  rules: Iterable<Pick<Rule, 'permitArea'>>,
): string | null {
  const area = normalizeArea(zoneCode);
  const rule = [...rules].find(
    ({ permitArea }) => permitArea && normalizeArea(permitArea) === area,
  );
  return rule?.permitArea ?? null;
}
