import type { PatchedProfileRequest } from '@portfolio-brief/api-client';
import {
  advanceTime,
  buildProfile,
  createFakeBackend,
  neverRespond,
  refuse,
  renderApp,
  type FakeBackend,
} from '@portfolio-brief/dev/testing';
import { screen } from '@testing-library/react-native';

const PERMISSION_PROMPT = 'Notifications are off for this app.';

function getSavedValues(backend: FakeBackend, field: keyof PatchedProfileRequest) {
  const bodies = backend.getRequests('PATCH /profile').map(({ body }) => body);
  return (bodies as PatchedProfileRequest[]).map((body) => body[field]).filter(Boolean);
}

const findSwitch = (name: string) => screen.findByRole('switch', { name });

it('shows the e-mail address of the account', async () => {
  await renderApp({ tab: 'Settings' });

  expect(await screen.findByText('investor@example.com')).toBeVisible();
});

it('saves the display currency to the profile', async () => {
  const { backend, user } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('radio', { name: 'KRW' }));

  expect(getSavedValues(backend, 'display_currency')).toContain('KRW');
});

it('switches the language at once', async () => {
  const { user } = await renderApp({ tab: 'Settings' });
  await user.press(screen.getByRole('button', { name: 'Language, System' }));

  await user.press(screen.getByRole('radio', { name: '한국어' }));

  expect(screen.getByRole('heading', { name: '언어' })).toBeVisible();
});

it.each([
  ['Appearance, System', /^Dark/, 'Appearance, Dark'],
  ['Gain and loss colors, Green up', /^Red up/, 'Gain and loss colors, Red up'],
])('changes the setting "%s"', async (rowName, optionName, expectedRowName) => {
  const { user } = await renderApp({ tab: 'Settings' });
  await user.press(screen.getByRole('button', { name: rowName }));

  await user.press(screen.getByRole('radio', { name: optionName }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: expectedRowName })).toBeVisible();
});

it('saves the notification types without the one turned off', async () => {
  const backend = createFakeBackend();
  const profile = buildProfile({
    notify_types: ['us_mid', 'us_close'],
    push_token: 'local:fake-device',
  });
  backend.respond('GET /profile', profile);
  const { user } = await renderApp({ backend, tab: 'Settings' });

  await user.press(await findSwitch('US midday'));

  expect(getSavedValues(backend, 'notify_types')).toEqual([['us_close']]);
});

it('shows two quick changes while the first is still saving', async () => {
  const { backend, user } = await renderApp({ tab: 'Settings' });
  backend.respond('PATCH /profile', neverRespond);

  await user.press(await findSwitch('US midday'));
  await user.press(await findSwitch('US close'));

  expect(await findSwitch('US midday')).not.toBeChecked();
  expect(await findSwitch('US close')).not.toBeChecked();
});

it('reverts a notification change that fails to save', async () => {
  const { backend, user } = await renderApp({ tab: 'Settings' });
  backend.respond('PATCH /profile', refuse(500, 'server_error'));

  await user.press(await findSwitch('US midday'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(await findSwitch('US midday')).toBeChecked();
});

it('removes the permission prompt once notifications are allowed', async () => {
  const { user } = await renderApp({ tab: 'Settings' });
  expect(await screen.findByText(PERMISSION_PROMPT)).toBeVisible();

  await user.press(screen.getByRole('button', { name: 'Turn on' }));

  expect(screen.queryByText(PERMISSION_PROMPT)).toBeNull();
});

it('opens the system settings when the permission was already refused', async () => {
  const preferences = { hasRequestedNotifications: true };
  const { services, user } = await renderApp({ preferences, tab: 'Settings' });

  await user.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(services.pushGateway.hasOpenedSystemSettings).toBe(true);
});

it('shares the holdings as a CSV file', async () => {
  const { backend, services, user } = await renderApp({ tab: 'Settings' });
  backend.respond('GET /holdings/export', 'Symbol,Quantity');

  await user.press(screen.getByRole('button', { name: 'Export holdings as CSV' }));

  expect(services.files.sharedFiles).toHaveLength(1);
});

it('says what reaches the model and the speech service', async () => {
  const { user } = await renderApp({ tab: 'Settings' });

  await user.press(screen.getByRole('button', { name: 'Privacy and advice' }));

  expect(screen.getByRole('heading', { name: 'Not investment advice' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'What reaches the language model' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'What reaches the speech service' })).toBeVisible();
});

it('signs out after a confirmation', async () => {
  const { services, user } = await renderApp({ tab: 'Settings' });
  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await advanceTime(0);

  expect(await services.tokenStore.getToken()).toBeNull();
});
