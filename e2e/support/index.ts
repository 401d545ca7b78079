export { expect } from '@playwright/test';

export { captureScreen, type Scene } from './capture-screen';
export { connectBrokerage, controlFakeBrokerage, getPortalButton } from './fake-brokerage';
export { disconnectServer } from './disconnect-server';
export { API_URL, test } from './fixtures';
export { VARIED_HOLDINGS } from './portfolios';
export { openSignInPage, signInByEmailCode } from './sign-in-page';
export type { ServerApi } from './server-api';
