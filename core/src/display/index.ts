export * from './addresses';
export * from './amounts';
export * from './chartView';
export * from './labels';
export {
  formatCount,
  formatInteger,
  formatPercent,
  UNKNOWN_VALUE,
} from './numbers';
export { formatPoolPrice, formatPriceUnit } from './prices';
export {
  describeEdgeDistance,
  getRangeView,
  type RangeView,
} from './rangeView';
export * from './times';
export {
  getPairName,
  getSafePairName,
  getTokenPair,
  hasUnverifiedToken,
  type PoolTokens,
} from './tokenPair';
