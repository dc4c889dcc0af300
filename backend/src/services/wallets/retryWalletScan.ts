import { mapValues } from 'es-toolkit';
import type { BackendContext } from '../../context';
import type { NetworkWatch } from '../../db/networkWatch';
import type { WalletKey } from '../../db/wallets';
import { enqueueOutstandingScan } from './enqueueScan';
import { runWalletTransaction, saveRecord } from '../sync/walletTransaction';
import { trackWallet } from './trackWallet';

function clearFailedScan(watch: NetworkWatch): NetworkWatch {
  return watch.scan?.state === 'done' ? watch : { ...watch, scan: null };
}

/** Queues another scan of the networks that failed or never finished. */
export async function retryWalletScan(
  context: BackendContext,
  key: WalletKey,
): Promise<void> {
  const record = await runWalletTransaction(context, key, locked =>
    saveRecord(locked, {
      ...locked.record,
      networks: mapValues(
        locked.record.networks,
        watch => watch && clearFailedScan(watch),
      ),
    }),
  );
  if (record) {
    await enqueueOutstandingScan(context, record);
  } else {
    await trackWallet(context, key);
  }
}
