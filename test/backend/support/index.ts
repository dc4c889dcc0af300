export * from './createTestContext';
export type { OperationCounts } from './operationMeter';
