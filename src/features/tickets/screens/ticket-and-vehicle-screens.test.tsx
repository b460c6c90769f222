import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RecordedRequest } from '../../../../dev/testing/fake-api';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';
import { buildTicket } from '../../../../dev/testing/ticket-fixtures';
import { buildPermit, buildVehicle } from '../../../../dev/testing/vehicle-fixtures';

const paidTicket = buildTicket({ id: 'ticket-2', location: '400 W Main St', status: 'paid' });
const responses = {
  'GET /vehicles': { items: [buildVehicle()] },
  'GET /permits': { items: [buildPermit()] },
  'GET /tickets': { items: [buildTicket(), paidTicket] },
  'PUT /tickets/ticket-1': ({ body }: RecordedRequest) => buildTicket(body ?? {}),
};

const renderScreen = (path: string) => renderApp({ path, isSignedIn: true, responses });

test('Tickets filters by status', async () => {
  await renderScreen('/tickets');
  await screen.findByText('Due in 3 days · Outback');

  fireEvent.press(screen.getByRole('radio', { name: 'Paid' }));

  expect(await screen.findByText('400 W Main St')).toBeOnTheScreen();
  expect(screen.queryByText('2500 Coolidge St')).toBeNull();
});

test('Ticket detail sends today as paidOn on Mark paid', async () => {
  const { requests } = await renderScreen('/tickets/ticket-1');

  await pressButton('Mark paid');

  await waitFor(() =>
    expect(requests.find(({ method }) => method === 'PUT')?.body).toMatchObject({
      status: 'paid',
      paidOn: '2027-01-11',
    }),
  );
});

test('Ticket detail offers Undo after Mark paid', async () => {
  await renderScreen('/tickets/ticket-1');
  await pressButton('Mark paid');
  await screen.findByText('Paid Jan 11');

  await pressButton('Undo');

  expect(await screen.findByText('Due in 3 days')).toBeOnTheScreen();
});

test('Ticket detail explains an unknown id', async () => {
  await renderScreen('/tickets/deleted');

  expect(await screen.findByText('This ticket isn’t here')).toBeOnTheScreen();
});

test('Ticket form keeps its photo when storing fails, and uploads it on retry', async () => {
  const { fakes } = await renderScreen('/ticket-form?ticketId=ticket-1');
  jest.spyOn(fakes.photos, 'store').mockRejectedValueOnce(new Error('No space left'));
  await pressButton('Library');
  await screen.findByRole('button', { name: 'View photo 1' });
  await pressButton('Save ticket');
  await screen.findByText('Couldn’t save');

  await pressButton('Save ticket');

  await waitFor(() => expect(fakes.photos.uploads).toHaveLength(1));
});

test('Vehicles shows a permit that is about to end', async () => {
  await renderScreen('/vehicles');

  expect(await screen.findByText('Residential · Ends in 6 days')).toBeOnTheScreen();
});

test('Vehicle form names each missing field', async () => {
  await renderScreen('/vehicle-form');

  await pressButton('Save vehicle');

  expect(await screen.findByText('Give this vehicle a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the plate.')).toBeOnTheScreen();
});

test('Permit form requires an expiry date', async () => {
  await renderScreen('/vehicles/vehicle-1/permit-form');

  await pressButton('Save permit');

  expect(await screen.findByText('Choose the permit’s last valid day.')).toBeOnTheScreen();
});
