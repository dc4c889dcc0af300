// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {LPFeeLibrary} from "v4-core/src/libraries/LPFeeLibrary.sol";
import {PoolId} from "v4-core/src/types/PoolId.sol";
import {PoolKey} from "v4-core/src/types/PoolKey.sol";
import {SwapParams} from "v4-core/src/types/PoolOperation.sol";

/// A Uniswap v4 hook that overrides the fee of each swap, so that slot0's lpFee stays 0.
contract DynamicFeeHook {
    mapping(PoolId => uint24) private swapFees;

    function setSwapFee(PoolId id, uint24 fee) external {
        swapFees[id] = fee;
    }

    function beforeSwap(address, PoolKey calldata key, SwapParams calldata, bytes calldata)
        external
        view
        returns (bytes4 selector, int256 delta, uint24 fee)
    {
        return (this.beforeSwap.selector, 0, swapFees[key.toId()] | LPFeeLibrary.OVERRIDE_FEE_FLAG);
    }
}
