import type { User } from '@rangebell/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { GetContext } from '../context';
import { reviewHeldAlerts } from '../services/alerts/reviewHeldAlerts';
import { TRIGGER_OPTIONS } from './triggerOptions';

const POLICY_FIELDS: (keyof User)[] = [
  'alertsEnabled',
  'quietStart',
  'quietEnd',
  'timeZone',
];

export function defineOnAlertSettingsChanged(getContext: GetContext) {
  return onDocumentUpdated(
    { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
    async ({ data, params }) => {
      const hasPolicyChanged = POLICY_FIELDS.some(
        field => data?.before.get(field) !== data?.after.get(field),
      );
      if (hasPolicyChanged) {
        await reviewHeldAlerts(getContext(), params.userId);
      }
    },
  );
}
