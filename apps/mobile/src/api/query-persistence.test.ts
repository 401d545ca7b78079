import type { QueryKey } from '@tanstack/react-query';

import { useSession } from '~/session';

import { createQueryClient } from './query-client';
import { startQueryPersistence } from './query-persistence';

const DAY_MS = 24 * 60 * 60 * 1000;

async function readAfterRestart(queryKey: QueryKey, data: unknown, updatedAt = Date.now()) {
  useSession.setState({ token: 'test-token' });
  const queryClient = createQueryClient();
  const stopPersistence = await startQueryPersistence(queryClient);
  queryClient.setQueryData(queryKey, data, { updatedAt });
  await jest.advanceTimersByTimeAsync(2_000);
  stopPersistence();

  const restartedClient = createQueryClient();
  (await startQueryPersistence(restartedClient))();
  return restartedClient.getQueryData(queryKey);
}

describe('the stored cache', () => {
  it('keeps only the first page of a list', async () => {
    const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

    expect(await readAfterRestart(['/briefs'], data)).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });

  it('omits search results', async () => {
    expect(await readAfterRestart(['/instruments', { query: 'sam' }], {})).toBeUndefined();
  });

  it('omits the price that fills in a cost', async () => {
    expect(await readAfterRestart(['/instruments/US/AAPL'], {})).toBeUndefined();
  });

  it('omits a response that is 14 days old', async () => {
    expect(await readAfterRestart(['/briefs/1'], {}, Date.now() - 14 * DAY_MS)).toBeUndefined();
  });
});
