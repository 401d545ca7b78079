import type { ImportPreview } from '@portfolio-brief/api-client';
import {
  buildPositionPreview,
  buildSkippedRow,
  createFakeBackend,
  refuse,
  renderApp,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

const CONFIRM_ROUTE = 'POST /holdings/import/confirm';
const OVERLAP = buildPositionPreview({
  symbol: 'BTC',
  market: 'CRYPTO',
  quantity: '0.2',
  manual_holding: { id: 'holding-btc', quantity: '0.1' },
});

function buildPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    positions: [buildPositionPreview()],
    skipped_rows: [],
    missing_holdings: [],
    ...overrides,
  };
}

async function pickFile(reply: object, text: string | null = 'Symbol,Quantity') {
  const backend = createFakeBackend();
  backend.respond('POST /holdings/import', reply);
  backend.respond(CONFIRM_ROUTE, null);
  const app = await renderApp({ backend, initialRoutes: [{ name: 'ImportHoldings' }] });
  app.services.files.nextFile = text === null ? null : { name: 'positions.csv', text };
  await app.user.press(screen.getByRole('button', { name: 'Choose a CSV file' }));
  return app;
}

const findConfirmButton = () => screen.findByRole('button', { name: 'Import 1 position' });

it('shows the positions without saving them', async () => {
  const { backend } = await pickFile(buildPreview());

  expect(await screen.findByLabelText('AAPL, 10 shares at $150.00, $2,040.00')).toBeVisible();
  expect(backend.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

it('leaves with a toast after confirmation', async () => {
  const { user } = await pickFile(buildPreview());

  await user.press(await findConfirmButton());

  expect(await screen.findByText('Imported 1 position')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm positions')).toBeNull();
});

it('saves the positions on confirmation', async () => {
  const positions = [buildPositionPreview({ cost_per_unit: null })];
  const { backend, user } = await pickFile(buildPreview({ positions }));

  await user.press(await findConfirmButton());

  expect(backend.getRequests(CONFIRM_ROUTE)[0]?.body).toEqual({
    positions: [
      { symbol: 'AAPL', market: 'US', quantity: '10', cost_per_unit: null, cost_currency: 'USD' },
    ],
    replaced_holding_ids: [],
    removed_holding_ids: [],
  });
});

it('returns from the positions to the file prompt', async () => {
  const { user } = await pickFile(buildPreview());
  await findConfirmButton();

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
});

it('names the row, value and cause of a skipped row', async () => {
  const row = buildSkippedRow({ label: 'VOO', reason: 'invalid_cost', row_number: 4, value: 'x' });
  await pickFile(buildPreview({ skipped_rows: [row] }));

  expect(
    await screen.findByLabelText('VOO, Row 4, “x” · The cost needs to be a number, 0 or more.'),
  ).toBeVisible();
});

it('disables confirmation until an overlap is settled', async () => {
  await pickFile(buildPreview({ positions: [OVERLAP] }));

  expect(await findConfirmButton()).toBeDisabled();
});

it.each([
  { choice: /^Replace/, result: '0.1 BTC now, 0.2 BTC after' },
  { choice: /^Add/, result: '0.1 BTC now, 0.3 BTC after' },
])('shows the quantity that results from $choice', async ({ choice, result }) => {
  const { user } = await pickFile(buildPreview({ positions: [OVERLAP] }));

  await user.press(await screen.findByRole('radio', { name: choice }));

  expect(screen.getByText(result)).toBeVisible();
});

it.each([
  { choice: /^Replace/, replacedIds: ['holding-btc'] },
  { choice: /^Add/, replacedIds: [] },
])('sends the holdings that $choice replaces', async ({ choice, replacedIds }) => {
  const { backend, user } = await pickFile(buildPreview({ positions: [OVERLAP] }));
  await user.press(await screen.findByRole('radio', { name: choice }));

  await user.press(await findConfirmButton());

  expect(backend.getRequests(CONFIRM_ROUTE)[0]?.body).toMatchObject({
    replaced_holding_ids: replacedIds,
  });
});

it('removes only the selected missing holdings', async () => {
  const missingHoldings = ['VOO', 'MSFT'].map((symbol) =>
    buildPositionPreview({ symbol, manual_holding: { id: `holding-${symbol}`, quantity: '10' } }),
  );
  const { backend, user } = await pickFile(buildPreview({ missing_holdings: missingHoldings }));

  await user.press(await screen.findByRole('checkbox', { name: 'Remove VOO, 10 shares' }));
  await user.press(await findConfirmButton());

  expect(backend.getRequests(CONFIRM_ROUTE)[0]?.body).toMatchObject({
    removed_holding_ids: ['holding-VOO'],
  });
});

it('warns about a position that is also synced', async () => {
  await pickFile(buildPreview({ positions: [buildPositionPreview({ synced_quantity: '7' })] }));

  expect(await screen.findByText('You also have 7 shares synced. Both will count.')).toBeVisible();
});

it('retries a failed confirmation with the same idempotency key', async () => {
  const { backend, user } = await pickFile(buildPreview());
  backend.respond(CONFIRM_ROUTE, refuse(500, 'server_error'));

  await user.press(await findConfirmButton());
  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  await user.press(await findConfirmButton());

  const keys = backend
    .getRequests(CONFIRM_ROUTE)
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('offers another file when every row is skipped', async () => {
  await pickFile(buildPreview({ positions: [], skipped_rows: [buildSkippedRow()] }));

  expect(await screen.findByText('There are no positions we can import.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
});

it('explains an unreadable file with its row', async () => {
  await pickFile(refuse(422, 'csv_malformed', { row_number: 7 }));

  expect(await screen.findByText(/^Row 7 has a stray quotation mark/)).toBeVisible();
});

it('refuses a file over 1 MB without uploading it', async () => {
  const { backend } = await pickFile(buildPreview(), 'x'.repeat(1024 * 1024 + 1));

  expect(await screen.findByText('This file is over the 1 MB limit.')).toBeVisible();
  expect(backend.getRequests('POST /holdings/import')).toEqual([]);
});

it('uploads nothing when the picker is cancelled', async () => {
  const { backend } = await pickFile(buildPreview(), null);

  expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeEnabled();
  expect(backend.getRequests('POST /holdings/import')).toEqual([]);
});

it('disables confirmation while offline', async () => {
  const { services } = await pickFile(buildPreview());
  const confirmButton = await findConfirmButton();

  act(() => services.networkMonitor.setConnected(false));

  expect(confirmButton).toBeDisabled();
});
