import type { NetworkId } from '@rangebell/core';
import * as blocks from './actions/blocks';
import { registerEnsName } from './actions/ens';
import { mintPosition, mintPositions } from './actions/minting';
import * as pools from './actions/pools';
import * as positions from './actions/positions';
import { simulateWithdrawal } from './actions/simulateWithdrawal';
import { skipBlocks } from './actions/skipBlocks';
import * as staking from './actions/staking';
import { swapExactInput, swapToSqrtPrice, swapToTick } from './actions/swaps';
import { createLocalClient, type LocalClient } from './node/client';
import { deployToken, getListedToken } from './tokens';

/** Returns the protocol-neutral actions of a running local chain. Each resolves once its transactions are mined. */
export function connectLocalChain(network: NetworkId, url: string) {
  const client = createLocalClient(network, url);

  function bindClient<Args extends unknown[], Result>(
    action: (client: LocalClient, ...args: Args) => Result,
  ) {
    return (...args: Args) => action(client, ...args);
  }

  return {
    network,
    url,
    client,

    getToken: (symbol: string) => getListedToken(network, symbol),
    deployToken: bindClient(deployToken),
    registerEnsName: bindClient(registerEnsName),

    createPool: bindClient(pools.createPool),
    createEmptyAerodromePools: bindClient(pools.createEmptyAerodromePools),
    getPoolTick: bindClient(pools.getPoolTick),
    setSwapFee: bindClient(pools.setSwapFee),
    setProtocolFee: bindClient(pools.setProtocolFee),

    swapToTick: bindClient(swapToTick),
    swapToSqrtPrice: bindClient(swapToSqrtPrice),
    swapExactInput: bindClient(swapExactInput),

    mintPosition: bindClient(mintPosition),
    mintPositions: bindClient(mintPositions),
    getLiquidity: bindClient(positions.getLiquidity),
    increaseLiquidity: bindClient(positions.increaseLiquidity),
    decreaseLiquidity: bindClient(positions.decreaseLiquidity),
    collectFees: bindClient(positions.collectFees),
    burnPosition: bindClient(positions.burnPosition),
    transferPosition: bindClient(positions.transferPosition),
    simulateWithdrawal: bindClient(simulateWithdrawal),

    enableStaking: bindClient(staking.enableStaking),
    stakePosition: bindClient(staking.stakePosition),
    stakePositionFor: bindClient(staking.stakePositionFor),
    unstakePosition: bindClient(staking.unstakePosition),
    claimReward: bindClient(staking.claimReward),
    deferGaugeReward: bindClient(staking.deferGaugeReward),

    setTime: bindClient(blocks.setTime),
    advanceTime: bindClient(blocks.advanceTime),
    freezeClock: bindClient(blocks.freezeClock),
    skipBlocks: bindClient(skipBlocks),
    takeSnapshot: bindClient(blocks.takeSnapshot),
  };
}

export type LocalChainConnection = ReturnType<typeof connectLocalChain>;
