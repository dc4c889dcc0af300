export * from './rangeZone';
