import { getPositionsCollection } from '../../../backend/src/db/positions';
import { getWalletRef } from '../../../backend/src/db/wallets';
import { getWatchRecordRef } from '../../../backend/src/db/watchRecords';
import { removeWalletData } from '../../../backend/src/services/wallets/removeWalletData';
import { USER_ID } from '../../fixtures';
import { expectConsistentAccount } from '../faults/expectConsistentAccount';
import {
  addWallet,
  listCollectionIds,
  listPushTitles,
  OUT_OF_RANGE_TICK,
  runCheckPositions,
  toAddress,
  WALLET,
  type TestContext,
} from '../support';
import { setUpAccount } from '../support/jestSupport';

const EXIT_TITLE = 'WETH/USDC is out of range';
const CORRUPT_PAGE = { firstPage: Buffer.from('not gzip') };
const INVALID_HEADER = { nearEdgePercent: 'ten' };

let context: TestContext;
let positionId: string;
setUpAccount(created => (context = created));

function corruptRecord(fields: object) {
  return getWatchRecordRef(context.db, WALLET).update(fields);
}

beforeEach(async () => {
  positionId = context.chainReader.mintPosition();
  await addWallet(context);
});

test.each([
  ['a corrupt page', CORRUPT_PAGE],
  ['a missing page', { pageCount: 2 }],
  ['an invalid header', INVALID_HEADER],
])(
  'an exit is sent although the watch record has %s',
  async (_name, fields) => {
    await corruptRecord(fields);
    context.chainReader.setTick(OUT_OF_RANGE_TICK);

    await runCheckPositions(context);

    expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  },
);

test('a rebuilt record drops a position that was sent away in the meantime', async () => {
  await corruptRecord(CORRUPT_PAGE);
  context.chainReader.updatePosition(positionId, { owner: toAddress(1) });

  await runCheckPositions(context);

  await expectConsistentAccount(context, USER_ID);
});

test('deleting a wallet removes its malformed record', async () => {
  await corruptRecord(INVALID_HEADER);
  await getWalletRef(context.db, WALLET).delete();

  await removeWalletData(context, WALLET);

  expect(await listCollectionIds(context)).not.toContain('watchRecords');
});

describe('a malformed position document', () => {
  beforeEach(() =>
    getPositionsCollection(context.db, USER_ID)
      .doc(positionId)
      .update({ liquidity: 'NaN' }),
  );

  test('does not prevent its exit alert', async () => {
    context.chainReader.setTick(OUT_OF_RANGE_TICK);

    await runCheckPositions(context);

    expect(listPushTitles(context)).toEqual([EXIT_TITLE]);
  });

  test('is not deleted by a failed read', async () => {
    context.chainReader.unreadablePositionIds.add(positionId);

    await runCheckPositions(context);

    expect(await listCollectionIds(context)).toContain('positions');
  });
});
