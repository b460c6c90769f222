import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useVehicles } from '@/features/vehicles/api/use-vehicles';
import { useRecordForm } from '@/features/vehicles/hooks/use-record-form';
import { useCity } from '@/features/zones/api/use-city';
import { useToday } from '@/features/zones/hooks/use-today';
import { addDays } from '@/lib/date-only';
import { useServices } from '@/services/services';

import { type TicketInput, useTickets } from '../api/use-tickets';
import {
  parseFormValues,
  type TicketFormValues,
  toFormValues,
  validateTicket,
} from '../lib/ticket-form';
import { excludePhotos } from '../lib/ticket-photos';
import { useTicketPhotos } from './use-ticket-photos';

export function useTicketForm(ticketId: string | undefined) {
  const { photos: photoService } = useServices();
  const tickets = useTickets();
  const { rows: vehicles } = useVehicles();
  const today = useToday();
  const dueDays = useCity().data?.tickets.dueDays;
  // A fixed id turns a second attempt, after a photo failed to save, into an update.
  const [id] = useState(() => ticketId ?? randomUUID());
  const ticket = tickets.rows.find((row) => row.id === id);
  const savedPhotos = useTicketPhotos(ticket);

  const getDefaultDueOn = (issuedOn: string) => (dueDays ? addDays(issuedOn, dueDays) : '');
  const emptyTicket: TicketInput = {
    vehicleId: (vehicles.length === 1 && vehicles[0]?.id) || null,
    number: '',
    issuedOn: today,
    location: '',
    amount: 0,
    dueOn: getDefaultDueOn(today),
    status: 'unpaid',
    paidOn: null,
    notes: '',
  };

  async function saveRecord(values: TicketFormValues) {
    const input = parseFormValues(values);
    await (ticket ? tickets.update(id, input) : tickets.create({ ...input, id }));
    // Deletions go first, so that a replacement never counts as a sixth photo.
    for (const photoId of values.removedPhotoIds) {
      await tickets.removeFile(id, 'photos', photoId);
    }
    for (const photo of excludePhotos(values.draftPhotos, savedPhotos)) {
      const path = await photoService.store(photo.uri, photo.id);
      await tickets.addFile(id, 'photos', { id: photo.id, path });
    }
  }

  const { form } = useRecordForm({
    initialValues: toFormValues(ticket ?? emptyTicket, today),
    validate: validateTicket,
    successTitle: 'Ticket saved',
    saveRecord,
  });
  const { values } = form;
  const isDueOnDefault = values.dueOn === getDefaultDueOn(values.issuedOn);

  return {
    form,
    dueDateHint:
      dueDays && isDueOnDefault ? `Usually ${dueDays} days after it’s issued.` : undefined,
    photos: [
      ...savedPhotos.filter((photo) => !values.removedPhotoIds.includes(photo.id)),
      ...excludePhotos(values.draftPhotos, savedPhotos),
    ],

    /** The due date follows the issue date until the user has chosen another. */
    setIssuedOn(issuedOn: string) {
      const dueOn = isDueOnDefault ? getDefaultDueOn(issuedOn) : values.dueOn;
      form.setTouched({ ...form.touched, dueOn: dueOn !== '', paidOn: true }, false);
      form.setValues({ ...values, issuedOn, dueOn });
    },

    addPhotos(uris: string[]) {
      const newPhotos = uris.map((uri) => ({ id: randomUUID(), uri }));
      form.setValues((current) => ({
        ...current,
        draftPhotos: [...current.draftPhotos, ...newPhotos],
      }));
    },

    removePhoto(photoId: string) {
      const isSaved = savedPhotos.some((photo) => photo.id === photoId);
      form.setValues({
        ...values,
        draftPhotos: values.draftPhotos.filter((photo) => photo.id !== photoId),
        removedPhotoIds: isSaved ? [...values.removedPhotoIds, photoId] : values.removedPhotoIds,
      });
    },
  };
}
