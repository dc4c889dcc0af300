// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {EnumerableSet} from "openzeppelin/utils/structs/EnumerableSet.sol";
import {FullMath} from "v4-core/src/libraries/FullMath.sol";
import {TestToken} from "../support/TestToken.sol";
import {AerodromePool} from "./AerodromePool.sol";
import {AerodromePositionManager} from "./AerodromePositionManager.sol";

/// What the Slipstream and Aero gauge doubles share.
abstract contract Gauge {
    using EnumerableSet for EnumerableSet.UintSet;

    AerodromePositionManager public immutable nft;
    TestToken internal immutable emissionToken;
    AerodromePool public pool;
    mapping(address staker => EnumerableSet.UintSet) private stakes;
    /// The reward growth at the last deposit or claim.
    mapping(uint256 tokenId => uint256) public rewardGrowthInside;

    constructor(AerodromePositionManager nft_, TestToken emissionToken_) {
        nft = nft_;
        emissionToken = emissionToken_;
    }

    function initialize(AerodromePool pool_) external {
        pool = pool_;
    }

    function stakedValues(address staker) external view returns (uint256[] memory) {
        return stakes[staker].values();
    }

    function stakedContains(address staker, uint256 tokenId) public view returns (bool) {
        return stakes[staker].contains(tokenId);
    }

    function addStake(address staker, uint256 tokenId) internal returns (uint128 liquidity) {
        nft.collect(tokenId, staker);
        nft.transferFrom(msg.sender, address(this), tokenId);
        stakes[staker].add(tokenId);
        AerodromePositionManager.Position memory position = nft.positions(tokenId);
        pool.trackRange(position.tickLower, position.tickUpper);
        rewardGrowthInside[tokenId] = getRewardGrowth(tokenId);
        return position.liquidity;
    }

    function removeStake(uint256 tokenId) internal returns (uint128 liquidity) {
        nft.collect(tokenId, msg.sender);
        stakes[msg.sender].remove(tokenId);
        nft.transferFrom(address(this), msg.sender, tokenId);
        return nft.positions(tokenId).liquidity;
    }

    function getAccruedReward(address staker, uint256 tokenId) internal view returns (uint256) {
        require(stakedContains(staker, tokenId), "NA");
        uint256 growthX128 = getRewardGrowth(tokenId) - rewardGrowthInside[tokenId];
        return FullMath.mulDiv(growthX128, nft.positions(tokenId).liquidity, 1 << 128);
    }

    /// Returns the caller's accrued reward and resets it to zero.
    function takeAccruedReward(uint256 tokenId) internal returns (uint256 reward) {
        reward = getAccruedReward(msg.sender, tokenId);
        rewardGrowthInside[tokenId] = getRewardGrowth(tokenId);
    }

    function getRewardGrowth(uint256 tokenId) private view returns (uint256) {
        AerodromePositionManager.Position memory position = nft.positions(tokenId);
        return pool.getRangeRewardGrowth(position.tickLower, position.tickUpper);
    }
}
