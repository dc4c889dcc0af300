import type { Page } from '@playwright/test';
import type { Position } from '@rangebell/core';
import { chunk } from 'es-toolkit';
import { getPositionsCollection } from '../../../backend/src/db/positions';
import { buildPosition, WALLET_ADDRESS } from '../../fixtures';
import { openTab } from './app';
import { db } from './firestore';
import { startWithWallet } from './wallets';

const BATCH_SIZE = 500;

/** Gives each position its own token id and a current update time. */
export function buildPositions(overridesList: Partial<Position>[]): Position[] {
  return overridesList.map((overrides, index) =>
    buildPosition({
      positionKey: String(index + 1),
      updatedAt: Date.now(),
      ...overrides,
    }),
  );
}

/** The backend leaves these documents alone, because no watch record lists them. */
export async function savePositions(userId: string, positions: Position[]) {
  const collection = getPositionsCollection(db, userId);
  for (const batchPositions of chunk(positions, BATCH_SIZE)) {
    const batch = db.batch();
    batchPositions.forEach(position =>
      batch.set(collection.doc(position.id), position),
    );
    await batch.commit();
  }
}

/** Onboards with a wallet that is empty on chain, saves positions and opens their tab. */
export async function startWithPositions(
  page: Page,
  positions: Position[],
): Promise<string> {
  const userId = await startWithWallet(page, WALLET_ADDRESS);
  await savePositions(userId, positions);
  await openTab(page, 'Positions');
  return userId;
}

export function getPositionRow(page: Page, text: string | RegExp) {
  return page.getByTestId('position-row').filter({ hasText: text });
}
