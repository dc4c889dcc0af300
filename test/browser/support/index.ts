export { expect } from '@playwright/test';
export { connectDemoChain } from '../../../dev/stack/demoChains';
export { runJob } from '../../../dev/stack/jobs';
export * from './accessibility';
export * from './app';
export * from './firestore';
export * from './test';
export * from './wallets';
