// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {Create2} from "openzeppelin/utils/Create2.sol";

/// A double of PancakeSwap's unpackaged pool deployer. It deploys the real pool.
contract PancakePoolDeployer {
    struct Parameters {
        address factory;
        address token0;
        address token1;
        uint24 fee;
        int24 tickSpacing;
    }

    /// Read by the pool's constructor.
    Parameters public parameters;

    /// An account whose code is the real pool's creation code.
    address private immutable creationCodeAccount;

    constructor(address creationCodeAccount_) {
        creationCodeAccount = creationCodeAccount_;
    }

    function deploy(address factory, address token0, address token1, uint24 fee, int24 tickSpacing)
        external
        returns (address pool)
    {
        parameters = Parameters(factory, token0, token1, fee, tickSpacing);
        return Create2.deploy(0, keccak256(abi.encode(token0, token1, fee)), creationCodeAccount.code);
    }
}
