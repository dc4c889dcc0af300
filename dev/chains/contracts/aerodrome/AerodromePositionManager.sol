// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {ERC721, ERC721Enumerable} from "openzeppelin/token/ERC721/extensions/ERC721Enumerable.sol";
import {Multicall} from "openzeppelin/utils/Multicall.sol";
import {FullMath} from "v4-core/src/libraries/FullMath.sol";
import {AerodromePool} from "./AerodromePool.sol";

/// A double of the Slipstream and Aero position manager. Reads match the originals; writes are simplified.
contract AerodromePositionManager is ERC721Enumerable, Multicall {
    struct Position {
        uint96 nonce;
        address operator;
        address token0;
        address token1;
        int24 tickSpacing;
        int24 tickLower;
        int24 tickUpper;
        uint128 liquidity;
        uint256 feeGrowthInside0LastX128;
        uint256 feeGrowthInside1LastX128;
        uint128 tokensOwed0;
        uint128 tokensOwed1;
    }

    uint256 private nextTokenId = 1;
    mapping(uint256 tokenId => Position) private storedPositions;
    mapping(uint256 tokenId => AerodromePool) private pools;

    constructor() ERC721("Aerodrome double", "AERO-DOUBLE") {}

    function positions(uint256 tokenId) external view returns (Position memory) {
        require(_ownerOf(tokenId) != address(0), "ID");
        return storedPositions[tokenId];
    }

    function mint(AerodromePool pool, int24 tickLower, int24 tickUpper, int128 liquidity, address owner) external {
        uint256 tokenId = nextTokenId++;
        pools[tokenId] = pool;
        Position storage position = storedPositions[tokenId];
        (position.token0, position.token1, position.tickSpacing) = (pool.token0(), pool.token1(), pool.tickSpacing());
        (position.tickLower, position.tickUpper) = (tickLower, tickUpper);
        _mint(owner, tokenId);
        modifyLiquidity(tokenId, liquidity);
    }

    function modifyLiquidity(uint256 tokenId, int128 liquidityDelta) public {
        Position storage position = storedPositions[tokenId];
        // Fee growth is valid only while both ticks are initialized: before a decrease, after an increase.
        if (liquidityDelta < 0) accrueFees(tokenId);
        (uint128 released0, uint128 released1) =
            pools[tokenId].modifyLiquidity(position.tickLower, position.tickUpper, liquidityDelta);
        if (liquidityDelta > 0) accrueFees(tokenId);
        position.liquidity = uint128(int128(position.liquidity) + liquidityDelta);
        position.tokensOwed0 += released0;
        position.tokensOwed1 += released1;
    }

    function collect(uint256 tokenId, address recipient) external {
        Position storage position = storedPositions[tokenId];
        if (position.liquidity > 0) accrueFees(tokenId);
        pools[tokenId].payOut(recipient, position.tokensOwed0, position.tokensOwed1);
        (position.tokensOwed0, position.tokensOwed1) = (0, 0);
    }

    function burn(uint256 tokenId) external {
        Position storage position = storedPositions[tokenId];
        require(position.liquidity == 0 && position.tokensOwed0 == 0 && position.tokensOwed1 == 0, "NC");
        _burn(tokenId);
    }

    /// A staked position's checkpoint advances without earning fees.
    function accrueFees(uint256 tokenId) private {
        Position storage position = storedPositions[tokenId];
        (uint256 inside0, uint256 inside1) = pools[tokenId].getRangeFeeGrowth(position.tickLower, position.tickUpper);
        if (ownerOf(tokenId) != pools[tokenId].gauge()) {
            position.tokensOwed0 += getFees(position.liquidity, position.feeGrowthInside0LastX128, inside0);
            position.tokensOwed1 += getFees(position.liquidity, position.feeGrowthInside1LastX128, inside1);
        }
        (position.feeGrowthInside0LastX128, position.feeGrowthInside1LastX128) = (inside0, inside1);
    }

    function getFees(uint128 liquidity, uint256 lastX128, uint256 currentX128) private pure returns (uint128) {
        unchecked {
            return uint128(FullMath.mulDiv(currentX128 - lastX128, liquidity, 1 << 128));
        }
    }
}
