import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { io } from 'socket.io-client';

import { createMemoryTokenStorage, createUnsignedToken } from '../../dev/fakes/token-storage';
import { createBackend } from './backend';
import { unwrapResponse } from './client';

const token = createUnsignedToken('a');
let backend;
let fetchMock;
let disconnect;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fetchMock = globalThis.fetch = jest.fn(async () => Response.json({ status: 'ok' }));
  const services = {
    apiUrl: 'http://127.0.0.1:8000',
    tokenStorage: createMemoryTokenStorage(token),
  };
  backend = createBackend(services, AsyncStorage);
  await backend.session.restore();
  disconnect = backend.connect();
});

afterEach(() => disconnect());

const getProfile = () => unwrapResponse(backend.api.GET('/me'));
const getSocket = () => io.mock.results[0].value;

test('a request carries the Bearer token', async () => {
  await getProfile();

  expect(fetchMock.mock.calls[0][1].headers.get('Authorization')).toBe(`Bearer ${token}`);
});

test('an error body becomes an ApiError', async () => {
  const body = { code: 'invalid_input', message: 'Too long.', fields: { note: 'Too long.' } };
  fetchMock.mockResolvedValue(Response.json(body, { status: 422 }));

  await expect(getProfile()).rejects.toMatchObject({ status: 422, ...body });
});

test('a proxy’s HTML error has a generic message and counts as offline', async () => {
  fetchMock.mockResolvedValue(new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(getProfile()).rejects.toThrow('Something went wrong. Please try again.');
  expect(backend.isOnline.getState()).toBe(false);
});

test('a 401 for a replaced token does not expire the new session', async () => {
  fetchMock.mockImplementation(async () => {
    await backend.session.signIn(createUnsignedToken('b'));
    return new Response('', { status: 401 });
  });

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  expect(backend.session.getState()).toMatchObject({ accountId: 'b', isExpired: false });
});

test('an unreachable server is probed until it answers', async () => {
  for (let index = 0; index < 2; index++) fetchMock.mockRejectedValueOnce(new TypeError('failed'));
  await expect(getProfile()).rejects.toMatchObject({ code: 'unreachable' });

  await jest.advanceTimersByTimeAsync(2999);
  expect(backend.isOnline.getState()).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(backend.isOnline.getState()).toBe(true);
});

test('losing the network counts as offline without a request', () => {
  NetInfo.addEventListener.mock.calls[0][0]({ isConnected: false });

  expect([backend.isOnline.getState(), fetchMock.mock.calls.length]).toEqual([false, 0]);
});

test('the reachability check of NetInfo is off', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test('a live handler gets its own events, and null after a connect or a resync', () => {
  const handler = jest.fn();
  backend.liveConnection.subscribe('alerts', handler);
  const emitEvent = getSocket().onAny.mock.calls[0][0];

  emitEvent('alerts', { id: 1 });
  emitEvent('reports', { id: 2 });
  emitEvent('resync');
  new Map(getSocket().on.mock.calls).get('connect')();

  expect(handler.mock.calls).toEqual([[{ id: 1 }], [null], [null]]);
});

test('signing out reconnects the live connection without a token', async () => {
  const sendAuth = jest.fn();

  await backend.session.clear();
  io.mock.calls[0][1].auth(sendAuth);

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
  expect(sendAuth).toHaveBeenCalledWith({ token: null });
});
