// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

/// Staking rewards at a fixed rate per unit of liquidity, for each second that a range holds the price.
abstract contract RangeRewards {
    struct Range {
        int24 tickLower;
        int24 tickUpper;
    }

    Range[] private ranges;
    mapping(int24 tickLower => mapping(int24 tickUpper => bool)) private isTracked;
    mapping(int24 tickLower => mapping(int24 tickUpper => uint256)) internal accruedGrowthX128;
    uint256 private rewardRateX128;
    uint256 private accruedAt;

    function getCurrentTick() internal view virtual returns (int24);

    function setRewardRate(uint256 rateX128) external {
        accrueRewards();
        rewardRateX128 = rateX128;
    }

    function trackRange(int24 tickLower, int24 tickUpper) public {
        if (isTracked[tickLower][tickUpper]) return;
        accrueRewards();
        isTracked[tickLower][tickUpper] = true;
        ranges.push(Range(tickLower, tickUpper));
    }

    /// Must run before every price change.
    function accrueRewards() internal {
        for (uint256 i = 0; i < ranges.length; i++) {
            Range memory range = ranges[i];
            accruedGrowthX128[range.tickLower][range.tickUpper] += getPendingGrowth(range.tickLower, range.tickUpper);
        }
        accruedAt = block.timestamp;
    }

    function getPendingGrowth(int24 tickLower, int24 tickUpper) internal view returns (uint256 growthX128) {
        int24 tick = getCurrentTick();
        return tickLower <= tick && tick < tickUpper ? (block.timestamp - accruedAt) * rewardRateX128 : 0;
    }
}
