import {
  completeOnboarding,
  db,
  expect,
  findSeriousViolations,
  openTab,
  saveFolder,
  test,
} from './support';

const AUTH_OUTAGE = {
  status: 503,
  json: { error: { message: 'UNAVAILABLE' } },
};

async function listPushTokens(userId: string) {
  const { docs } = await db.collection(`users/${userId}/devices`).get();
  return docs.map(device => device.get('pushToken'));
}

test('a refused sign-in stays on Onboarding and can be retried', async ({
  page,
}) => {
  await page.route(
    /accounts:signUp/,
    route =>
      route.fulfill({
        status: 400,
        json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } },
      }),
    { times: 1 },
  );
  await page.goto('/');

  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('alert')).toContainText('Too many attempts');
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(
    page.getByText('Add a wallet address to find positions.'),
  ).toBeVisible();
});

test('a changed push token replaces the registered one', async ({ page }) => {
  const userId = await completeOnboarding(page);
  await expect.poll(() => listPushTokens(userId)).toEqual([expect.any(String)]);

  await page.evaluate(() =>
    dispatchEvent(new CustomEvent('rangebell:push-token', { detail: 'c3d4' })),
  );

  await expect.poll(() => listPushTokens(userId)).toEqual(['c3d4']);
});

test('an Auth outage at launch does not lose the account', async ({ page }) => {
  const userId = await completeOnboarding(page);
  await saveFolder(userId);
  await page.route(/accounts:lookup/, route => route.fulfill(AUTH_OUTAGE));
  await page.reload();
  await expect(page.getByText("Can't sign in, still trying")).toBeVisible();

  await page.unroute(/accounts:lookup/);
  await openTab(page, 'Folders');

  await expect(page.getByTestId('folder-row')).toContainText('Majors');
  await expect(page.getByText("Can't sign in, still trying")).toHaveCount(0);
});
