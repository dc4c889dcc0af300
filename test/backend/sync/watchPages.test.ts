import { createHash } from 'node:crypto';
import { MAX_POSITIONS_PER_WALLET } from '@rangebell/core';
import { range } from 'es-toolkit';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { removeWalletData } from '../../../backend/src/services/wallets/removeWalletData';
import {
  addWallet,
  listCollectionIds,
  listWalletDataCollectionIds,
  listWatchRecords,
  replaceEntries,
  WALLET,
  type TestContext,
} from '../support';
import { buildWatchEntry } from '../support/builders';
import { setUpAccount } from '../support/jestSupport';

/** Distinct pool ids and liquidity defeat compression. */
const ENTRIES = range(MAX_POSITIONS_PER_WALLET).map(index => {
  const digest = createHash('sha512').update(String(index)).digest('hex');
  return buildWatchEntry({
    positionKey: String(index),
    poolAddress: `0x${digest.slice(0, 64)}`,
    liquidity: BigInt(`0x${digest.slice(64, 96)}`),
  });
});

let context: TestContext;
setUpAccount(created => (context = created));

beforeEach(async () => {
  await addWallet(context);
  await replaceEntries(context, WALLET, ENTRIES);
});

test('a watch record over 1 MiB is stored in pages and read back whole', async () => {
  const records = await listWatchRecords(context);
  const entries = records[0]?.networks.base?.entries;

  expect(records[0]?.pageCount).toBe(2);
  expect(entries).toHaveLength(ENTRIES.length);
  expect(entries?.at(-1)).toEqual(ENTRIES.at(-1));
});

test('a record that shrinks deletes its surplus pages', async () => {
  await replaceEntries(context, WALLET, []);

  expect(await listCollectionIds(context)).not.toContain('watchPages');
});

test('deleting the wallet deletes its pages', async () => {
  await getWalletRef(context.db, WALLET).delete();

  await removeWalletData(context, WALLET);

  expect(await listWalletDataCollectionIds(context)).toEqual([]);
});
