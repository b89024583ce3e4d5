import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { Packs } from '../components/Packs';

const OFFER = { packId: 'points_100', points: 100, price: '0,99 €', accountToken: 'token' };

const renderPacks = (billing, offers) =>
  renderSignedIn(<Packs />, { ports: { billing }, cached: [[['offers'], offers]] });

test.each([
  ['there is no billing adapter', null, undefined],
  ['no pack is on sale', {}, []],
])('buying is unavailable when %s', (_, billing, offers) => {
  renderPacks(billing, offers);

  expect(screen.getByText(/Buying points is unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['pending', /Waiting for payment/],
  ['failed', /Nothing was charged/],
])('a sheet that ends as %s with no receipt says so', async (status, notice) => {
  const buy = jest.fn().mockResolvedValue({ providerRef: null, status });
  renderPacks({ buy }, [OFFER]);

  fireEvent.press(screen.getByRole('button', { name: 'Buy · 0,99 €' }));

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(notice),
    ),
  );
  expect(buy.mock.calls).toEqual([['points_100', 'token']]);
});
