import { DAY_MS, MINUTE_MS } from '@rangebell/core';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { defineLogSearchTerm } from '../../../backend/src/handlers/logSearchTerm';
import { NOW, USER_ID, WALLET_ADDRESS } from '../../fixtures';
import { createTestContext, type TestContext } from '../support';

let context: TestContext;

beforeEach(() => {
  context = createTestContext();
});
afterEach(() => context.dispose());

async function logAndListTerms(term: string) {
  const request = { auth: { uid: USER_ID }, data: { term } } as CallableRequest;
  await defineLogSearchTerm(() => context).run(request);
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

  it('stores nothing for an address', async () => {
    expect(await logAndListTerms(WALLET_ADDRESS)).toEqual([]);
  });
});
