export * from './actions';
export * from './createTestContext';
export type { OperationCounts } from './operationMeter';
export * from './queries';
