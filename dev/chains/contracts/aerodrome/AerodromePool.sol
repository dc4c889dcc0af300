// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {Pool} from "v4-core/src/libraries/Pool.sol";
import {BalanceDelta} from "v4-core/src/types/BalanceDelta.sol";
import {RangeRewards} from "../support/RangeRewards.sol";
import {TestToken} from "../support/TestToken.sol";

/// A double of the Slipstream and Aero pool: their read layouts over Uniswap's pool library.
contract AerodromePool is RangeRewards {
    using Pool for Pool.State;

    struct TickInfo {
        uint128 liquidityGross;
        int128 liquidityNet;
        int128 stakedLiquidityNet;
        uint256 feeGrowthOutside0X128;
        uint256 feeGrowthOutside1X128;
        uint256 rewardGrowthOutsideX128;
        int56 tickCumulativeOutside;
        uint160 secondsPerLiquidityOutsideX128;
        uint32 secondsOutside;
        bool initialized;
    }

    event Swap(
        address indexed sender,
        address indexed recipient,
        int256 amount0,
        int256 amount1,
        uint160 sqrtPriceX96,
        uint128 liquidity,
        int24 tick
    );

    address public factory;
    address public token0;
    address public token1;
    int24 public tickSpacing;
    uint24 public fee;
    uint24 public unstakedFee;
    address public gauge;
    Pool.State private state;

    function initialize(address token0_, address token1_, int24 tickSpacing_, uint160 sqrtPriceX96) external {
        (factory, token0, token1, tickSpacing) = (msg.sender, token0_, token1_, tickSpacing_);
        state.initialize(sqrtPriceX96, 0);
    }

    function setGauge(address gauge_) external {
        gauge = gauge_;
    }

    function setSwapFee(uint24 fee_) public {
        fee = fee_;
        // The library's protocol fee, set in both directions, takes the gauge's share out of fee growth.
        uint24 gaugeFee = uint24(uint256(fee) * unstakedFee / 1e6);
        state.setProtocolFee(gaugeFee << 12 | gaugeFee);
        state.setLPFee(fee - gaugeFee);
    }

    function setUnstakedFee(uint24 unstakedFee_) external {
        unstakedFee = unstakedFee_;
        setSwapFee(fee);
    }

    /// Returns the principal that a decrease releases. It stays in the pool until payOut.
    function modifyLiquidity(int24 tickLower, int24 tickUpper, int128 liquidityDelta)
        external
        returns (uint128 released0, uint128 released1)
    {
        (BalanceDelta delta,) = state.modifyLiquidity(
            Pool.ModifyLiquidityParams(msg.sender, tickLower, tickUpper, liquidityDelta, tickSpacing, 0)
        );
        if (liquidityDelta < 0) return (uint128(delta.amount0()), uint128(delta.amount1()));
        settleDelta(token0, msg.sender, delta.amount0());
        settleDelta(token1, msg.sender, delta.amount1());
    }

    function payOut(address recipient, uint128 amount0, uint128 amount1) external {
        TestToken(token0).transfer(recipient, amount0);
        TestToken(token1).transfer(recipient, amount1);
    }

    function swap(address recipient, bool zeroForOne, int256 amountIn, uint160 sqrtPriceLimitX96, bytes memory) external {
        accrueRewards();
        (BalanceDelta delta,,, Pool.SwapResult memory result) =
            state.swap(Pool.SwapParams(-amountIn, tickSpacing, zeroForOne, sqrtPriceLimitX96, 0));
        settleDelta(token0, recipient, delta.amount0());
        settleDelta(token1, recipient, delta.amount1());
        emit Swap(msg.sender, recipient, -delta.amount0(), -delta.amount1(), result.sqrtPriceX96, result.liquidity, result.tick);
    }

    function slot0() external view returns (uint160 sqrtPriceX96, int24 tick, uint16, uint16, uint16, bool unlocked) {
        return (state.slot0.sqrtPriceX96(), state.slot0.tick(), 0, 1, 1, true);
    }

    function liquidity() external view returns (uint128) {
        return state.liquidity;
    }

    function feeGrowthGlobal0X128() external view returns (uint256) {
        return state.feeGrowthGlobal0X128;
    }

    function feeGrowthGlobal1X128() external view returns (uint256) {
        return state.feeGrowthGlobal1X128;
    }

    function tickBitmap(int16 wordIndex) external view returns (uint256) {
        return state.tickBitmap[wordIndex];
    }

    function ticks(int24 tick) external view returns (TickInfo memory info) {
        Pool.TickInfo storage stored = state.ticks[tick];
        info.liquidityGross = stored.liquidityGross;
        info.liquidityNet = stored.liquidityNet;
        info.feeGrowthOutside0X128 = stored.feeGrowthOutside0X128;
        info.feeGrowthOutside1X128 = stored.feeGrowthOutside1X128;
        info.initialized = stored.liquidityGross > 0;
    }

    /// Named unlike Aero's getFeeGrowthInside, which Slipstream lacks, so that a reader cannot depend on it.
    function getRangeFeeGrowth(int24 tickLower, int24 tickUpper) external view returns (uint256, uint256) {
        return state.getFeeGrowthInside(tickLower, tickUpper);
    }

    function getRangeRewardGrowth(int24 tickLower, int24 tickUpper) external view returns (uint256) {
        return accruedGrowthX128[tickLower][tickUpper] + getPendingGrowth(tickLower, tickUpper);
    }

    function getCurrentTick() internal view override returns (int24) {
        return state.slot0.tick();
    }

    function settleDelta(address token, address account, int128 delta) private {
        if (delta > 0) TestToken(token).transfer(account, uint128(delta));
        if (delta < 0) TestToken(token).transferFrom(account, address(this), uint128(-delta));
    }
}
