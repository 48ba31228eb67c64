export { expect } from '@playwright/test';
export * from './accounts.mjs';
export * from './capture.mjs';
export * from './device.mjs';
export * from './fixtures.mjs';
