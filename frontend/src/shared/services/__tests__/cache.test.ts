import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { readAgain } from '../listCache';
import { putWork, workKeys } from '../workCache';

const queryKey = workKeys.list('liked');
const listOf = items => ({ pages: [{ items, next: null }], pageParams: [null] });
const newClient = () =>
  new QueryClient({ defaultOptions: { queries: { staleTime: 30_000, gcTime: Infinity } } });

test.each([
  ['was invalidated', client => client.invalidateQueries({ queryKey })],
  ['is old', client => client.setQueryData(queryKey, list => list, { updatedAt: 1 })],
])('a list that %s is still read again after one of its works changes', async (_, makeStale) => {
  const client = newClient();
  client.setQueryData(queryKey, listOf([{ id: 'a', likeCount: 1 }]));
  await makeStale(client);

  putWork(client, 'a', { id: 'a', likeCount: 0 });

  expect(client.getQueryData(queryKey)).toEqual(listOf([{ id: 'a', likeCount: 0 }]));
  expect(await client.query({ queryKey, queryFn: () => listOf([]) })).toEqual(listOf([]));
});

test('a first load that began before a write does not have the last word', async () => {
  const client = newClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before').mockResolvedValue('after');
  const close = new QueryObserver(client, { queryKey, queryFn }).subscribe(jest.fn());

  readAgain(client, queryKey);

  await waitFor(() => expect(client.getQueryData(queryKey)).toBe('after'));
  close();
});
