import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { CallInvocationTransformer, Interceptor } from '@grpc/grpc-js';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../../../backend/src/context';
import { NOW } from '../../fixtures';
import { createIndexCheck } from '../../rules/createIndexCheck';
import { FakePoolReader } from '../pools/FakePoolReader';
import { FixedTickReader } from './FixedTickReader';
import { InProcessTaskQueue } from '../../../dev/functions/InProcessTaskQueue';
import { createOperationMeter, type OperationMeter } from './operationMeter';
import { RecordingPushSender } from './RecordingPushSender';

export interface TestContext extends BackendContext {
  chainReader: FixedTickReader;
  poolReader: FakePoolReader;
  pushSender: RecordingPushSender;
  taskQueue: InProcessTaskQueue;
  /** Starts at NOW and advances only when a test sets it. */
  clock: { now: number };
  meter: OperationMeter;
  projectId: string;
  /** Rejects if a query ran that production could not serve for lack of an index. */
  dispose: () => Promise<void>;
}

/** A test context whose chain reader may have been replaced. */
export type PipelineContext = Omit<TestContext, 'chainReader'> &
  Pick<BackendContext, 'chainReader'>;

function installInterceptors(db: Firestore, interceptors: Interceptor[]): void {
  const addInterceptors: CallInvocationTransformer = call => ({
    ...call,
    callOptions: { ...call.callOptions, interceptors },
  });
  db.settings({ 'grpc.callInvocationTransformer': addInterceptors });
}

/** Connects to the emulators, by default to an empty project. */
export function createTestContext(
  projectId = `demo-${randomUUID().slice(0, 8)}`,
): TestContext {
  assert(
    process.env.FIRESTORE_EMULATOR_HOST &&
      process.env.FIREBASE_AUTH_EMULATOR_HOST,
    'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set',
  );
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  const meter = createOperationMeter();
  const indexCheck = createIndexCheck();
  installInterceptors(db, [meter.interceptor, indexCheck.interceptor]);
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
    meter,
    projectId,
    async dispose() {
      await db.terminate();
      await deleteApp(app);
      indexCheck.assertAllIndexed();
    },
  };
  return context;
}
