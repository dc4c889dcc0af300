import { onDocumentCreated } from 'firebase-functions/firestore';
import type { GetContext } from '../context';
import { walletKeySchema } from '../db/wallets';
import { trackWallet } from '../services/wallets/trackWallet';
import { TRIGGER_OPTIONS } from './triggerOptions';

export function defineOnWalletCreated(getContext: GetContext) {
  return onDocumentCreated(
    { ...TRIGGER_OPTIONS, document: 'users/{userId}/wallets/{address}' },
    ({ params }) => trackWallet(getContext(), walletKeySchema.parse(params)),
  );
}
