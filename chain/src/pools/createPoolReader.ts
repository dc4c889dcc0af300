import type { PoolReader } from '@rangebell/core';
import { withSnapshot } from '../batch/withSnapshot';
import type { RpcClients } from '../rpc/RpcClient';
import { createTokenReader } from '../tokens/createTokenReader';
import { findFirstBlockAt } from './findFirstBlockAt';
import { findListedPairPools } from './findListedPairPools';
import { findTradedPools } from './findTradedPools';
import { readPoolSnapshots } from './readPoolSnapshots';
import { readSwapTotals } from './readSwapTotals';

export function createPoolReader({
  rpcClients,
}: {
  rpcClients: RpcClients;
}): PoolReader {
  const readToken = createTokenReader();
  return {
    readHeadBlock: network => rpcClients[network].readHeadBlock(),
    findFirstBlockAt: (network, time, head) =>
      findFirstBlockAt(rpcClients[network], time, head),
    findListedPairPools: network =>
      withSnapshot(rpcClients[network], undefined, findListedPairPools),
    findTradedPools: (network, range, options) =>
      findTradedPools(rpcClients[network], range, options?.signal),
    readPools: (network, pools) =>
      readPoolSnapshots(rpcClients[network], readToken, pools),
    readSwapTotals: (network, pools, range, options) =>
      readSwapTotals(rpcClients[network], pools, range, options?.signal),
  };
}
