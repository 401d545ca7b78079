import type { Connection } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildConnection,
  buildConnectionOverview,
  buildHolding,
  buildPortal,
  buildPortfolio,
  buildSkippedRow,
  createFakeBackend,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

const SYNCED_HOLDING = buildHolding({ source: 'brokerage', connection_id: 'connection-1' });

function createBackend(connection: Connection) {
  const backend = createFakeBackend();
  backend.respond('GET /portfolio', buildPortfolio({ holdings: [SYNCED_HOLDING] }));
  backend.respond('GET /connections', buildConnectionOverview(connection));
  backend.respond('POST /connections/sync', null);
  backend.respond('POST /connections/connection-1/reconnect', buildPortal());
  return backend;
}

async function pullToRefresh() {
  await screen.findByRole('button', { name: /^AAPL/ });
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(0);
}

it('says on Home how many positions are not included, and why', async () => {
  const backend = createBackend(buildConnection({ skipped_rows: [buildSkippedRow()] }));
  const { user } = await renderApp({ backend });
  expect(await screen.findByText('1 position not included')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'See why' }));

  expect(screen.getByLabelText(/^AAPL Mar 19 250 Call, Options aren’t tracked/)).toBeVisible();
});

it('says so on an empty Home when every position is left out', async () => {
  const backend = createBackend(buildConnection({ skipped_rows: [buildSkippedRow()] }));
  backend.respond('GET /portfolio', buildPortfolio({ holdings: [] }));

  await renderApp({ backend });

  expect(await screen.findByText('1 position not included')).toBeVisible();
});

it('updates the count after a sync', async () => {
  const backend = createBackend(buildConnection());
  await renderApp({ backend });
  const skippedRows = [buildSkippedRow(), buildSkippedRow({ reason: 'short_position' })];
  backend.respond(
    'GET /connections',
    buildConnectionOverview(buildConnection({ skipped_rows: skippedRows })),
  );

  act(() => backend.emit({ type: 'connection.changed' }));

  expect(await screen.findByText('2 positions not included')).toBeVisible();
});

it('tags the holdings of a broken connection as stale', async () => {
  await renderApp({ backend: createBackend(buildConnection({ status: 'broken' })) });

  expect(await screen.findByRole('button', { name: /^AAPL.*stale/ })).toBeVisible();
});

it('reconnects a broken connection from Home', async () => {
  const backend = createBackend(buildConnection({ status: 'broken' }));
  const { user } = await renderApp({ backend });
  expect(await screen.findByText('Sample Securities hasn’t synced since Jan 6.')).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Reconnect' }));

  expect(await screen.findByLabelText('Brokerage portal')).toBeVisible();
});

it('requests a sync on pull to refresh', async () => {
  const { backend } = await renderApp({ backend: createBackend(buildConnection()) });

  await pullToRefresh();

  expect(backend.getRequests('POST /connections/sync')).toHaveLength(1);
});

it('requests no sync without a connection', async () => {
  const { backend } = await renderApp();

  await pullToRefresh();

  expect(backend.getRequests('POST /connections/sync')).toEqual([]);
});

it('names the institution and the last sync on Holding Detail', async () => {
  await renderApp({
    backend: createBackend(buildConnection()),
    initialRoutes: [{ name: 'HoldingDetail', params: { holdingId: SYNCED_HOLDING.id } }],
  });

  expect(await screen.findByText('Synced from Sample Securities')).toBeVisible();
  expect(screen.getByText('Last synced Jan 6, 4:00 PM')).toBeVisible();
});
