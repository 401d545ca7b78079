import {
  advanceTime,
  buildConnection,
  buildPortal,
  buildPositionPreview,
  buildSkippedRow,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
  type FakeBackend,
} from '@portfolio-brief/dev/testing';
import { fireEvent, screen } from '@testing-library/react-native';

const AUTHORIZE_ROUTE = 'POST /connections/connection-1/authorize';
const POSITIONS_ROUTE = 'GET /connections/connection-1/positions';
const CONFIRM_ROUTE = 'POST /connections/connection-1/confirm';
const DELETE_ROUTE = 'DELETE /connections/connection-1';
const PENDING_POSITIONS = {
  institution: 'Sample Securities',
  positions: [buildPositionPreview()],
  skipped_rows: [buildSkippedRow()],
};

let backend: FakeBackend;

beforeEach(() => {
  backend = createFakeBackend();
  backend.respond('POST /connections', buildPortal());
  backend.respond('POST /connections/connection-1/reconnect', buildPortal());
  backend.respond(AUTHORIZE_ROUTE, buildConnection({ status: 'pending' }));
  backend.respond(POSITIONS_ROUTE, PENDING_POSITIONS);
  backend.respond(CONFIRM_ROUTE, buildConnection());
  backend.respond(DELETE_ROUTE, null);
});

function openConnectScreen(params?: { connectionId: string }) {
  return renderApp({ backend, initialRoutes: [{ name: 'ConnectBrokerage', params }] });
}

async function returnFromPortal(query = 'code=the-code&state=the-state') {
  const portal = await screen.findByLabelText('Brokerage portal');
  fireEvent(portal, 'return', `${buildPortal().return_url}?${query}`);
  await advanceTime(0);
}

async function openConfirmStep() {
  const { user } = await openConnectScreen();
  await returnFromPortal();
  return { user, importButton: await screen.findByRole('button', { name: 'Import 1 position' }) };
}

it('opens the portal that the server names', async () => {
  await openConnectScreen();

  expect(await screen.findByHintText('https://brokerage.example.com/authorize')).toBeVisible();
});

it('sends the code and state of the redirect to the server', async () => {
  await openConnectScreen();

  await returnFromPortal('code=a%2Bb&state=xyz');

  expect(backend.getRequests(AUTHORIZE_ROUTE)[0]?.body).toEqual({ code: 'a+b', state: 'xyz' });
});

it('shows the positions and those left out before importing anything', async () => {
  await openConfirmStep();

  expect(screen.getByText('Options aren’t tracked, so this one is left out.')).toBeVisible();
  expect(backend.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

it('returns to Home and keeps the connection after the import', async () => {
  const { user, importButton } = await openConfirmStep();

  await user.press(importButton);
  await advanceTime(1000);

  expect(screen.getByText('Sample Securities is connected.')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm positions')).toBeNull();
  expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
});

it.each([
  [/^Replace/, ['holding-aapl']],
  [/^Keep both/, []],
])('applies the choice %s to a duplicated manual holding', async (choice, expectedIds) => {
  const position = buildPositionPreview({ manual_holding: { id: 'holding-aapl', quantity: '4' } });
  backend.respond(POSITIONS_ROUTE, { ...PENDING_POSITIONS, positions: [position] });
  const { user, importButton } = await openConfirmStep();

  await user.press(screen.getByRole('radio', { name: choice }));
  await user.press(importButton);

  expect(backend.getRequests(CONFIRM_ROUTE)[0]?.body).toEqual({
    replaced_holding_ids: expectedIds,
  });
});

it('discards the connection when the positions are not confirmed', async () => {
  const { user } = await openConfirmStep();

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(1000);

  expect(backend.getRequests(DELETE_ROUTE)).toHaveLength(1);
});

it('keeps a connection whose confirmation timed out, since it may have succeeded', async () => {
  backend.respond(CONFIRM_ROUTE, neverRespond);
  const { user, importButton } = await openConfirmStep();
  await user.press(importButton);
  await advanceTime(8000);

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTime(1000);

  expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
});

it('names the holding limit when the import would exceed it', async () => {
  backend.respond(CONFIRM_ROUTE, refuse(409, 'holding_limit_reached', { limit: 1000 }));
  const { user, importButton } = await openConfirmStep();

  await user.press(importButton);

  expect(await screen.findByText(/past 1000 holdings/)).toBeVisible();
});

it('offers to start again when the unconfirmed connection was pruned', async () => {
  backend.respond(CONFIRM_ROUTE, refuse(404, 'not_found'));
  const { user, importButton } = await openConfirmStep();

  await user.press(importButton);

  expect(await screen.findByText('That sign-in has expired')).toBeVisible();
});

it('says that the connection was cancelled when the portal is closed', async () => {
  const { user } = await openConnectScreen();
  await screen.findByLabelText('Brokerage portal');

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Connection cancelled')).toBeVisible();
});

it.each([
  ['error=access_denied&state=xyz', 'Access wasn’t allowed'],
  ['error=server_error&state=xyz', 'The brokerage’s page didn’t load'],
  ['code=without-state', 'The brokerage’s page didn’t load'],
])('explains the redirect %s', async (query, expectedTitle) => {
  await openConnectScreen();

  await returnFromPortal(query);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

it('requests a new portal after the first one fails to load', async () => {
  const { user } = await openConnectScreen();
  fireEvent(await screen.findByLabelText('Brokerage portal'), 'error');

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Brokerage portal')).toBeVisible();
  expect(backend.getRequests('POST /connections')).toHaveLength(2);
});

it.each([
  [refuse(503, 'brokerage_not_configured'), 'Connecting isn’t available'],
  [refuse(409, 'connection_limit_reached', { limit: 10 }), 'You have 10 connections'],
  [refuse(500, 'server_error'), 'We couldn’t load this'],
])('explains why the portal cannot open: %j', async (refusal, expectedTitle) => {
  backend.respond('POST /connections', refusal);

  await openConnectScreen();

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it.each([
  [refuse(503, 'brokerage_unavailable'), 'We couldn’t read your positions'],
  [refuse(400, 'invalid_state'), 'That sign-in has expired'],
  [refuse(409, 'already_connected'), 'Already connected'],
])('explains a refused authorization: %j', async (refusal, expectedTitle) => {
  backend.respond(AUTHORIZE_ROUTE, refusal);
  await openConnectScreen();

  await returnFromPortal();

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('waits longer than the default timeout for the positions', async () => {
  backend.respond(AUTHORIZE_ROUTE, neverRespond);
  await openConnectScreen();
  await returnFromPortal();

  await advanceTime(30_000);

  expect(screen.getByText('Reading your positions…')).toBeVisible();
});

it('reconnects without a second confirmation', async () => {
  backend.respond(AUTHORIZE_ROUTE, buildConnection());
  await openConnectScreen({ connectionId: 'connection-1' });

  await returnFromPortal();

  expect(await screen.findByText('Sample Securities is connected.')).toBeOnTheScreen();
  expect(backend.getRequests(POSITIONS_ROUTE)).toEqual([]);
});

it('keeps the existing connection when a reconnection is denied', async () => {
  await openConnectScreen({ connectionId: 'connection-1' });

  await returnFromPortal('error=access_denied');

  expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
});
