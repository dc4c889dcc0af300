export * from './listedTokens';
export * from './networks';
export * from './types';
