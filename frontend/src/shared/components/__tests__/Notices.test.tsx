import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { showNotice } from '../../services/notices';
import { Notices } from '../Notices';

const wait = ms => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => {
  jest.useFakeTimers();
  renderSignedIn(<Notices />);
});
afterEach(() => jest.useRealTimers());

test('the banner shows for an outage that is known right at the start, until it ends', () => {
  act(() => onlineManager.setOnline(false));
  wait(1_000);
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();

  act(() => onlineManager.setOnline(true));
  wait(1_000);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a notice that comes just as the last one leaves is shown', () => {
  act(() => showNotice('First'));
  wait(3_020);
  act(() => showNotice('Second'));
  wait(1_000);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
