export { expect } from '@playwright/test';

export { captureScreen, type Scene } from './capture-screen';
export { API_URL, test } from './fixtures';
export { VARIED_HOLDINGS } from './portfolios';
export type { HoldingInput, ServerApi } from './server-api';
