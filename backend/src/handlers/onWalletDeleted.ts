import { onDocumentDeleted } from 'firebase-functions/firestore';
import type { GetContext } from '../context';
import { walletKeySchema } from '../db/wallets';
import { removeWalletData } from '../services/wallets/removeWalletData';
import { TRIGGER_OPTIONS } from './triggerOptions';

export function defineOnWalletDeleted(getContext: GetContext) {
  return onDocumentDeleted(
    { ...TRIGGER_OPTIONS, document: 'users/{userId}/wallets/{address}' },
    ({ params }) =>
      removeWalletData(getContext(), walletKeySchema.parse(params)),
  );
}
