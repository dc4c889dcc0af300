import { difference, range } from 'es-toolkit';
import { USER_ID } from '../fixtures';
import { readSourceFiles } from './readSourceFiles';
import {
  isAllowed,
  setUpRulesEnvironment,
  type Actor,
} from './rulesEnvironment';
import {
  CLIENT_DOCUMENTS,
  USER_PATH,
  type SampleDocument,
} from './sampleDocuments';

type Operation = 'create' | 'get' | 'list' | 'update' | 'delete';
type AccessRule = SampleDocument & {
  owner: Operation[];
  stranger: Operation[];
};

const READ: Operation[] = ['get', 'list'];
const ALL: Operation[] = ['create', 'get', 'list', 'update', 'delete'];

const SERVER_ONLY_PATHS = [
  `${USER_PATH}/rateLimits/refreshPosition`,
  `${USER_PATH}/transferredPositions/position-1`,
  `${USER_PATH}/watchPages/page-1`,
  `${USER_PATH}/watchRecords/record-1`,
  `${USER_PATH}/widgetTokens/device-1`,
  `${USER_PATH}/unknownCollection/document-1`,
  'chainCache/key-1',
  'deletedAccounts/user-2',
  `outboxes/${USER_ID}`,
  'poolRefreshStates/base',
  'rateLimits/logSearchTerm',
  'schedules/schedule-1',
  'searchTerms/term-1',
  'tokenPrices/base',
  'watchShards/shard-1',
];

function buildServerDocument(path: string): SampleDocument {
  return { path, data: { userId: USER_ID }, update: { value: 1 } };
}

const ACCESS_RULES: AccessRule[] = [
  {
    ...CLIENT_DOCUMENTS.user,
    owner: ['create', 'get', 'update'],
    stranger: [],
  },
  { ...CLIENT_DOCUMENTS.device, owner: ALL, stranger: [] },
  { ...CLIENT_DOCUMENTS.wallet, owner: ALL, stranger: [] },
  { ...CLIENT_DOCUMENTS.folder, owner: ALL, stranger: [] },
  { ...CLIENT_DOCUMENTS.folderItem, owner: ALL, stranger: [] },
  { ...CLIENT_DOCUMENTS.position, owner: [...READ, 'update'], stranger: [] },
  {
    ...buildServerDocument(`${USER_PATH}/alertEvents/event-1`),
    owner: READ,
    stranger: [],
  },
  { ...buildServerDocument('pools/pool-1'), owner: READ, stranger: READ },
  { ...buildServerDocument('networkChecks/base'), owner: READ, stranger: READ },
  {
    ...buildServerDocument('priceHistories/pool-1'),
    owner: ['get'],
    stranger: ['get'],
  },
  ...SERVER_ONLY_PATHS.map(path => ({
    ...buildServerDocument(path),
    owner: [],
    stranger: [],
  })),
];

const { getClient, writeAsServer } = setUpRulesEnvironment();

async function listAllowedOperations(
  actor: Actor,
  { path, data, update }: SampleDocument,
) {
  const reference = getClient(actor).doc(path);
  await writeAsServer(path, null);
  const create = await isAllowed(reference.set(data));
  await writeAsServer(path, data);
  const results: Record<Operation, boolean> = {
    create,
    get: await isAllowed(reference.get({ source: 'server' })),
    list: await isAllowed(reference.parent.limit(1).get({ source: 'server' })),
    update: await isAllowed(reference.update(update)),
    delete: await isAllowed(reference.delete()),
  };
  return ALL.filter(operation => results[operation]);
}

describe.each(ACCESS_RULES)('$path', rule => {
  test.each([
    ['owner', rule.owner],
    ['stranger', rule.stranger],
    ['signedOut', []],
  ] as const)('allows %s exactly %j', async (actor, expectedOperations) => {
    expect(await listAllowedOperations(actor, rule)).toEqual(
      expectedOperations,
    );
  });
});

test('every collection that the backend uses has an access rule above', () => {
  const usedNames = readSourceFiles().flatMap(({ text }) =>
    [...text.matchAll(/\.collection(?:Group)?\('(\w+)'\)/g)].map(
      match => match[1],
    ),
  );
  const testedNames = ACCESS_RULES.map(rule => rule.path.split('/').at(-2));

  expect(usedNames).toContain('positions');
  expect(difference(usedNames, testedNames)).toEqual([]);
});

test('a collection group query cannot read across users', async () => {
  expect(
    await isAllowed(getClient('owner').collectionGroup('wallets').get()),
  ).toBe(false);
});

test('a pool query cannot exceed 100 documents', async () => {
  expect(
    await isAllowed(getClient('owner').collection('pools').limit(101).get()),
  ).toBe(false);
});

test('the tombstone lookup does not limit a batch to 20 writes', async () => {
  const client = getClient('owner');
  const batch = client.batch();
  for (const order of range(50)) {
    const item = {
      folderId: 'folder-1',
      positionId: `position-${order}`,
      order,
    };
    batch.set(
      client.doc(
        `${USER_PATH}/folderItems/${item.folderId}_${item.positionId}`,
      ),
      item,
    );
  }

  expect(await isAllowed(batch.commit())).toBe(true);
});

describe('a deleted account', () => {
  const tombstonePath = `deletedAccounts/${USER_ID}`;
  beforeAll(() => writeAsServer(tombstonePath, {}));
  afterAll(() => writeAsServer(tombstonePath, null));

  test.each(Object.entries(CLIENT_DOCUMENTS))(
    'cannot write a %s',
    async (_name, document) => {
      const operations = await listAllowedOperations('owner', document);

      expect(operations).not.toContain('create');
      expect(operations).not.toContain('update');
    },
  );

  test('cannot remove its tombstone', async () => {
    expect(
      await isAllowed(getClient('owner').doc(tombstonePath).delete()),
    ).toBe(false);
  });
});
