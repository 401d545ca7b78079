import { ApiError, NetworkError, type NetworkFailure } from './errors';

const DEFAULT_TIMEOUT_MS = 8_000;
const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export type Reachability = 'reachable' | NetworkFailure;

export interface TransportOptions {
  apiUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getToken: () => string | null;
  onReachability: (reachability: Reachability) => void;
  onUnauthorized: () => void;
}

export interface RequestOptions extends RequestInit {
  timeoutMs?: number;
}

/** orval types every hook's error with this alias, in place of the documented error body. */
export type ErrorType<_Body> = ApiError | NetworkError;

interface RawResponse {
  status: number;
  contentType: string;
  text: string;
}

let configuredTransport: TransportOptions | undefined;

export function configureTransport(options: TransportOptions): void {
  configuredTransport = options;
}

/** Sends every generated request. Resolves to the response body. */
export async function sendRequest<Body>(path: string, options: RequestOptions): Promise<Body> {
  const transport = configuredTransport;
  if (transport === undefined) {
    throw new Error(`configureTransport must be called before requesting ${path}`);
  }
  const token = transport.getToken();
  const headers = new Headers(options.headers);
  if (token !== null) {
    headers.set('Authorization', `Bearer ${token}`);
  }

  const response = await fetchWithTimeout(transport, path, { ...options, headers });
  // A late 401 for an earlier token must not end the current session.
  if (response.status === 401 && token !== null && token === transport.getToken()) {
    transport.onUnauthorized();
  }
  if (response.status >= 400) {
    throw createResponseError(transport, response);
  }
  transport.onReachability('reachable');
  return response.contentType.includes('json')
    ? JSON.parse(response.text)
    : (response.text as Body);
}

async function fetchWithTimeout(
  transport: TransportOptions,
  path: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...init }: RequestOptions,
): Promise<RawResponse> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    const url = `${transport.apiUrl}${path}`;
    const response = await transport.fetch(url, { ...init, signal: controller.signal });
    const contentType = response.headers.get('Content-Type') ?? '';
    return { status: response.status, contentType, text: await response.text() };
  } catch (error) {
    if (signal?.aborted) {
      throw error;
    }
    throw reportFailure(transport, controller.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The API answers every error with a problem, so any other error body comes from a proxy. */
function createResponseError(transport: TransportOptions, response: RawResponse): Error {
  if (response.contentType.startsWith(PROBLEM_CONTENT_TYPE)) {
    transport.onReachability('reachable');
    return new ApiError(response.status, JSON.parse(response.text));
  }
  if (response.status >= 500) {
    return reportFailure(transport, 'unreachable');
  }
  const detail = `The response has Content-Type "${response.contentType}".`;
  return new ApiError(response.status, { code: 'unexpected_response', detail });
}

function reportFailure(transport: TransportOptions, reason: NetworkFailure): NetworkError {
  transport.onReachability(reason);
  return new NetworkError(reason);
}
