import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { useLocate } from '@/hooks/use-locate';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(() => new Promise(() => undefined)),
}));

jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('the wait for a position starts once the permission prompt is answered', async () => {
  let answer;
  requestForegroundPermissionsAsync.mockReturnValueOnce(
    new Promise((resolve) => (answer = resolve)),
  );
  const { result } = await renderHook(() => useLocate(jest.fn()));
  await act(() => result.current.start());
  await pass(60_000);
  answer({ granted: true });
  await pass(7900);
  expect(result.current).toMatchObject({ locating: true, problem: undefined });
  await pass(200);
  expect(result.current.problem).toBe('silent');
});

test.each([
  ['start', { precise: true }, { accuracy: Accuracy.High, mayShowUserSettingsDialog: true }],
  ['startUnasked', {}, { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }],
])('%s with %j asks the phone with %j', async (way, options, asked) => {
  const { result } = await renderHook(() => useLocate(jest.fn(), undefined, options));
  await act(() => result.current[way]());
  await pass(0);
  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(asked);
});
