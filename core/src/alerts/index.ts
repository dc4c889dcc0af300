export {
  alertStateSchema,
  applyZoneChanges,
  type AlertState,
} from './alertState';
export type { AlertSubject } from './buildAlert';
export { ALERT_EVENT_RETENTION_DAYS } from './buildAlertEvent';
export type { AlertPush, Push } from './buildPushes';
export * from './completeDelivery';
export { isAlertDue } from './decideAlert';
export * from './getAlertConditions';
export * from './limitAlertStates';
export { planDelivery, type DeliveryPlan } from './planDelivery';
export * from './rangeZone';
