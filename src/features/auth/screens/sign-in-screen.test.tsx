import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeOAuthBrowser } from '../../../../dev/fakes/oauth-browser';
import { createUnsignedToken } from '../../../../dev/fakes/token-storage';
import { pressButton } from '../../../../dev/testing/press-button';
import { renderApp } from '../../../../dev/testing/render-app';

const token = createUnsignedToken('a');
const responses = {
  'GET /auth/providers': { items: ['google'] },
  'POST /auth/code': { resendSeconds: 30 },
  'POST /auth/verify': { token },
  'POST /auth/oauth/start': { authorizationUrl: 'http://127.0.0.1/authorize', verifier: 'v' },
  'POST /auth/oauth/token': { token },
};

async function submitEmail(email, extraResponses = {}) {
  const app = await renderApp({ path: 'sign-in', responses: { ...responses, ...extraResponses } });
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Email me a code');
  return app;
}

test('a pasted code signs in without a further press', async () => {
  const { requests, fakes } = await submitEmail(' pat@example.test ');

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

  await waitFor(async () => expect(await fakes.tokenStorage.load()).toBe(token));
  expect(requests.find(({ path }) => path === '/auth/verify').body).toEqual({
    email: 'pat@example.test',
    code: '123456',
  });
});

test('an invalid email shows an inline error', async () => {
  await submitEmail('pat@example');

  expect(
    await screen.findByText('Enter an email address like name@example.com.'),
  ).toBeOnTheScreen();
});

test('resend is available after 30 seconds', async () => {
  await submitEmail('pat@example.test');
  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a rate-limited user can enter a code that was already sent', async () => {
  const error = Response.json({ code: 'rate_limited', message: 'Too many.' }, { status: 429 });
  await submitEmail('pat@example.test', { 'POST /auth/code': error });

  await pressButton('I already have a code');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('only configured providers are shown', async () => {
  await renderApp({ path: 'sign-in', responses });

  await screen.findByRole('button', { name: 'Continue with Google' });

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('an unverified provider email shows the reason', async () => {
  const oauthBrowser = createFakeOAuthBrowser('evenside://oauth?error=unverified_email');
  await renderApp({ path: 'sign-in', responses, services: { oauthBrowser } });

  await pressButton('Continue with Google');

  expect(await screen.findByText(/email isn’t verified/)).toBeOnTheScreen();
});
