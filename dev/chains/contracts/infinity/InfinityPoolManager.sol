// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {LPFeeLibrary} from "v4-core/src/libraries/LPFeeLibrary.sol";
import {Pool} from "v4-core/src/libraries/Pool.sol";
import {Position} from "v4-core/src/libraries/Position.sol";
import {BalanceDelta} from "v4-core/src/types/BalanceDelta.sol";

struct InfinityPoolKey {
    address currency0;
    address currency1;
    address hooks;
    address poolManager;
    uint24 fee;
    bytes32 parameters;
}

/// A double of PancakeSwap Infinity's CLPoolManager: its read layouts over Uniswap's pool library. It has no vault.
contract InfinityPoolManager {
    using Pool for Pool.State;

    event Swap(
        bytes32 indexed id,
        address indexed sender,
        int128 amount0,
        int128 amount1,
        uint160 sqrtPriceX96,
        uint128 liquidity,
        int24 tick,
        uint24 fee,
        uint16 protocolFee
    );

    mapping(bytes32 id => InfinityPoolKey) private keys;
    mapping(bytes32 id => Pool.State) private pools;
    mapping(bytes32 id => uint24) private feeOverrides;

    function initialize(InfinityPoolKey calldata key, uint160 sqrtPriceX96) external {
        bytes32 id = keccak256(abi.encode(key));
        keys[id] = key;
        pools[id].initialize(sqrtPriceX96, LPFeeLibrary.getInitialLPFee(key.fee));
    }

    /// Has the effect of a hook that overrides the fee of each swap.
    function setSwapFee(bytes32 id, uint24 fee) external {
        feeOverrides[id] = fee | LPFeeLibrary.OVERRIDE_FEE_FLAG;
    }

    function setProtocolFee(bytes32 id, uint24 protocolFee) external {
        pools[id].setProtocolFee(protocolFee);
    }

    /// Returns principal plus fees, positive when owed to the caller.
    function modifyLiquidity(bytes32 id, int24 tickLower, int24 tickUpper, int128 liquidityDelta, bytes32 salt)
        external
        returns (BalanceDelta)
    {
        (BalanceDelta principal, BalanceDelta fees) = pools[id].modifyLiquidity(
            Pool.ModifyLiquidityParams(msg.sender, tickLower, tickUpper, liquidityDelta, getTickSpacing(id), salt)
        );
        return principal + fees;
    }

    function swap(bytes32 id, bool zeroForOne, int256 amountIn, uint160 sqrtPriceLimitX96) external {
        executeSwap(id, Pool.SwapParams(-amountIn, getTickSpacing(id), zeroForOne, sqrtPriceLimitX96, feeOverrides[id]));
    }

    function poolIdToPoolKey(bytes32 id) external view returns (InfinityPoolKey memory) {
        return keys[id];
    }

    function getSlot0(bytes32 id) external view returns (uint160 sqrtPriceX96, int24 tick, uint24 protocolFee, uint24 lpFee) {
        Pool.State storage pool = pools[id];
        return (pool.slot0.sqrtPriceX96(), pool.slot0.tick(), pool.slot0.protocolFee(), pool.slot0.lpFee());
    }

    function getLiquidity(bytes32 id) external view returns (uint128) {
        return pools[id].liquidity;
    }

    function getFeeGrowthGlobals(bytes32 id) external view returns (uint256, uint256) {
        return (pools[id].feeGrowthGlobal0X128, pools[id].feeGrowthGlobal1X128);
    }

    function getPoolTickInfo(bytes32 id, int24 tick) external view returns (Pool.TickInfo memory) {
        return pools[id].ticks[tick];
    }

    function getPoolBitmapInfo(bytes32 id, int16 word) external view returns (uint256) {
        return pools[id].tickBitmap[word];
    }

    function getPosition(bytes32 id, address owner, int24 tickLower, int24 tickUpper, bytes32 salt)
        external
        view
        returns (Position.State memory)
    {
        return Position.get(pools[id].positions, owner, tickLower, tickUpper, salt);
    }

    function executeSwap(bytes32 id, Pool.SwapParams memory params) private {
        uint16 protocolFee = uint16(pools[id].slot0.protocolFee() >> (params.zeroForOne ? 0 : 12) & 0xfff);
        (BalanceDelta delta,, uint24 fee, Pool.SwapResult memory result) = pools[id].swap(params);
        emit Swap(
            id, msg.sender, delta.amount0(), delta.amount1(), result.sqrtPriceX96, result.liquidity, result.tick, fee, protocolFee
        );
    }

    function getTickSpacing(bytes32 id) private view returns (int24) {
        return int24(uint24(uint256(keys[id].parameters) >> 16));
    }
}
