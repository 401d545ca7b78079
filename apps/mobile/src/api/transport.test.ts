import { configureTransport, getProfile } from '@portfolio-brief/api-client';
import { createFakeBackend } from '@portfolio-brief/dev/backend/fake-backend';
import { neverRespond, refuse } from '@portfolio-brief/dev/backend/routing';

function setUpTransport(overrides = {}) {
  const backend = createFakeBackend();
  const options = {
    ...backend.server,
    getToken: jest.fn(() => 'first-token'),
    onReachability: jest.fn(),
    onUnauthorized: jest.fn(),
    ...overrides,
  };
  configureTransport(options);
  return { backend, ...options };
}

describe('the transport', () => {
  it('throws a problem as an ApiError with its code and field errors', async () => {
    const errors = { quantity: [{ code: 'not_positive', message: 'Must be positive.' }] };
    setUpTransport().backend.respond('GET /profile', refuse(400, 'invalid', { errors }));

    await expect(getProfile()).rejects.toMatchObject({
      status: 400,
      code: 'invalid',
      fieldErrors: errors,
    });
  });

  it('times out after 8 seconds', async () => {
    const { backend, onReachability } = setUpTransport();
    backend.respond('GET /profile', neverRespond);
    const outcome = getProfile().catch((error) => error);

    await jest.advanceTimersByTimeAsync(7_999);
    expect(onReachability).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(await outcome).toMatchObject({ reason: 'timeout' });
  });

  it('treats the error page of a proxy as an unreachable server', async () => {
    setUpTransport({ fetch: async () => new Response('Bad Gateway', { status: 502 }) });

    await expect(getProfile()).rejects.toMatchObject({ reason: 'unreachable' });
  });

  it('does not report a cancelled request as a network failure', async () => {
    const { backend, onReachability } = setUpTransport();
    backend.respond('GET /profile', neverRespond);
    const controller = new AbortController();
    const request = getProfile({ signal: controller.signal });

    controller.abort();

    await expect(request).rejects.toThrow('The request was aborted');
    expect(onReachability).not.toHaveBeenCalled();
  });

  it('ignores a late 401 for a token that has been replaced', async () => {
    const { backend, getToken, onUnauthorized } = setUpTransport();
    backend.respond('GET /profile', refuse(401, 'authentication_failed'));
    const request = getProfile();

    getToken.mockReturnValue('second-token');

    await expect(request).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});
