// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {Clones} from "openzeppelin/proxy/Clones.sol";
import {AerodromePool} from "./AerodromePool.sol";
import {Gauge} from "./Gauge.sol";

/// A double of the Slipstream and Aero factory.
contract AerodromeFactory {
    address public immutable poolImplementation;
    address private immutable gaugeImplementation;
    address[] public allPools;
    mapping(address => mapping(address => mapping(int24 tickSpacing => address))) public getPool;

    constructor(address poolImplementation_, address gaugeImplementation_) {
        poolImplementation = poolImplementation_;
        gaugeImplementation = gaugeImplementation_;
    }

    function allPoolsLength() external view returns (uint256) {
        return allPools.length;
    }

    function createPool(address token0, address token1, int24 tickSpacing, uint24 fee, uint160 sqrtPriceX96) external {
        address pool = Clones.cloneDeterministic(poolImplementation, keccak256(abi.encode(token0, token1, tickSpacing)));
        AerodromePool(pool).initialize(token0, token1, tickSpacing, sqrtPriceX96);
        AerodromePool(pool).setSwapFee(fee);
        getPool[token0][token1][tickSpacing] = pool;
        getPool[token1][token0][tickSpacing] = pool;
        allPools.push(pool);
    }

    function createGauge(AerodromePool pool) public {
        address gauge = Clones.clone(gaugeImplementation);
        Gauge(gauge).initialize(pool);
        pool.setGauge(gauge);
    }

    /// Pads the pool list with pools that have no tokens. The first gaugeCount get a gauge.
    function createEmptyPools(uint256 poolCount, uint256 gaugeCount) external {
        for (uint256 i = 0; i < poolCount; i++) {
            address pool = Clones.clone(poolImplementation);
            allPools.push(pool);
            if (i < gaugeCount) createGauge(AerodromePool(pool));
        }
    }
}
