export * from './buildPositionsCsv';
export * from './freshness';
export * from './getPositionPage';
export * from './getPositionTotals';
export * from './getTokenBalances';
export * from './isHiddenPosition';
export * from './searchPositions';
export * from './sortPositions';
