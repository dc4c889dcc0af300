// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {RangeRewards} from "../support/RangeRewards.sol";

interface IPancakeFactory {
    function setLmPool(IPancakePool pool, PancakeRewardPool rewardPool) external;
}

interface IPancakePool {
    function factory() external view returns (IPancakeFactory);
    function slot0() external view returns (uint160 sqrtPriceX96, int24 tick);
}

/// A double of PancakeV3LmPool, which the real pool and the real MasterChefV3 call.
contract PancakeRewardPool is RangeRewards {
    IPancakePool private immutable pool;

    constructor(IPancakePool pool_) {
        pool = pool_;
    }

    function accumulateReward(uint32) external {
        accrueRewards();
    }

    function crossLmTick(int24, bool) external {}

    function updatePosition(int24 tickLower, int24 tickUpper, int128) external {
        trackRange(tickLower, tickUpper);
    }

    /// Like the original, this excludes the time since the last accumulateReward call.
    function getRewardGrowthInside(int24 tickLower, int24 tickUpper) external view returns (uint256) {
        return accruedGrowthX128[tickLower][tickUpper];
    }

    function getCurrentTick() internal view override returns (int24 tick) {
        (, tick) = pool.slot0();
    }
}

contract PancakeRewardPoolDeployer {
    function deploy(IPancakePool pool) external returns (PancakeRewardPool rewardPool) {
        rewardPool = new PancakeRewardPool(pool);
        pool.factory().setLmPool(pool, rewardPool);
    }
}
