import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServicesProvider } from '@/services/services';

import { useNow } from './use-now';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

function renderUseNow() {
  const services = { clock: { now: () => Date.now() } };
  return renderHook(() => useNow(60_000), {
    wrapper: ({ children }) => <ServicesProvider value={services}>{children}</ServicesProvider>,
  });
}

test('useNow refreshes after each interval', () => {
  const { result } = renderUseNow();

  act(() => jest.advanceTimersByTime(90_000));

  expect(result.current).toBe(60_000);
});

test('useNow refreshes when the app returns to the foreground', () => {
  const { result } = renderUseNow();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(500_000);
  act(() => onAppStateChange('active'));

  expect(result.current).toBe(500_000);
});
