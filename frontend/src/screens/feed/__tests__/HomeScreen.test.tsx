import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderSignedIn } from '../../../../../test/support/render';
import { aWork } from '../../../../../test/support/workFields';
import { fetchStretch } from '../FeedService';
import { HomeScreen } from '../HomeScreen';

jest.mock('../FeedService');
jest.useFakeTimers();

const Stack = createNativeStackNavigator();

const serve = id =>
  fetchStretch.mockImplementation(async (_session, _filter, { hasWrapped }) =>
    hasWrapped ? [] : [aWork({ id, title: id })],
  );

// A browser has no pull to refresh, so this runs on React Native's own components.
test('pulling the feed down draws a new set from a new start', async () => {
  serve('before');
  renderSignedIn(
    <Stack.Navigator>
      <Stack.Screen name="Home" component={HomeScreen} />
    </Stack.Navigator>,
    { cached: ['before', 'after'].map(id => [['isLiked', id], false]) },
  );
  await screen.findByRole('link', { name: 'before' });

  serve('after');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(await screen.findByRole('link', { name: 'after' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'before' })).toBeNull();
  expect(new Set(fetchStretch.mock.calls.map(([, , { start }]) => start)).size).toBe(2);
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});
