import Joi from 'joi';
import type { Mask } from 'react-native-mask-input';

import {
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  createFormValidator,
} from '@/lib/form-validation';
import { parseAmount } from '@/lib/parse-amount';

import type { Ticket, TicketInput } from '../api/use-tickets';
import type { DraftPhoto } from './ticket-photos';

export const MAX_NOTES_LENGTH = 500;
const MAX_AMOUNT = 999_999.99;
// The minus sign passes the mask, so that "-5" fails validation instead of becoming 5.
const AMOUNT_CHARACTER = /[\d.,-]/;

export interface TicketFormValues extends Omit<TicketInput, 'amount' | 'paidOn'> {
  amount: string;
  /** Ignored unless `status` is paid. */
  paidOn: string;
  draftPhotos: DraftPhoto[];
  removedPhotoIds: string[];
}

/** Unlike a currency mask, which reads "25" as 25 cents, this keeps the digits where they are. */
export const amountMask: Mask = (text = '') => [...text].map(() => AMOUNT_CHARACTER);

const validateAmount: Joi.CustomValidator<string> = (text, helpers) => {
  const amount = parseAmount(text);
  if (amount === null) return helpers.message({ custom: 'Enter an amount like 25 or 25.50.' });
  if (amount === 0) return helpers.message({ custom: 'The amount must be more than $0.' });
  if (amount > MAX_AMOUNT) return helpers.message({ custom: 'Enter less than $1,000,000.' });
  return text;
};

function buildDateAfterIssueSchema(name: string) {
  return Joi.date()
    .min(Joi.ref('issuedOn'))
    .messages({
      'date.base': `Choose the ${name}.`,
      'date.min': `The ${name} can’t be before the issue date.`,
    });
}

export const validateTicket = createFormValidator<TicketFormValues>(
  Joi.object({
    number: buildRequiredTextSchema('Enter the ticket number.', 30),
    location: buildRequiredTextSchema('Enter where you were parked.', 100),
    amount: Joi.string().custom(validateAmount).messages({ 'string.empty': 'Enter the amount.' }),
    issuedOn: Joi.date(),
    dueOn: buildDateAfterIssueSchema('due date'),
    status: Joi.string(),
    paidOn: Joi.when('status', { is: 'paid', then: buildDateAfterIssueSchema('payment date') }),
    notes: buildOptionalTextSchema(MAX_NOTES_LENGTH),
  }),
);

/** Drops the fields of a row that are not editable. */
export function getTicketInput(ticket: Omit<Ticket, 'id' | 'photos'>): TicketInput {
  const { vehicleId, number, issuedOn, location, amount, dueOn, status, paidOn, notes } = ticket;
  return { vehicleId, number, issuedOn, location, amount, dueOn, status, paidOn, notes };
}

export function toFormValues(ticket: TicketInput, today: string): TicketFormValues {
  return {
    ...getTicketInput(ticket),
    amount: ticket.amount > 0 ? ticket.amount.toFixed(2) : '',
    paidOn: ticket.paidOn ?? today,
    draftPhotos: [],
    removedPhotoIds: [],
  };
}

/** `values` must have passed `validateTicket`. */
export function parseFormValues(values: TicketFormValues): TicketInput {
  return getTicketInput({
    ...values,
    number: values.number.trim(),
    location: values.location.trim(),
    amount: Number(parseAmount(values.amount)),
    paidOn: values.status === 'paid' ? values.paidOn : null,
    notes: values.notes.trim(),
  });
}
