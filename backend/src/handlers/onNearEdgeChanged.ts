import { onDocumentUpdated } from 'firebase-functions/firestore';
import type { GetContext } from '../context';
import { applyNearEdgeChange } from '../services/wallets/copyNearEdgePercent';
import { TRIGGER_OPTIONS } from './triggerOptions';

export function defineOnNearEdgeChanged(getContext: GetContext) {
  return onDocumentUpdated(
    { ...TRIGGER_OPTIONS, document: 'users/{userId}' },
    async ({ data, params }) => {
      if (
        data?.before.get('nearEdgePercent') !==
        data?.after.get('nearEdgePercent')
      ) {
        await applyNearEdgeChange(getContext(), params.userId);
      }
    },
  );
}
