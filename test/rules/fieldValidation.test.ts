import {
  ALL_FOLDER_ID,
  FOLDER_KINDS,
  getFolderItemId,
  NEAR_EDGE_PERCENTS,
  positionSchema,
  walletSchema,
} from '@rangebell/core';
import { omit, without } from 'es-toolkit';
import { WALLET_ADDRESS } from '../fixtures';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';
import { CLIENT_DOCUMENTS, USER_PATH } from './sampleDocuments';

type DocumentName = keyof typeof CLIENT_DOCUMENTS;

const { getClient, writeAsServer } = setUpRulesEnvironment();

async function canCreate(path: string, data: object) {
  await writeAsServer(path, null);
  return isAllowed(getClient('owner').doc(path).set(data));
}

async function canUpdate(name: DocumentName, fields: object) {
  const { path, data } = CLIENT_DOCUMENTS[name];
  await writeAsServer(path, data);
  return isAllowed(getClient('owner').doc(path).update(fields));
}

async function getPermissions(name: DocumentName, fields: object) {
  const { path, data } = CLIENT_DOCUMENTS[name];
  return {
    create: await canCreate(path, { ...data, ...fields }),
    update: await canUpdate(name, fields),
  };
}

test.each<[DocumentName, object]>([
  ['user', { role: 'admin' }],
  ['user', { plan: 'pro' }],
  ['user', { id: 'stranger' }],
  ['user', { createdAt: 'today' }],
  ['user', { alertsEnabled: 'yes' }],
  ['user', { quietStart: '24:00' }],
  ['user', { quietStart: 2200 }],
  ['user', { quietEnd: '07:00:00' }],
  ['user', { timeZone: 'x'.repeat(65) }],
  ['user', { nearEdgePercent: 50 }],
  ['device', { role: 'admin' }],
  ['device', { id: 'device-2' }],
  ['device', { userId: 'stranger' }],
  ['device', { platform: 'android' }],
  ['device', { pushToken: 1 }],
  ['device', { lastSeen: null }],
  ['wallet', { role: 'admin' }],
  ['wallet', { createdAt: new Date(0) }],
  ['wallet', { scanState: 'done' }],
  ['wallet', { lastScanAt: new Date(0) }],
  ['wallet', { networkScans: {} }],
  ['wallet', { throttled: false }],
  ['wallet', { userId: 'stranger' }],
  ['wallet', { address: `0x${'1'.repeat(40)}` }],
  ['wallet', { label: 'x'.repeat(33) }],
  ['position', { role: 'admin' }],
  ['position', { checkpoint: {} }],
  ['position', { alertEnabled: 'no' }],
  ['folder', { role: 'admin' }],
  ['folder', { id: 'folder-2' }],
  ['folder', { userId: 'stranger' }],
  ['folder', { name: '' }],
  ['folder', { name: 'x'.repeat(41) }],
  ['folder', { kind: 'by_color', ruleValue: 'red' }],
  ['folder', { kind: 'by_network', ruleValue: null }],
  ['folder', { kind: 'manual', ruleValue: 'base' }],
  ['folder', { pinned: 1 }],
  ['folder', { pinOrder: 'first' }],
  ['folder', { sortOrder: 0.5 }],
  ['folderItem', { role: 'admin' }],
  ['folderItem', { folderId: 'folder-2' }],
  ['folderItem', { positionId: 'position-2' }],
  ['folderItem', { order: 0.5 }],
])('a %s with %j is denied on create and update', async (name, fields) => {
  expect(await getPermissions(name, fields)).toEqual({
    create: false,
    update: false,
  });
});

test.each(NEAR_EDGE_PERCENTS)(
  'nearEdgePercent may be %i',
  async nearEdgePercent => {
    expect(await canUpdate('user', { nearEdgePercent })).toBe(true);
  },
);

test.each(without(FOLDER_KINDS, 'manual'))(
  'a %s folder can be created',
  async kind => {
    const { path, data } = CLIENT_DOCUMENTS.folder;

    expect(
      await canCreate(path, { ...data, kind, ruleValue: WALLET_ADDRESS }),
    ).toBe(true);
  },
);

test.each([
  ['position', 'alertEnabled', positionSchema],
  ['wallet', 'label', walletSchema],
] as const)(
  'no field of a %s but %s can be updated',
  async (name, editableField, schema) => {
    const writableFields: string[] = [];
    for (const field of without(Object.keys(schema.shape), editableField)) {
      if (await canUpdate(name, { [field]: 'forged' })) {
        writableFields.push(field);
      }
    }

    expect(writableFields).toEqual([]);
  },
);

test("a user's createdAt is immutable", async () => {
  expect(await canUpdate('user', { createdAt: new Date(0) })).toBe(false);
});

test('a user cannot omit a field that the server parses', async () => {
  const { path, data } = CLIENT_DOCUMENTS.user;

  expect(await canCreate(path, omit(data, ['timeZone']))).toBe(false);
});

test.each(['0x123', `0x${'A'.repeat(40)}`, `0x${'a'.repeat(64)}`])(
  'a wallet cannot have the address %s',
  async address => {
    const data = { ...CLIENT_DOCUMENTS.wallet.data, id: address, address };

    expect(await canCreate(`${USER_PATH}/wallets/${address}`, data)).toBe(
      false,
    );
  },
);

test('a folder cannot take the id of the built-in list', async () => {
  const data = { ...CLIENT_DOCUMENTS.folder.data, id: ALL_FOLDER_ID };

  expect(await canCreate(`${USER_PATH}/folders/${ALL_FOLDER_ID}`, data)).toBe(
    false,
  );
});

test.each([
  ['__folder__', 'position-1'],
  ['folder-1', '..'],
])('a folder item cannot link %s to %s', async (folderId, positionId) => {
  const path = `${USER_PATH}/folderItems/${getFolderItemId(folderId, positionId)}`;

  expect(await canCreate(path, { folderId, positionId, order: 0 })).toBe(false);
});
