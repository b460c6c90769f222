import Joi from 'joi';

import { buildRequiredTextSchema, createFormValidator } from '@/lib/form-validation';

import type { VehicleInput } from '../api/use-vehicles';

const STATE_MESSAGE = 'Use two letters, like WI.';

export const validateVehicle = createFormValidator<VehicleInput>(
  Joi.object({
    nickname: buildRequiredTextSchema('Give this vehicle a name.', 30),
    plate: buildRequiredTextSchema('Enter the plate.', 10),
    plateState: Joi.string()
      .trim()
      .pattern(/^[a-z]{2}$/i)
      .messages({ 'string.empty': STATE_MESSAGE, 'string.pattern.base': STATE_MESSAGE }),
  }),
);

export function toVehicleInput({ nickname, plate, plateState, isEv }: VehicleInput): VehicleInput {
  return {
    nickname: nickname.trim(),
    plate: plate.trim().toUpperCase(),
    plateState: plateState.trim().toUpperCase(),
    isEv,
  };
}
