import type { Deployment } from '@rangebell/core';
import type { Snapshot } from '../batch/Snapshot';
import { createSingletonAdapter } from './createSingletonAdapter';
import { createV3Adapter } from './createV3Adapter';
import { isSingleton } from './deployments';
import type { ProtocolAdapter } from './ProtocolAdapter';

export function createAdapter(
  snapshot: Snapshot,
  deployment: Deployment,
): ProtocolAdapter {
  return isSingleton(deployment)
    ? createSingletonAdapter(snapshot, deployment)
    : createV3Adapter(snapshot, deployment);
}
