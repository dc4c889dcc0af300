// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {IPoolManager} from "v4-core/src/interfaces/IPoolManager.sol";
import {BalanceDelta} from "v4-core/src/types/BalanceDelta.sol";
import {Currency} from "v4-core/src/types/Currency.sol";
import {PoolKey} from "v4-core/src/types/PoolKey.sol";
import {SwapParams} from "v4-core/src/types/PoolOperation.sol";
import {TestToken} from "./TestToken.sol";

interface IV3Pool {
    function token0() external view returns (TestToken);
    function token1() external view returns (TestToken);
    function swap(address recipient, bool zeroForOne, int256 amountIn, uint160 sqrtPriceLimitX96, bytes calldata data) external;
}

/// Pays for swaps in v3-family and Uniswap v4 pools, and stands in for Permit2.
contract TestRouter {
    receive() external payable {}

    function swapV3(IV3Pool pool, bool zeroForOne, int256 amountIn, uint160 sqrtPriceLimitX96) external {
        pool.swap(address(this), zeroForOne, amountIn, sqrtPriceLimitX96, "");
    }

    function uniswapV3SwapCallback(int256 amount0, int256 amount1, bytes calldata) public {
        if (amount0 > 0) IV3Pool(msg.sender).token0().transfer(msg.sender, uint256(amount0));
        if (amount1 > 0) IV3Pool(msg.sender).token1().transfer(msg.sender, uint256(amount1));
    }

    function pancakeV3SwapCallback(int256 amount0, int256 amount1, bytes calldata data) external {
        uniswapV3SwapCallback(amount0, amount1, data);
    }

    function swapV4(IPoolManager manager, PoolKey calldata key, SwapParams calldata params) external {
        manager.unlock(abi.encode(key, params));
    }

    function unlockCallback(bytes calldata data) external returns (bytes memory) {
        (PoolKey memory key, SwapParams memory params) = abi.decode(data, (PoolKey, SwapParams));
        IPoolManager manager = IPoolManager(msg.sender);
        BalanceDelta delta = manager.swap(key, params, "");
        settleDelta(manager, key.currency0, delta.amount0());
        settleDelta(manager, key.currency1, delta.amount1());
        return "";
    }

    /// The one Permit2 function that Uniswap v4's position manager calls.
    function transferFrom(address from, address to, uint160 amount, TestToken token) external {
        token.transferFrom(from, to, amount);
    }

    function settleDelta(IPoolManager manager, Currency currency, int128 delta) private {
        if (delta >= 0) {
            manager.take(currency, address(this), uint128(delta));
        } else if (currency.isAddressZero()) {
            manager.settle{value: uint128(-delta)}();
        } else {
            manager.sync(currency);
            currency.transfer(address(manager), uint128(-delta));
            manager.settle();
        }
    }
}
