import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS, HOUR_MS } from '@rangebell/core';
import express from 'express';
import { markAccountDeleted } from '../../../backend/src/db/deletedAccounts';
import { getDevicesCollection } from '../../../backend/src/db/devices';
import { getRateLimitRef } from '../../../backend/src/db/rateLimits';
import { getWidgetTokenRef } from '../../../backend/src/db/widgetTokens';
import { defineCreateWidgetToken } from '../../../backend/src/handlers/createWidgetToken';
import { defineGetWidgetSnapshot } from '../../../backend/src/handlers/getWidgetSnapshot';
import { deleteAccount } from '../../../backend/src/services/account/deleteAccount';
import { buildFolder, buildPosition, NOW, USER_ID } from '../../fixtures';
import { createTestContext, type TestContext } from '../support';
import { saveFolder, savePositions } from './support';

const DEVICE_ID = 'device-1';

let context: TestContext;
let server: Server;
let token: string;

async function createToken(deviceId = DEVICE_ID): Promise<string> {
  const response = await defineCreateWidgetToken(() => context).run({
    auth: { uid: USER_ID },
    data: { deviceId },
  });
  return response.token;
}

function fetchSnapshot(bearerToken: string | null, query = 'folderId=all') {
  const { port } = server.address() as AddressInfo;
  return fetch(`http://127.0.0.1:${port}?${query}`, {
    headers:
      bearerToken === null ? {} : { Authorization: `Bearer ${bearerToken}` },
  });
}

async function fetchStatusAndBody(bearerToken: string | null) {
  const response = await fetchSnapshot(bearerToken);
  return { status: response.status, body: await response.text() };
}

async function readTokenRecord() {
  const snapshot = await getWidgetTokenRef(context.db, USER_ID, DEVICE_ID)
    .withConverter(null)
    .get();
  return snapshot.data();
}

beforeAll(async () => {
  server = express()
    .use(defineGetWidgetSnapshot(() => context))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});
afterAll(() => once(server.close(), 'close'));

beforeEach(async () => {
  context = createTestContext();
  await savePositions(context, [buildPosition()]);
  token = await createToken();
});
afterEach(() => context.dispose());

it('reports an exit that happened while the app was closed', async () => {
  await savePositions(context, [buildPosition({ status: 'out_of_range' })]);

  const response = await fetchSnapshot(token);

  expect(await response.json()).toMatchObject({
    outOfRangeCount: 1,
    rows: [{ pairName: 'WETH/USDC', statusLabel: 'Out of range' }],
  });
});

it('stores no copy of the token', async () => {
  expect(JSON.stringify(await readTokenRecord())).not.toContain(token);
});

it("keeps a device's token when another device gets one", async () => {
  await createToken('device-2');

  expect((await fetchSnapshot(token)).status).toBe(200);
});

describe('answers 401 with no data', () => {
  const UNAUTHORIZED = { status: 401, body: 'Unauthorized' };

  it.each([
    ['missing', null],
    ['empty', ''],
    ['wrong', 'wrong-token'],
  ])('when the token is %s', async (_description, bearerToken) => {
    expect(await fetchStatusAndBody(bearerToken)).toEqual(UNAUTHORIZED);
  });

  it('when the stored hash is sent as the token', async () => {
    const record = await readTokenRecord();

    expect(await fetchStatusAndBody(record?.tokenHash)).toEqual(UNAUTHORIZED);
  });

  it('when the device has a newer token', async () => {
    await createToken();

    expect(await fetchStatusAndBody(token)).toEqual(UNAUTHORIZED);
  });

  it('when the token was unused for 90 days', async () => {
    context.clock.now += 90 * DAY_MS;

    expect(await fetchStatusAndBody(token)).toEqual(UNAUTHORIZED);
  });

  it('when the account was deleted', async () => {
    await deleteAccount(context, USER_ID);

    expect(await readTokenRecord()).toBeUndefined();
    expect(await fetchStatusAndBody(token)).toEqual(UNAUTHORIZED);
  });

  it('when the deletion of the account was interrupted', async () => {
    await markAccountDeleted(context.db, USER_ID, NOW);

    expect(await fetchStatusAndBody(token)).toEqual(UNAUTHORIZED);
  });
});

it.each([
  '',
  'folderId=',
  'folderId=a/b',
  'folderId=__id__',
  'folderId=a&folderId=b',
])('answers 400 to the query "%s"', async query => {
  expect((await fetchSnapshot(token, query)).status).toBe(400);
});

it("answers 410 for a folder that is not the token owner's", async () => {
  await saveFolder(
    context,
    buildFolder({ id: 'majors', userId: 'user-2' }),
    [],
  );

  expect((await fetchSnapshot(token, 'folderId=majors')).status).toBe(410);
});

it('answers 429 with the time to wait after 30 requests', async () => {
  await getRateLimitRef(context.db, USER_ID, 'getWidgetSnapshot').set({
    callCount: 29,
    expiresAt: NOW + 60_000,
  });

  const lastAllowed = await fetchSnapshot(token);
  const refused = await fetchSnapshot(token);

  expect([lastAllowed.status, refused.status]).toEqual([200, 429]);
  expect(refused.headers.get('Retry-After')).toBe('60');
});

describe('contact', () => {
  const getDeviceRef = () =>
    getDevicesCollection(context.db, USER_ID).doc(DEVICE_ID);

  it('extends a token that is in use', async () => {
    context.clock.now += 60 * DAY_MS;
    await fetchSnapshot(token);
    context.clock.now += 60 * DAY_MS;

    expect((await fetchSnapshot(token)).status).toBe(200);
  });

  it("updates the device's lastSeen and keeps its push token", async () => {
    await getDeviceRef().set({
      id: DEVICE_ID,
      userId: USER_ID,
      platform: 'ios',
      pushToken: 'ab12',
      lastSeen: NOW,
    });
    context.clock.now += DAY_MS;

    await fetchSnapshot(token);

    expect((await getDeviceRef().get()).data()).toMatchObject({
      pushToken: 'ab12',
      lastSeen: NOW + DAY_MS,
    });
  });

  it('is recorded for a device that was removed with its push token', async () => {
    context.clock.now += DAY_MS;

    await fetchSnapshot(token);

    expect((await getDeviceRef().get()).data()).toMatchObject({
      pushToken: null,
      lastSeen: NOW + DAY_MS,
    });
  });

  it('costs no write beyond the rate limit within a day', async () => {
    context.clock.now += 23 * HOUR_MS;

    const { writeCount } = await context.meter.measure(() =>
      fetchSnapshot(token),
    );

    expect(writeCount).toBe(1);
  });
});
