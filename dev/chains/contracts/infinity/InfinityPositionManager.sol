// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {Multicall} from "openzeppelin/utils/Multicall.sol";
import {ERC721} from "v4-core/lib/solmate/src/tokens/ERC721.sol";
import {Position} from "v4-core/src/libraries/Position.sol";
import {BalanceDelta} from "v4-core/src/types/BalanceDelta.sol";
import {Currency} from "v4-core/src/types/Currency.sol";
import {InfinityPoolKey, InfinityPoolManager} from "./InfinityPoolManager.sol";

/// A double of PancakeSwap Infinity's CLPositionManager. Reads match the original; writes are simplified.
contract InfinityPositionManager is ERC721, Multicall {
    struct Range {
        bytes32 poolId;
        int24 tickLower;
        int24 tickUpper;
    }

    error InvalidTokenID();

    InfinityPoolManager public immutable clPoolManager;
    uint256 public nextTokenId = 1;
    mapping(bytes25 poolIdPrefix => InfinityPoolKey) public poolKeys;
    mapping(uint256 tokenId => Range) private ranges;

    constructor(InfinityPoolManager poolManager) ERC721("Infinity double", "INFINITY-DOUBLE") {
        clPoolManager = poolManager;
    }

    function mint(bytes32 poolId, int24 tickLower, int24 tickUpper, int128 liquidity, address owner) external {
        uint256 tokenId = nextTokenId++;
        ranges[tokenId] = Range(poolId, tickLower, tickUpper);
        poolKeys[bytes25(poolId)] = clPoolManager.poolIdToPoolKey(poolId);
        _mint(owner, tokenId);
        modifyLiquidity(tokenId, liquidity);
    }

    /// Pays out fees and withdrawn principal. Deposits are free.
    function modifyLiquidity(uint256 tokenId, int128 liquidityDelta) public {
        Range memory range = ranges[tokenId];
        InfinityPoolKey storage key = poolKeys[bytes25(range.poolId)];
        BalanceDelta delta =
            clPoolManager.modifyLiquidity(range.poolId, range.tickLower, range.tickUpper, liquidityDelta, bytes32(tokenId));
        if (delta.amount0() > 0) Currency.wrap(key.currency0).transfer(ownerOf(tokenId), uint128(delta.amount0()));
        if (delta.amount1() > 0) Currency.wrap(key.currency1).transfer(ownerOf(tokenId), uint128(delta.amount1()));
    }

    function burn(uint256 tokenId) external {
        delete ranges[tokenId];
        _burn(tokenId);
    }

    function positionInfo(uint256 tokenId) public view returns (uint256) {
        Range memory range = ranges[tokenId];
        bool hasSubscriber = false;
        return uint256(bytes32(abi.encodePacked(bytes25(range.poolId), range.tickUpper, range.tickLower, hasSubscriber)));
    }

    function getPoolAndPositionInfo(uint256 tokenId) external view returns (InfinityPoolKey memory, uint256) {
        return (poolKeys[bytes25(ranges[tokenId].poolId)], positionInfo(tokenId));
    }

    function getPositionLiquidity(uint256 tokenId) external view returns (uint128) {
        return getState(tokenId).liquidity;
    }

    /// `state` encodes as the original's three words: liquidity and both fee growth checkpoints.
    function positions(uint256 tokenId)
        external
        view
        returns (InfinityPoolKey memory key, int24 tickLower, int24 tickUpper, Position.State memory state, address subscriber)
    {
        Range memory range = ranges[tokenId];
        if (range.poolId == 0) revert InvalidTokenID();
        return (poolKeys[bytes25(range.poolId)], range.tickLower, range.tickUpper, getState(tokenId), address(0));
    }

    function tokenURI(uint256) public pure override returns (string memory) {
        return "";
    }

    function getState(uint256 tokenId) private view returns (Position.State memory) {
        Range memory range = ranges[tokenId];
        return clPoolManager.getPosition(range.poolId, address(this), range.tickLower, range.tickUpper, bytes32(tokenId));
    }
}
