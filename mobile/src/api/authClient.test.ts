import { createAuthServer } from '../../../test/mobile/createAuthServer';
import { createMemoryStorage } from '../../../test/mobile/createTestDevice';
import { createAuthClient } from './authClient';

const UNAVAILABLE = { status: 503, message: 'UNAVAILABLE' };
const QUOTA_EXCEEDED = { status: 400, message: 'QUOTA_EXCEEDED' };

async function setUpSignedInPhone() {
  const server = createAuthServer();
  const storage = createMemoryStorage();
  const launchApp = () => createAuthClient(server.connectFirebase, storage);
  const { userId } = await launchApp().signIn();
  return { server, storage, launchApp, userId };
}

test('a relaunch restores the anonymous user', async () => {
  const { launchApp, userId } = await setUpSignedInPhone();

  expect((await launchApp().getSession()).userId).toBe(userId);
});

test.each([UNAVAILABLE, QUOTA_EXCEEDED])(
  'the user survives a launch at which Auth answers $message',
  async failure => {
    const { server, launchApp, userId } = await setUpSignedInPhone();
    server.failure = failure;
    await expect(launchApp().getSession()).rejects.toThrow("Can't sign in");

    server.failure = null;

    expect((await launchApp().getSession()).userId).toBe(userId);
  },
);

test('a session recovers from an outage without a relaunch', async () => {
  const { server, launchApp, userId } = await setUpSignedInPhone();
  const client = launchApp();
  server.failure = UNAVAILABLE;
  await expect(client.getSession()).rejects.toThrow();

  server.failure = null;

  expect((await client.getSession()).userId).toBe(userId);
});

test('signIn creates no second user while the first is stored', async () => {
  const { server, launchApp } = await setUpSignedInPhone();
  const client = launchApp();
  server.failure = UNAVAILABLE;
  await expect(client.signIn()).rejects.toThrow();

  server.failure = null;
  await client.signIn();

  expect(server.signUpCount).toBe(1);
});

test('concurrent signIn calls create one user', async () => {
  const server = createAuthServer();
  const client = createAuthClient(
    server.connectFirebase,
    createMemoryStorage(),
  );

  await Promise.all([client.signIn(), client.signIn()]);

  expect(server.signUpCount).toBe(1);
});

test('signIn after signOut creates a new user', async () => {
  const { launchApp, userId } = await setUpSignedInPhone();
  const client = launchApp();
  await client.getSession();

  await client.signOut();

  expect((await client.signIn()).userId).not.toBe(userId);
});
