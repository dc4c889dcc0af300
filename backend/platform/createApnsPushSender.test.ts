import { generateKeyPairSync, verify } from 'node:crypto';
import { logger } from 'firebase-functions/logger';
import {
  startApnsServer,
  type ApnsReply,
} from '../../test/fixtures/startApnsServer';
import { createApnsPushSender } from './createApnsPushSender';

const BUNDLE_ID = 'com.example.rangebell';
const DEVICE_TOKEN = 'ab'.repeat(32);
const ACCEPTED = { status: 200 };

const signingKeys = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
  publicKeyEncoding: { type: 'spki', format: 'pem' },
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
});

const logWarning = jest.spyOn(logger, 'warn').mockImplementation();

async function sendOnePush(
  replies: ApnsReply[],
  { token = DEVICE_TOKEN, requestTimeout = 30_000 } = {},
) {
  const server = await startApnsServer(replies);
  const sender = createApnsPushSender(BUNDLE_ID, {
    ...server.connectionOptions,
    requestTimeout,
    token: { key: signingKeys.privateKey, keyId: 'KEY1', teamId: 'TEAM1' },
  });
  try {
    const result = await sender.send(token, 'Title', 'Body', {
      link: 'rangebell://alerts',
      collapseId: 'alert-1',
    });
    return { result, requests: server.requests, sessions: server.sessions };
  } finally {
    await server.stop();
  }
}

test('posts the alert, link and collapse id to the device path', async () => {
  const { result, requests } = await sendOnePush([ACCEPTED]);

  expect(result).toBe('accepted');
  expect(requests).toMatchObject([
    {
      headers: {
        ':method': 'POST',
        ':path': `/3/device/${DEVICE_TOKEN}`,
        'apns-topic': BUNDLE_ID,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': 'alert-1',
        'apns-expiration': expect.stringMatching(/^\d{10}$/),
      },
      payload: {
        aps: { alert: { title: 'Title', body: 'Body' }, sound: 'default' },
        link: 'rangebell://alerts',
      },
    },
  ]);
});

test('signs the provider token with the configured key', async () => {
  const { requests } = await sendOnePush([ACCEPTED]);
  const [, header, claims, signature] = String(
    requests[0].headers.authorization,
  ).split(/[ .]/);

  const isSignatureValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: signingKeys.publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );

  expect(isSignatureValid).toBe(true);
});

test.each([
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'failed'],
  [403, 'InvalidProviderToken', 'failed'],
  [429, 'TooManyRequests', 'failed'],
  [503, 'ServiceUnavailable', 'failed'],
])('status %i %s is reported as %s', async (status, reason, expectedResult) => {
  const { result } = await sendOnePush([{ status, reason }]);

  expect(result).toBe(expectedResult);
});

test('a rejection is logged with its reason and without the device token', async () => {
  await sendOnePush([{ status: 400, reason: 'BadTopic' }]);

  expect(logWarning).toHaveBeenLastCalledWith('APNs did not accept a push', {
    status: 400,
    reason: 'BadTopic',
  });
});

test('a transient 429 is retried', async () => {
  const { result } = await sendOnePush([
    { status: 429, reason: 'TooManyRequests' },
    ACCEPTED,
  ]);

  expect(result).toBe('accepted');
});

test('a server that never answers fails after the timeout', async () => {
  const { result } = await sendOnePush(['hang'], { requestTimeout: 100 });

  expect(result).toBe('failed');
});

test.each(['disconnect', 'hang'] as const)(
  'one %s is retried on a new connection',
  async reply => {
    const { result, sessions } = await sendOnePush([reply, ACCEPTED], {
      requestTimeout: 2000,
    });

    expect(result).toBe('accepted');
    expect(sessions).toHaveLength(2);
  },
);

test('a token that is not hex never reaches the request path', async () => {
  const { result, requests } = await sendOnePush([ACCEPTED], {
    token: '../../1/apps/x',
  });

  expect(result).toBe('failed');
  expect(requests).toEqual([]);
});
