export * from './advanceCheckpoint';
export {
  performanceCheckpointSchema,
  type PerformanceCheckpoint,
} from './checkpoint';
export * from './getPositionPerformance';
export * from './getUnwatchedMs';
