import { launchSignedInPhone, type SimulatedPhone } from '../../dev/testing/simulated-phone';

let phone: SimulatedPhone;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone = await launchSignedInPhone('a');
  phone.server.isReachable = false;
});

async function cacheQuery(queryKey: unknown[], size: number) {
  phone.dataLayer.queryClient.setQueryData(queryKey, 'x'.repeat(size));
  await jest.advanceTimersByTimeAsync(0);
}

const getCachedKeys = () =>
  phone.dataLayer.queryClient.getQueriesData({}).map(([queryKey]) => queryKey.join('/'));

test('a relaunch restores a query with its fetch time and sends no request', async () => {
  const fetchTime = Date.now();
  await cacheQuery(['city'], 3);
  jest.advanceTimersByTime(30 * 24 * 3_600_000);

  await phone.launch();

  const state = phone.dataLayer.queryClient.getQueryState(['city']);
  expect(state).toMatchObject({ data: 'xxx', dataUpdatedAt: fetchTime });
  expect(phone.dataLayer.backend.isOnline.getState()).toBe(true);
});

test('a query with meta.persist false is not stored', async () => {
  const options = { queryKey: ['search'], queryFn: () => 'result', meta: { persist: false } };

  await phone.dataLayer.queryClient.fetchQuery(options);

  expect(phone.storedItems.size).toBe(0);
});

test('tiles past 3 MB evict the oldest tiles and no other query', async () => {
  await cacheQuery(['rules'], 100);
  for (const index of [1, 2, 3, 4]) await cacheQuery(['tiles', index], 900_000);

  await phone.launch();

  expect(getCachedKeys()).toEqual(['rules', 'tiles/2', 'tiles/3', 'tiles/4']);
});

test('a value too large for Android to read back is not stored', async () => {
  await cacheQuery(['zones'], 2_000_000);

  expect(phone.storedItems.size).toBe(0);
});

test.each([
  ['truncated JSON', (value) => value.slice(0, 20)],
  ['another shape', () => '[1]'],
  ['another version', (value) => value.replace('"buster":"1"', '"buster":"0"')],
])('a cache entry with %s is dropped and the others are restored', async (_name, corrupt) => {
  await cacheQuery(['city'], 1);
  await cacheQuery(['rules'], 1);
  phone.storedItems.set('query-["city"]', corrupt(phone.storedItems.get('query-["city"]')));

  await phone.launch();

  expect(getCachedKeys()).toEqual(['rules']);
  expect([...phone.storedItems.keys()]).toEqual(['query-["rules"]']);
});

test('on a full storage a query stays in memory', async () => {
  phone.storageCapacity = 0;

  await cacheQuery(['city'], 3);

  expect(phone.dataLayer.queryClient.getQueryData(['city'])).toBe('xxx');
});

test('on a full storage a write evicts tiles first and survives a relaunch', async () => {
  await cacheQuery(['rules'], 1000);
  await cacheQuery(['tiles', 1], 1000);
  phone.storageCapacity = phone.getStoredSize();

  await phone.notes.create({ text: 'one' });
  await phone.launch();

  expect(getCachedKeys()).toEqual(['rules']);
  expect(phone.getRows()).toMatchObject([{ text: 'one' }]);
});

test('a write that cannot be stored is refused and not shown', async () => {
  phone.storageCapacity = 0;

  await expect(phone.notes.create({ text: 'one' })).rejects.toMatchObject({ code: 'storage_full' });

  expect(phone.getRows()).toEqual([]);
});

test('a write past the size limit of the queue is refused and earlier writes stay', async () => {
  await phone.notes.create({ text: 'one' });

  await expect(phone.notes.create({ text: 'x'.repeat(800_000) })).rejects.toMatchObject({
    code: 'queue_full',
  });

  expect(phone.getRows()).toMatchObject([{ text: 'one' }]);
});

describe('an unreadable queue', () => {
  const QUEUE_KEY = 'write-queue-a';
  const getStoredValues = () => [...phone.storedItems.values()];

  test.each(['{"version":1,"wri', '{"version":2,"writes":[]}', '{"version":1,"writes":[null]}'])(
    '%s is reported and kept, and new writes work',
    async (storedText) => {
      phone.storedItems.set(QUEUE_KEY, storedText);

      await phone.launch();
      await phone.notes.create({ text: 'one' });

      expect(phone.dataLayer.notices.getState()).toEqual([
        'Some unsent changes can’t be read. They stay on this phone, and updating Evenside may recover them.',
      ]);
      expect(getStoredValues()).toContain(storedText);
      expect(phone.getRows()).toMatchObject([{ text: 'one' }]);
    },
  );

  test('keeps sending the writes beside a malformed one', async () => {
    await phone.notes.create({ text: 'one' });
    const storedText = String(phone.storedItems.get(QUEUE_KEY));
    phone.storedItems.set(QUEUE_KEY, storedText.replace('"writes":[', '"writes":[null,'));

    await phone.launch();
    await phone.reconnect();

    expect([...phone.server.getNotes('a').values()]).toMatchObject([{ text: 'one' }]);
  });

  test('is sent once, before newer writes, when its version becomes readable', async () => {
    const replaceVersion = (previous: number, next: number) =>
      phone.storedItems.forEach((value, key, items) =>
        items.set(key, value.replace(`"version":${previous}`, `"version":${next}`)),
      );
    await phone.notes.create({ text: 'one' });
    replaceVersion(1, 2);
    await phone.launch();
    await phone.notes.create({ text: 'two' });

    replaceVersion(2, 1);
    await phone.launch();
    await phone.reconnect();
    await phone.launch();
    await phone.reconnect();

    expect([...phone.server.getNotes('a').values()]).toMatchObject([
      { text: 'one' },
      { text: 'two' },
    ]);
    expect(phone.server.writeLog).toHaveLength(2);
  });

  test('is not overwritten when the storage has no space for its backup', async () => {
    phone.storedItems.set(QUEUE_KEY, '{"version":2}');
    phone.storageCapacity = phone.getStoredSize();

    await phone.launch();

    await expect(phone.notes.create({ text: 'one' })).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(getStoredValues()).toEqual(['{"version":2}']);
  });

  test('is removed by signing out', async () => {
    phone.storedItems.set(QUEUE_KEY, '{"version":2}');
    await phone.launch();

    await phone.dataLayer.signOut();

    expect(getStoredValues()).toEqual([]);
  });
});

test('an unreadable token starts a guest session', async () => {
  await phone.tokenStorage.save('not a JWT');

  await phone.launch();

  expect(phone.dataLayer.session.getState().accountId).toBeNull();
});
