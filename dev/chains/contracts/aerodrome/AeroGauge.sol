// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {TestToken} from "../support/TestToken.sol";
import {AerodromePositionManager} from "./AerodromePositionManager.sol";
import {Gauge} from "./Gauge.sol";

/// Like the original, this has no rewardToken() or rewards().
contract AeroGauge is Gauge {
    event Deposit(address indexed caller, address indexed user, uint256 indexed tokenId, uint128 liquidity);
    event Withdraw(address indexed caller, address indexed user, uint256 indexed tokenId, uint128 liquidity);

    /// Rewards that belong to no position, which earned() adds to every answer.
    mapping(address staker => uint256) public deferredEmissions;

    constructor(AerodromePositionManager nft_, TestToken emissionToken_) Gauge(nft_, emissionToken_) {}

    function earned(address staker, uint256[] calldata tokenIds) external view returns (uint256 total) {
        total = deferredEmissions[staker];
        for (uint256 i = 0; i < tokenIds.length; i++) {
            total += getAccruedReward(staker, tokenIds[i]);
        }
    }

    function deposit(uint256 tokenId) external {
        depositFor(tokenId, msg.sender);
    }

    function depositFor(uint256 tokenId, address staker) public {
        emit Deposit(msg.sender, staker, tokenId, addStake(staker, tokenId));
    }

    function withdraw(uint256 tokenId) external {
        emissionToken.transfer(msg.sender, takeAccruedReward(tokenId));
        emit Withdraw(msg.sender, msg.sender, tokenId, removeStake(tokenId));
    }

    function claimReward(uint256 tokenId) external {
        emissionToken.transfer(msg.sender, takeAccruedReward(tokenId) + deferredEmissions[msg.sender]);
        delete deferredEmissions[msg.sender];
    }

    function deferReward(uint256 tokenId) external {
        deferredEmissions[msg.sender] += takeAccruedReward(tokenId);
    }
}
