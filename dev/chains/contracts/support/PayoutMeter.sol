// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

import {ERC721Holder} from "openzeppelin/token/ERC721/utils/ERC721Holder.sol";
import {Address} from "openzeppelin/utils/Address.sol";
import {Currency} from "v4-core/src/types/Currency.sol";

/// Runs at a wallet's address through an eth_call state override, and reports what each call pays the wallet.
contract PayoutMeter is ERC721Holder {
    struct Call {
        address to;
        bytes data;
        Currency token0;
        Currency token1;
    }

    struct Payout {
        uint256 amount0;
        uint256 amount1;
    }

    receive() external payable {}

    function measurePayouts(Call[] calldata calls) external returns (Payout[] memory payouts) {
        payouts = new Payout[](calls.length);
        for (uint256 i = 0; i < calls.length; i++) {
            Call calldata call = calls[i];
            uint256 balance0 = call.token0.balanceOfSelf();
            uint256 balance1 = call.token1.balanceOfSelf();
            Address.functionCall(call.to, call.data);
            payouts[i] = Payout(call.token0.balanceOfSelf() - balance0, call.token1.balanceOfSelf() - balance1);
        }
    }
}
