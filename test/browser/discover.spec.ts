import type { Page } from '@playwright/test';
import { STARTER_WALLET } from '../../dev/chains';
import {
  completeOnboarding,
  db,
  dragBy,
  expect,
  findSeriousViolations,
  openTab,
  setAirplaneMode,
  startWithWallet,
  test,
} from './support';

async function selectChips(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('radio', { name }).click();
  }
}

test('the first refresh gives every large pool a volume and an APR', async () => {
  const { docs } = await db
    .collection('pools')
    .where('tvlUsd', '>=', 10_000)
    .get();

  expect(new Set(docs.map(pool => pool.get('network'))).size).toBe(8);
  expect(
    docs.filter(pool => pool.get('feeApr') === null).map(pool => pool.id),
  ).toEqual([]);
});

test.describe('the pool list', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await openTab(page, 'Discover');
    await expect(page.getByTestId('pool-row').first()).toBeVisible();
  });

  /** Recycled rows are not in DOM order, so this sorts them by position. */
  function listRowLabels(page: Page) {
    return page
      .getByTestId('pool-row')
      .evaluateAll(rows =>
        rows
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top -
              second.getBoundingClientRect().top,
          )
          .map(row => row.ariaLabel),
      );
  }

  function expectRows(page: Page, patterns: RegExp[]) {
    return expect
      .poll(() => listRowLabels(page))
      .toEqual(patterns.map(pattern => expect.stringMatching(pattern)));
  }

  test('acceptance 10: filtering by Polygon and Uniswap v3 lists only matching pools, by TVL', async ({
    page,
  }) => {
    await selectChips(page, 'Polygon', 'Uniswap v3');

    await expectRows(page, [
      /^WETH\/USDC .*Uniswap v3 on Polygon, TVL \$5\.\dM/,
      /^WETH\/WBTC .*Uniswap v3 on Polygon, TVL \$3\.\dM/,
      /^WPOL\/USDC .*Uniswap v3 on Polygon, TVL \$1\.\dM/,
    ]);
  });

  test('sorts by volume', async ({ page }) => {
    await selectChips(page, 'Polygon', 'Uniswap v3');
    await page.getByRole('tab', { name: 'Volume' }).click();

    await expectRows(page, [/^WETH\/USDC/, /^WPOL\/USDC/, /^WETH\/WBTC/]);
  });

  test('finds a pair by its symbols in either order', async ({ page }) => {
    await selectChips(page, 'Polygon');
    await page.getByRole('searchbox').fill('usdc eth');

    await expectRows(page, [/^WETH\/USDC/]);
  });

  test('shows small pools once the switch is on', async ({ page }) => {
    await selectChips(page, 'Polygon');
    await page.getByRole('searchbox').fill('link');
    await expect(page.getByText('No pools match')).toBeVisible();

    await page.getByRole('button', { name: 'List options' }).click();
    await page
      .getByRole('switch', { name: 'Show pools under $10,000' })
      .click();

    await expectRows(page, [/^LINK\/USDC/]);
  });

  test('stays visible after a pull offline', async ({ page }) => {
    await setAirplaneMode(page, true);

    await dragBy(page.getByTestId('pool-row').first(), { y: 160 });

    await expect(
      page.getByText("You're offline", { exact: true }),
    ).toBeVisible();
    await expect(page.getByTestId('pool-row').first()).toBeVisible();
  });

  test('has no serious accessibility violations', async ({ page }) => {
    expect(await findSeriousViolations(page)).toEqual([]);
  });
});

test("pool detail shows the price chart and the user's position", async ({
  page,
}) => {
  await startWithWallet(page, STARTER_WALLET.address);
  await openTab(page, 'Discover');
  await selectChips(page, 'Base', 'Uniswap v3');

  await page
    .getByRole('button', { name: /^WETH\/USDC 0.05%, Uniswap v3 on Base/ })
    .click();

  const sheet = page.getByRole('dialog', { name: 'WETH/USDC pool' });
  await expect(sheet.getByRole('img', { name: 'Price chart' })).toBeVisible();
  await expect(sheet.getByTestId('position-row')).toHaveCount(1);
});
