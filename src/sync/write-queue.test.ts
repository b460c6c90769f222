import { INVALID_TEXT } from '../../dev/testing/collection-server';
import { launchSignedInPhone, type SimulatedPhone } from '../../dev/testing/simulated-phone';

let phone: SimulatedPhone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchSignedInPhone('a');
});

afterEach(() => jest.clearAllTimers());

const describeRows = () => phone.getRows().map((row) => `${row.text}: ${row.sync.status}`);
const getServerTexts = (accountId = 'a') =>
  [...phone.server.getNotes(accountId).values()].map((note) => note.text);

async function disconnect() {
  phone.server.isReachable = false;
  await phone.dataLayer.api.GET('/health').catch(() => undefined);
}

function submitReport() {
  const expiry = { expiresAt: Date.now() + 3_600_000, notice: 'Too old.', rejectionNotice: 'No.' };
  const body = { id: 'r', text: 'open' };
  return phone.dataLayer.writeQueue.enqueueWrite(
    { method: 'POST', path: '/notes', resource: '/reports', recordId: 'r', body, expiry },
    { awaitOutcome: true },
  );
}

describe('pending writes', () => {
  test('an offline create is shown as pending after a relaunch', async () => {
    await disconnect();
    await phone.notes.create({ text: 'one' });

    await phone.launch();

    expect(describeRows()).toEqual(['one: pending']);
  });

  test('writes are sent in order after a reconnect', async () => {
    await disconnect();
    await phone.notes.create({ id: 'x', text: 'one' });
    await phone.notes.create({ id: 'y', text: 'two' });
    await phone.notes.update('x', { text: 'three' });
    await phone.notes.remove('y');

    await phone.reconnect();

    expect(phone.server.writeLog).toEqual([
      'POST /notes',
      'POST /notes',
      'PUT /notes/x',
      'DELETE /notes/y',
    ]);
  });

  test('an acknowledged row is still shown after an offline relaunch', async () => {
    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });
    await disconnect();

    await phone.launch();

    expect(describeRows()).toEqual(['one: synced']);
  });

  test('a refresh does not overwrite a pending row', async () => {
    await phone.notes.create({ id: 'x', text: 'one' }, { awaitOutcome: true });
    phone.server.faults.push('serverError');
    await phone.notes.update('x', { text: 'two' }, { awaitOutcome: true });

    await phone.refresh();

    expect(describeRows()).toEqual(['two: pending']);
  });

  test('a refresh that began before a write does not remove its row', async () => {
    let resolveRefresh;
    const staleResponse = new Promise<Response>((resolve) => (resolveRefresh = resolve));
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(staleResponse);
    const refresh = phone.refresh();
    await jest.advanceTimersByTimeAsync(0);
    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });

    resolveRefresh(Response.json({ items: [], nextCursor: null }));
    await refresh;
    await jest.advanceTimersByTimeAsync(0);

    expect(describeRows()).toEqual(['one: synced']);
  });

  test('a refresh reads every page', async () => {
    phone.server.pageSize = 2;
    for (const id of ['1', '2', '3']) phone.server.getNotes('a').set(id, { id, text: id });

    await phone.refresh();

    expect(describeRows()).toEqual(['1: synced', '2: synced', '3: synced']);
  });
});

describe('retries', () => {
  test('a create whose response is lost makes one row', async () => {
    phone.server.faults.push('lostResponse');
    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });

    await phone.reconnect();

    expect(phone.server.writeLog).toEqual(['POST /notes', 'POST /notes']);
    expect(describeRows()).toEqual(['one: synced']);
  });

  test('a response after the 8 s timeout counts as offline, and the replay makes one row', async () => {
    phone.server.faults.push('lateResponse');
    await phone.notes.create({ text: 'one' });

    await jest.advanceTimersByTimeAsync(7999);
    expect(phone.dataLayer.backend.isOnline.getState()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(phone.dataLayer.backend.isOnline.getState()).toBe(false);
    await jest.advanceTimersByTimeAsync(1000);
    await phone.reconnect();

    expect([getServerTexts(), describeRows()]).toEqual([['one'], ['one: synced']]);
  });

  test('a 5xx is retried after 1, 2 and 4 seconds', async () => {
    phone.dataLayer.writeQueue.start();
    await jest.advanceTimersByTimeAsync(0);
    phone.server.faults.push('serverError', 'serverError', 'serverError');
    await phone.notes.create({ text: 'one' });

    const requestCounts = [];
    for (const delayMs of [999, 1, 1999, 1, 3999, 1]) {
      await jest.advanceTimersByTimeAsync(delayMs);
      requestCounts.push(phone.server.writeLog.length);
    }

    expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test.each([404, 429])('a %d from a proxy does not discard a queued delete', async (status) => {
    await phone.notes.create({ id: 'x', text: 'one' }, { awaitOutcome: true });
    await disconnect();
    await phone.notes.remove('x');
    phone.server.isReachable = true;
    await phone.dataLayer.api.GET('/health');
    jest.spyOn(phone.server, 'fetch').mockResolvedValueOnce(new Response('<html>', { status }));

    await phone.dataLayer.writeQueue.replayPendingWrites();
    await phone.reconnect();

    expect(getServerTexts()).toEqual([]);
  });

  test('a 200 with an HTML body is not an acknowledgement', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response('<html>Wi-Fi login</html>'));

    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });

    expect(describeRows()).toEqual(['one: pending']);
  });
});

describe('rejections', () => {
  beforeEach(async () => {
    await phone.notes.create({ id: 'x', text: INVALID_TEXT });
    await phone.reconnect();
  });

  test('a rejected row keeps its reason and does not block later writes', async () => {
    await phone.notes.create({ text: 'two' }, { awaitOutcome: true });

    expect(describeRows()).toEqual(['two: synced', 'invalid: rejected']);
    expect(phone.getRows()[1].sync).toMatchObject({ message: 'That text is not allowed.' });
  });

  test('a child waits for its rejected parent, and syncs once the parent is corrected', async () => {
    await phone.notes.create({ text: 'child', parentId: 'x' }, { awaitOutcome: true });
    expect(describeRows()).toEqual(['invalid: rejected', 'child: pending']);

    await phone.notes.update('x', { text: 'parent' });
    await phone.reconnect();

    expect(getServerTexts()).toEqual(['parent', 'child']);
  });

  test('discarding a rejected create discards its children', async () => {
    await phone.notes.create({ text: 'child', parentId: 'x' });

    await phone.notes.discard('x');

    expect(phone.dataLayer.writeQueue.getWrites()).toEqual([]);
  });

  test('a correction that is rejected again keeps the row', async () => {
    await phone.notes.update('x', { text: INVALID_TEXT }, { awaitOutcome: true });
    await phone.reconnect();

    expect(describeRows()).toEqual(['invalid: rejected']);
  });

  test('discarding a rejected edit restores the saved row', async () => {
    await phone.notes.update('x', { text: 'one' });
    await phone.notes.update('x', { text: INVALID_TEXT });
    await phone.reconnect();

    await phone.notes.discard('x');

    expect(describeRows()).toEqual(['one: synced']);
  });
});

describe('writes that expire', () => {
  test('an awaited 429 is thrown with retryMinutes and never retried', async () => {
    phone.server.faults.push('rateLimit');

    await expect(submitReport()).rejects.toMatchObject({ status: 429, retryMinutes: 7 });

    await phone.reconnect();
    expect(phone.server.writeLog).toEqual(['POST /notes']);
  });

  test.each([
    [59, ['open'], []],
    [60, [], ['Too old.']],
  ])(
    'after %i minutes offline the server has %j and the notices are %j',
    async (minutes, texts, notices) => {
      await disconnect();
      await submitReport();
      await jest.advanceTimersByTimeAsync(minutes * 60_000);

      await phone.reconnect();

      expect([getServerTexts(), phone.dataLayer.notices.getState()]).toEqual([texts, notices]);
    },
  );

  test('a 429 after a reconnect becomes a notice', async () => {
    await disconnect();
    await submitReport();
    phone.server.faults.push('rateLimit');

    await phone.reconnect();

    expect(phone.dataLayer.notices.getState()).toEqual(['No. Try again in 7 min.']);
  });
});

describe('photos', () => {
  beforeEach(async () => {
    await disconnect();
    phone.server.getNotes('a').set('x', { id: 'x', text: 'one', photos: [] });
    await phone.notes.create({ id: 'x', text: 'one' });
    await phone.notes.addFile('x', 'photos', { id: 'p', path: 'photos/p.jpg' });
  });

  test('an acknowledged upload joins its row and releases the local file', async () => {
    phone.photos.upload.mockResolvedValue({ status: 201, body: '{"id":"p","url":"/p"}' });

    await phone.reconnect();

    expect(phone.getRows()[0].photos).toEqual([{ id: 'p', url: '/p' }]);
    expect(phone.photos.remove.mock.calls).toEqual([['photos/p.jpg']]);
  });

  test('a failed upload keeps the local file and its row pending', async () => {
    phone.photos.upload.mockRejectedValue(new TypeError('Network request failed'));

    await phone.reconnect();

    expect(describeRows()).toEqual(['one: pending']);
    expect(phone.photos.remove).not.toHaveBeenCalled();
  });

  test('a write behind a slow upload reports that it is queued after 8 seconds', async () => {
    phone.photos.upload.mockReturnValue(new Promise(() => {}));
    void phone.reconnect();
    await jest.advanceTimersByTimeAsync(0);

    const outcome = submitReport();
    await jest.advanceTimersByTimeAsync(8000);

    expect(await outcome).toEqual({ status: 'queued' });
  });

  test('signing out removes the local file', async () => {
    await phone.dataLayer.signOut();

    expect(phone.photos.remove.mock.calls).toEqual([['photos/p.jpg']]);
  });
});

describe('accounts', () => {
  test('after a 401, another account neither sees nor sends the write, and its owner syncs it once', async () => {
    phone.revokeToken();
    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });
    expect(phone.dataLayer.session.getState()).toEqual({
      accountId: 'a',
      token: null,
      isExpired: true,
    });

    await phone.signIn('b');
    await phone.reconnect();
    expect([describeRows(), getServerTexts('a'), getServerTexts('b')]).toEqual([[], [], []]);

    await phone.signIn('a');
    await phone.reconnect();
    expect([getServerTexts('a'), getServerTexts('b')]).toEqual([['one'], []]);
  });

  test('signing out leaves only public data in the storage', async () => {
    phone.dataLayer.queryClient.setQueryData(['city'], 'Madison');
    await phone.notes.create({ text: 'one' }, { awaitOutcome: true });
    await disconnect();
    await phone.notes.create({ text: 'two' });

    await phone.dataLayer.signOut();

    expect([...phone.storedItems.keys()]).toEqual(['query-["city"]']);
    expect(await phone.tokenStorage.load()).toBeNull();
  });

  test('signing out revokes the token although a cleanup fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { token } = phone.dataLayer.session.getState();
    phone.dataLayer.signOutCleanups.add(() => Promise.reject(new Error('cleanup failed')));

    await phone.dataLayer.signOut();

    expect([...phone.server.revokedTokens]).toEqual([token]);
  });
});
