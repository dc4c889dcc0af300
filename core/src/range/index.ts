export * from './amounts';
export * from './documentFields';
export * from './fees';
export * from './priceReliability';
export * from './status';
export * from './tickMath';
