import { launchSignedInPhone, type SimulatedPhone } from '../../dev/testing/simulated-phone';

const PHOTO_PATH = 'unsent-photos/p.jpg';
const UNREADABLE_QUEUE = `{"version":2,"uploads":["${PHOTO_PATH}"]}`;

let phone: SimulatedPhone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone('a');
  phone.server.isReachable = false;
  phone.photos.listPaths.mockResolvedValue([PHOTO_PATH]);
  phone.photos.upload.mockRejectedValue(new TypeError('Network request failed'));
});

describe.each([
  ['sign-out', { shouldRevokeToken: true }],
  ['account deletion', { shouldRevokeToken: false }],
])('%s', (_name, options) => {
  test('deletes the files that were shared', async () => {
    await phone.share.shareFile({ name: 'data.json', mimeType: 'application/json', content: '{}' });

    await phone.dataLayer.signOut(options);

    expect(phone.share.sharedFiles).toEqual([]);
  });

  test('deletes downloaded and temporary images', async () => {
    await phone.dataLayer.signOut(options);

    expect(phone.photos.clearCache).toHaveBeenCalled();
  });

  test('deletes the photos of an unreadable queue', async () => {
    phone.storedItems.set('write-queue-a', UNREADABLE_QUEUE);
    await phone.launch();

    await phone.dataLayer.signOut(options);

    expect(phone.photos.remove.mock.calls).toEqual([['unsent-photos/p.jpg']]);
  });

  test('deletes a photo that was stored but never queued', async () => {
    await phone.dataLayer.signOut(options);

    expect(phone.photos.remove.mock.calls).toEqual([['unsent-photos/p.jpg']]);
  });

  test('keeps a photo that another account has queued', async () => {
    await phone.notes.addFile('x', 'photos', { id: 'p', path: PHOTO_PATH });
    await phone.signIn('b');

    await phone.dataLayer.signOut(options);

    expect(phone.photos.remove).not.toHaveBeenCalled();
  });

  test('keeps a photo in the unreadable queue of another account', async () => {
    phone.storedItems.set('write-queue-a', UNREADABLE_QUEUE);
    await phone.launch();
    await phone.signIn('b');

    await phone.dataLayer.signOut(options);

    expect(phone.photos.remove).not.toHaveBeenCalled();
  });

  test('deletes singly cached zones and keeps tiles', async () => {
    phone.dataLayer.queryClient.setQueryData(['zones', 'favorite'], {});
    phone.dataLayer.queryClient.setQueryData(['tiles', '14/1/1'], {});
    await jest.advanceTimersByTimeAsync(0);

    await phone.dataLayer.signOut(options);

    expect([...phone.storedItems.keys()]).toEqual(['query-["tiles","14/1/1"]']);
  });
});
