export * from './buildWidgetSnapshot';
export * from './types';
