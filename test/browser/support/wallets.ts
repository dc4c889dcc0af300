import { expect, type Page } from '@playwright/test';
import { completeOnboarding, submitWalletForm } from './app';
import { db } from './firestore';

export async function waitForScan(userId: string, address: string) {
  const walletRef = db.doc(`users/${userId}/wallets/${address}`);
  await expect
    .poll(async () => (await walletRef.get()).get('scanState'), {
      timeout: 60_000,
      intervals: [200],
    })
    .toBe('done');
}

/** Onboards, adds one wallet and waits for its scan. Returns the user's id and stays on Wallets. */
export async function startWithWallet(
  page: Page,
  address: string,
  label = 'Main',
): Promise<string> {
  const userId = await completeOnboarding(page);
  await submitWalletForm(page, address, label);
  await waitForScan(userId, address);
  return userId;
}
