import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../../../backend/src/context';
import { NOW } from '../../fixtures';
import { FakePoolReader } from '../pools/FakePoolReader';
import { FixedTickReader } from './FixedTickReader';
import { InProcessTaskQueue } from './InProcessTaskQueue';
import { attachOperationMeter, type OperationMeter } from './operationMeter';
import { RecordingPushSender } from './RecordingPushSender';

export interface TestContext extends BackendContext {
  chainReader: FixedTickReader;
  poolReader: FakePoolReader;
  pushSender: RecordingPushSender;
  taskQueue: InProcessTaskQueue;
  /** Starts at NOW and advances only when a test sets it. */
  clock: { now: number };
  meter: OperationMeter;
  dispose: () => Promise<void>;
}

/** A test context whose chain reader may have been replaced. */
export type PipelineContext = Omit<TestContext, 'chainReader'> &
  Pick<BackendContext, 'chainReader'>;

/** Connects to an empty project on the emulators. */
export function createTestContext(): TestContext {
  assert(
    process.env.FIRESTORE_EMULATOR_HOST &&
      process.env.FIREBASE_AUTH_EMULATOR_HOST,
    'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set',
  );
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  const clock = { now: NOW };
  const getNow = () => clock.now;

  const context: TestContext = {
    db,
    auth: getAuth(app),
    chainReader: new FixedTickReader(getNow),
    poolReader: new FakePoolReader(),
    pushSender: new RecordingPushSender(),
    taskQueue: new InProcessTaskQueue(() => context),
    getNow,
    clock,
    meter: attachOperationMeter(db),
    async dispose() {
      await db.terminate();
      await deleteApp(app);
    },
  };
  return context;
}
