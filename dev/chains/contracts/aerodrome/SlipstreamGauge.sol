// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {TestToken} from "../support/TestToken.sol";
import {AerodromePositionManager} from "./AerodromePositionManager.sol";
import {Gauge} from "./Gauge.sol";

contract SlipstreamGauge is Gauge {
    event Deposit(address indexed user, uint256 indexed tokenId, uint128 indexed liquidity);
    event Withdraw(address indexed user, uint256 indexed tokenId, uint128 indexed liquidity);

    /// Rewards that are owed but that earned() leaves out.
    mapping(uint256 tokenId => uint256) public rewards;

    constructor(AerodromePositionManager nft_, TestToken emissionToken_) Gauge(nft_, emissionToken_) {}

    function rewardToken() external view returns (TestToken) {
        return emissionToken;
    }

    function earned(address staker, uint256 tokenId) external view returns (uint256) {
        return getAccruedReward(staker, tokenId);
    }

    function deposit(uint256 tokenId) external {
        emit Deposit(msg.sender, tokenId, addStake(msg.sender, tokenId));
    }

    function withdraw(uint256 tokenId) external {
        claimReward(tokenId);
        emit Withdraw(msg.sender, tokenId, removeStake(tokenId));
    }

    function claimReward(uint256 tokenId) public {
        emissionToken.transfer(msg.sender, takeAccruedReward(tokenId) + rewards[tokenId]);
        delete rewards[tokenId];
    }

    function deferReward(uint256 tokenId) external {
        rewards[tokenId] += takeAccruedReward(tokenId);
    }
}
