import { onlineManager } from '@tanstack/react-query';
import { askServer, watchConnection } from '../connection';

jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  getDocFromServer: jest.fn(),
}));
jest.useFakeTimers();

test('a request that times out after a sign-out does not keep the next person offline', async () => {
  const signOut = watchConnection({ uid: 'first' });
  const unanswered = askServer(() => new Promise(jest.fn())).catch(error => error.reason);
  signOut();
  await jest.runAllTimersAsync();
  expect(await unanswered).toBe('unreachable');

  const stop = watchConnection({ uid: 'second' });
  await jest.runAllTimersAsync();

  expect(onlineManager.isOnline()).toBe(true);
  stop();
});
