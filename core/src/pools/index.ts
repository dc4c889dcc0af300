export * from './PoolReader';
export * from './tokenPrices';
