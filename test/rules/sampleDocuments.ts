import { getFolderItemId, positionSchema, userSchema } from '@rangebell/core';
import { serverTimestamp } from 'firebase/firestore';
import {
  buildFolder,
  buildPosition,
  buildUser,
  NOW,
  USER_ID,
  WALLET_ADDRESS,
} from '../fixtures';

/** A valid document and a valid update, so that only the rules can deny a write. */
export type SampleDocument = { path: string; data: object; update: object };

export const USER_PATH = `users/${USER_ID}`;

const folder = buildFolder();
const position = buildPosition();

export const CLIENT_DOCUMENTS = {
  user: {
    path: USER_PATH,
    data: userSchema.encode(buildUser()),
    update: {
      alertsEnabled: false,
      quietStart: '22:00',
      quietEnd: '07:00',
      timeZone: 'Europe/Berlin',
      nearEdgePercent: 10,
    },
  },
  device: {
    path: `${USER_PATH}/devices/device-1`,
    data: {
      id: 'device-1',
      userId: USER_ID,
      pushToken: null,
      platform: 'ios',
      lastSeen: new Date(NOW),
    },
    update: { pushToken: 'ab'.repeat(32) },
  },
  wallet: {
    path: `${USER_PATH}/wallets/${WALLET_ADDRESS}`,
    data: {
      id: WALLET_ADDRESS,
      userId: USER_ID,
      address: WALLET_ADDRESS,
      label: null,
      createdAt: serverTimestamp(),
      scanState: 'pending',
    },
    update: { label: 'x'.repeat(32) },
  },
  position: {
    path: `${USER_PATH}/positions/${position.id}`,
    data: positionSchema.encode(position),
    update: { alertEnabled: false },
  },
  folder: {
    path: `${USER_PATH}/folders/${folder.id}`,
    data: folder,
    update: { name: 'x'.repeat(40), pinned: true, pinOrder: 1 },
  },
  folderItem: {
    path: `${USER_PATH}/folderItems/${getFolderItemId(folder.id, position.id)}`,
    data: { folderId: folder.id, positionId: position.id, order: 0 },
    update: { order: Number.MIN_SAFE_INTEGER },
  },
} satisfies Record<string, SampleDocument>;
