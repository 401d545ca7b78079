import { createFakeBackend, refuse, renderApp } from '@portfolio-brief/dev/testing';
import { act, screen } from '@testing-library/react-native';

async function typeConfirmation(text: string) {
  const backend = createFakeBackend();
  backend.respond('DELETE /account', null);
  backend.respond('GET /holdings/export', 'Symbol,Quantity');
  const app = await renderApp({ backend, initialRoutes: [{ name: 'DeleteAccount' }] });
  await app.user.type(screen.getByLabelText('Type DELETE to confirm'), text);
  return app;
}

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete account' });

it.each(['', 'DELET', 'delete', 'DELETED'])('disables Delete for the text "%s"', async (text) => {
  await typeConfirmation(text);

  expect(getDeleteButton()).toBeDisabled();
});

it('accepts the space that a keyboard adds after the word', async () => {
  await typeConfirmation('DELETE ');

  expect(getDeleteButton()).toBeEnabled();
});

it('clears the token and returns to Sample Home after the deletion', async () => {
  const { services, user } = await typeConfirmation('DELETE');

  await user.press(getDeleteButton());

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await services.tokenStore.getToken()).toBeNull();
});

it('deletes the exported file along with the account', async () => {
  const { services, user } = await typeConfirmation('DELETE');
  await services.files.shareCsv('holdings.csv', 'Symbol,Quantity');

  await user.press(getDeleteButton());

  await screen.findByText('Your account was deleted.');
  expect(services.files.sharedFiles).toEqual([]);
});

it('stays signed in and shows the error when the deletion fails', async () => {
  const { backend, services, user } = await typeConfirmation('DELETE');
  backend.respond('DELETE /account', refuse(500, 'server_error'));

  await user.press(getDeleteButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(await services.tokenStore.getToken()).toBe('test-token');
});

it('disables Delete while offline', async () => {
  const { services } = await typeConfirmation('DELETE');

  act(() => services.networkMonitor.setConnected(false));

  expect(getDeleteButton()).toBeDisabled();
});

it('offers the export first', async () => {
  const { services, user } = await typeConfirmation('');

  await user.press(screen.getByRole('button', { name: 'Export my holdings first' }));

  expect(services.files.sharedFiles).toHaveLength(1);
});
