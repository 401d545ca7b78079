export { createFakeBackend, type FakeBackend } from '../backend/fake-backend';
export * from '../backend/portfolio-fixtures';
export { buildProfile } from '../backend/profile-fixtures';
export { neverRespond, refuse } from '../backend/routing';
export { createFakeServices } from '../fakes';
export { advanceTime, renderApp } from './render-app';
