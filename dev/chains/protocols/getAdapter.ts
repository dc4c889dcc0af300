import { findDeployment, type Address } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import type { LocalClient } from '../node/client';
import { createAerodromeAdapter } from './aerodrome';
import { createInfinityAdapter } from './infinity';
import { createPancakeswapV3Adapter } from './pancakeswapV3';
import type { ProtocolAdapter } from './ProtocolAdapter';
import { createUniswapV3Adapter } from './uniswapV3';
import { createUniswapV4Adapter } from './uniswapV4';

export function getAdapter(
  client: LocalClient,
  { managerAddress }: { managerAddress: Address },
): ProtocolAdapter {
  const deployment = findDeployment(client.network, managerAddress);
  invariant(deployment, `${client.network} has no manager ${managerAddress}`);
  switch (deployment.protocol) {
    case 'uniswap_v3':
      return createUniswapV3Adapter(client, deployment);
    case 'pancakeswap_v3':
      return createPancakeswapV3Adapter(client, deployment);
    case 'slipstream':
    case 'aero':
      return createAerodromeAdapter(client, deployment);
    case 'uniswap_v4':
      return createUniswapV4Adapter(client, deployment);
    case 'infinity':
      return createInfinityAdapter(client, deployment);
  }
}
