import { ApiError, type PortalResultRequest } from '@portfolio-brief/api-client';

import type { brokerageCopy } from './brokerage-copy';

export type StopReason = keyof (typeof brokerageCopy)['en']['stopped'];

const STOP_REASON_BY_ERROR_CODE: Record<string, StopReason> = {
  already_connected: 'alreadyConnected',
  brokerage_not_configured: 'notConfigured',
  brokerage_unavailable: 'providerFailed',
  connection_limit_reached: 'limitReached',
  invalid_state: 'expired',
};

/** Reads the OAuth 2.0 redirect that ends the portal. */
export function parsePortalReturn(url: string): PortalResultRequest | StopReason {
  const parameters = new URL(url).searchParams;
  const code = parameters.get('code');
  const state = parameters.get('state');
  if (code && state) {
    return { code, state };
  }
  return parameters.get('error') === 'access_denied' ? 'denied' : 'portalFailed';
}

export function getStopReason(error: unknown): StopReason | undefined {
  return error instanceof ApiError ? STOP_REASON_BY_ERROR_CODE[error.code] : undefined;
}

export function getExceededLimit(error: unknown): unknown {
  return error instanceof ApiError ? error.problem.limit : undefined;
}
