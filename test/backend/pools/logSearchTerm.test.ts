import { DAY_MS, MINUTE_MS } from '@rangebell/core';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserRef } from '../../../backend/src/db/users';
import { NOW, USER_ID, WALLET_ADDRESS } from '../../fixtures';
import { callFunction } from '../account/callFunction';
import { createTestContext, type TestContext } from '../support';

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

async function logAndListTerms(term: string) {
  await callFunction(context, 'logSearchTerm', { data: { term } });
  const snapshot = await context.db.collection('searchTerms').get();
  return snapshot.docs.map(document => document.data());
}

describe('logSearchTerm', () => {
  it('stores only the term and its hour', async () => {
    const hourStart = NOW - 5 * MINUTE_MS;

    expect(await logAndListTerms('ETH/usdc')).toEqual([
      {
        term: 'eth usdc',
        searchedAt: Timestamp.fromMillis(hourStart),
        expiresAt: Timestamp.fromMillis(hourStart + 30 * DAY_MS),
      },
    ]);
  });

  it("writes nothing under the caller's account", async () => {
    await logAndListTerms('eth');

    expect(
      await getUserRef(context.db, USER_ID).listCollections(),
    ).toHaveLength(0);
  });

  it('allows 20 calls a minute from all users together', async () => {
    for (let index = 0; index < 20; index++) {
      await callFunction(context, 'logSearchTerm', {
        userId: `other-user-${index}`,
        data: { term: 'eth' },
      });
    }

    await expect(logAndListTerms('eth')).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  it('stores nothing for an address', async () => {
    expect(await logAndListTerms(WALLET_ADDRESS)).toEqual([]);
  });
});
