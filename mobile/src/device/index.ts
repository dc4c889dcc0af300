export type * from './DeviceServices';
export type * from './PushChannel';
export type * from './Unsubscribe';
export type * from './WidgetBridge';
export { DeviceContext, useDevice } from './useDevice';
