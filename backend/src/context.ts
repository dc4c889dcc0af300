import type { ChainReader, PoolReader, PushSender } from '@rangebell/core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { TaskQueue } from './taskQueue';

/** The dependencies that an entry point injects into every service. */
export type BackendContext = {
  db: Firestore;
  auth: Auth;
  chainReader: ChainReader;
  poolReader: PoolReader;
  pushSender: PushSender;
  taskQueue: TaskQueue;
  /** Epoch milliseconds. */
  getNow: () => number;
};

/** Called per invocation, because secrets cannot be read while functions are being defined. */
export type GetContext = () => BackendContext;
