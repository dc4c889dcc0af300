import type { Page } from '@playwright/test';
import type { RecordedPush } from '../../../dev/stack/devApiTypes';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Completes onboarding on a fresh install and returns the new user's id. */
export async function completeOnboarding(page: Page): Promise<string> {
  await page.goto('/');
  const signUpResponse = page.waitForResponse(/accounts:signUp/);
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('heading', { name: 'Wallets', exact: true }).waitFor();
  return (await (await signUpResponse).json()).localId;
}

export async function submitWalletForm(
  page: Page,
  address: string,
  label = '',
) {
  await page.getByRole('textbox', { name: 'Wallet address' }).fill(address);
  await page.getByRole('textbox', { name: 'Label (optional)' }).fill(label);
  await page.getByRole('button', { name: 'Add wallet' }).click();
}

/** Returns the pushes that the backend sent to this page's device. */
export async function listPushes(page: Page): Promise<RecordedPush[]> {
  const token = await page.evaluate(() =>
    localStorage.getItem('dev.pushToken'),
  );
  const response = await page.request.get('/dev/pushes');
  const pushes: RecordedPush[] = await response.json();
  return pushes.filter(push => push.token === token);
}
