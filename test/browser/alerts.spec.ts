import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { getAlertEventsCollection } from '../../backend/src/db/alertEvents';
import { DEMO_POOLS, STARTER_WALLET } from '../../dev/chains';
import { buildAlertEvent } from '../fixtures/alertEvent';
import {
  completeOnboarding,
  connectDemoChain,
  db,
  expect,
  findSeriousViolations,
  getPositionRow,
  listPushes,
  openTab,
  runJob,
  startWithWallet,
  test,
} from './support';

const [demoPool] = DEMO_POOLS;

/** 2,984 USDC per WETH, in a range that ends at 2,999. */
const NEAR_EDGE_TICK = -196310;

function swapToTick(tick: number) {
  return connectDemoChain(demoPool.network).swapToTick(demoPool.pool, tick);
}

async function openAlertHistory(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Alert history' }).click();
}

test.describe('after a real swap', () => {
  test.afterEach(() => swapToTick(demoPool.inRangeTick));

  test('acceptance 4: an exit sends one push and is logged as sent', async ({
    page,
  }) => {
    const userId = await startWithWallet(page, STARTER_WALLET.address);
    await openTab(page, 'Positions');
    await expect(getPositionRow(page, 'WETH/USDC')).toContainText('In range');

    await swapToTick(demoPool.aboveRangeTick);
    await runJob('checkPositions');
    await runJob('checkPositions');

    await expect(getPositionRow(page, 'WETH/USDC')).toContainText(
      'Out of range',
    );
    expect(await listPushes(page)).toMatchObject([
      {
        title: 'WETH/USDC is out of range',
        body: expect.stringMatching(
          /^3,1\d\d is above your 2,505–2,999 range\. Uniswap v3 on Base, wallet Main\.$/,
        ),
      },
    ]);
    const events = await getAlertEventsCollection(db, userId).get();
    expect(events.docs.map(event => event.data())).toMatchObject([
      { fromStatus: 'in_range', toStatus: 'out_of_range', delivery: 'sent' },
    ]);
  });

  test('a near-edge warning appears in the history and opens its position', async ({
    page,
  }) => {
    await startWithWallet(page, STARTER_WALLET.address);
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Warn near the edge' }).click();
    await page.getByRole('radio', { name: 'Within 5%' }).click();

    await swapToTick(NEAR_EDGE_TICK);
    // A trigger copies the setting to the watch records, so the first check may be too early.
    await expect(async () => {
      await runJob('checkPositions');
      expect(await listPushes(page)).toMatchObject([
        { title: 'WETH/USDC is near the edge' },
      ]);
    }).toPass();
    await page.reload();
    await openAlertHistory(page);
    await page
      .getByRole('button', {
        name: '2,984 is near the top of your 2,505–2,999 range',
      })
      .click();

    await expect(
      page.getByRole('heading', { name: 'WETH/USDC' }),
    ).toBeVisible();
  });

  test('a push that arrives with the app open is a banner that opens its position', async ({
    page,
  }) => {
    await startWithWallet(page, STARTER_WALLET.address);
    await swapToTick(demoPool.belowRangeTick);

    await Promise.all([
      runJob('checkPositions'),
      page.getByRole('alert').getByText('WETH/USDC is out of range').click(),
    ]);

    await expect(
      page.getByRole('heading', { name: 'WETH/USDC' }),
    ).toBeVisible();
  });
});

test('the history pages through events that share a time', async ({ page }) => {
  const userId = await completeOnboarding(page);
  const batch = db.batch();
  for (const index of range(10, 50)) {
    const event = buildAlertEvent({
      id: `event-${index}`,
      title: `Alert ${index}`,
    });
    batch.set(getAlertEventsCollection(db, userId).doc(event.id), event);
  }
  await batch.commit();

  await openAlertHistory(page);
  await page.getByText('Alert 49').hover();
  expect(await findSeriousViolations(page)).toEqual([]);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Alert 10')).toBeVisible({ timeout: 500 });
  }).toPass();
});
