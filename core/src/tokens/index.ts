export * from './formatTokenUnits';
export * from './isUnverifiedToken';
export * from './symbols';
