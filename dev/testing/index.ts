export * from '../backend/brief-fixtures';
export { createFakeBackend, type FakeBackend } from '../backend/fake-backend';
export * from '../backend/import-fixtures';
export * from '../backend/portfolio-fixtures';
export { buildProfile } from '../backend/profile-fixtures';
export { buildReview } from '../backend/review-fixtures';
export { neverRespond, refuse } from '../backend/routing';
export { createFakeServices } from '../fakes';
export { advanceTime, renderApp } from './render-app';
