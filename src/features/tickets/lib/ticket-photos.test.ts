import { listTicketPhotos } from './ticket-photos';

const ticket = { id: 'ticket-1', photos: [{ id: 'a', url: '/a' }] };
const getUri = (path: string) => `file:///${path}`;

test('appends the unsent photos of this ticket only', () => {
  const uploads = [
    { id: 'b', rowId: 'ticket-1', path: 'b.jpg' },
    { id: 'c', rowId: 'ticket-2', path: 'c.jpg' },
  ];

  expect(listTicketPhotos(ticket, { uploads, deletedIds: new Set() }, getUri)).toEqual([
    { id: 'a', url: '/a' },
    { id: 'b', uri: 'file:///b.jpg' },
  ]);
});

test('lists a photo once when its upload was stored but not acknowledged', () => {
  const uploads = [{ id: 'a', rowId: 'ticket-1', path: 'a.jpg' }];

  expect(listTicketPhotos(ticket, { uploads, deletedIds: new Set() }, getUri)).toHaveLength(1);
});

test('hides a photo whose deletion is queued', () => {
  expect(listTicketPhotos(ticket, { uploads: [], deletedIds: new Set('a') }, getUri)).toEqual([]);
});
