import {
  advanceTime,
  buildConnection,
  buildConnectionOverview,
  createFakeBackend,
  refuse,
  renderApp,
  type FakeBackend,
} from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

const DELETE_ROUTE = 'DELETE /connections/connection-1';
const DISCONNECT_LABEL = 'Disconnect Sample Securities';

let backend: FakeBackend;

beforeEach(() => {
  backend = createFakeBackend();
  backend.respond('GET /connections', buildConnectionOverview(buildConnection()));
  backend.respond(DELETE_ROUTE, () =>
    backend.respond('GET /connections', buildConnectionOverview()),
  );
});

async function openDisconnectSheet() {
  const { user } = await renderApp({ backend });
  await screen.findByRole('button', { name: /^AAPL/ });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: DISCONNECT_LABEL }));
  return user;
}

const getConfirmButton = () => screen.getByLabelText('Disconnect');

it('offers Reconnect only for a broken connection', async () => {
  const brokenConnection = buildConnection({ id: 'other', institution: 'Other', status: 'broken' });
  backend.respond('GET /connections', buildConnectionOverview(buildConnection(), brokenConnection));

  await renderApp({ backend, tab: 'Settings' });

  expect(await screen.findByRole('button', { name: /^Reconnect/ })).toHaveAccessibleName(
    'Reconnect Other',
  );
});

it('asks before disconnecting', async () => {
  await openDisconnectSheet();

  expect(screen.getByText('Disconnect Sample Securities?')).toBeVisible();
  expect(backend.getRequests(DELETE_ROUTE)).toEqual([]);
});

it('removes a disconnected brokerage from the list', async () => {
  const user = await openDisconnectSheet();

  await user.press(getConfirmButton());

  expect(await screen.findByText('Sample Securities was disconnected.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: DISCONNECT_LABEL })).toBeNull();
});

it('drops the cached total when the network fails right after a disconnect', async () => {
  backend.respond(DELETE_ROUTE, () => backend.setReachable(false));
  const user = await openDisconnectSheet();
  await user.press(getConfirmButton());
  await advanceTime(0);

  await user.press(screen.getByRole('tab', { name: 'Home' }));

  expect(screen.queryByRole('button', { name: /^AAPL/ })).toBeNull();
});

it('shows a failed disconnect in the sheet', async () => {
  backend.respond(DELETE_ROUTE, refuse(500, 'server_error'));
  const user = await openDisconnectSheet();

  await user.press(getConfirmButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
});

it('disables Connect while offline', async () => {
  const { services } = await renderApp({ backend, tab: 'Settings' });
  const connectButton = await screen.findByRole('button', { name: 'Connect a brokerage' });

  act(() => services.networkMonitor.setConnected(false));

  expect(connectButton).toBeDisabled();
});

it('says that connecting is unavailable when the server has no aggregator', async () => {
  backend.respond('GET /connections', { is_available: false, results: [] });

  await renderApp({ backend, tab: 'Settings' });

  expect(await screen.findByText('Connecting isn’t available')).toBeVisible();
});

it('loads the connections again on Retry', async () => {
  backend.respond('GET /connections', refuse(500, 'server_error'));
  const { user } = await renderApp({ backend, tab: 'Settings' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  backend.respond('GET /connections', buildConnectionOverview(buildConnection()));

  await user.press(retryButton);

  expect(await screen.findByText('Sample Securities')).toBeVisible();
});
