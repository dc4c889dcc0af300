// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

/// An ERC-20 that needs no funding or approval: a transfer mints what the payer lacks.
contract TestToken {
    enum SymbolEncoding { String, Bytes32, Revert, OutOfGas }

    event Transfer(address indexed from, address indexed to, uint256 amount);

    mapping(address => uint256) public balanceOf;
    string private storedSymbol;
    SymbolEncoding private symbolEncoding;
    uint8 private storedDecimals;
    bool private hasDecimals;

    constructor(string memory symbol_, SymbolEncoding encoding, uint8 decimals_, bool hasDecimals_) {
        storedSymbol = symbol_;
        symbolEncoding = encoding;
        storedDecimals = decimals_;
        hasDecimals = hasDecimals_;
    }

    function symbol() external view returns (string memory) {
        require(symbolEncoding != SymbolEncoding.Revert);
        if (symbolEncoding == SymbolEncoding.OutOfGas) {
            assembly { invalid() }
        }
        if (symbolEncoding == SymbolEncoding.Bytes32) {
            bytes32 word = bytes32(bytes(storedSymbol));
            assembly {
                mstore(0, word)
                return(0, 32)
            }
        }
        return storedSymbol;
    }

    function decimals() external view returns (uint8) {
        require(hasDecimals);
        return storedDecimals;
    }

    function allowance(address, address) external pure returns (uint256) {
        return type(uint256).max;
    }

    function transfer(address to, uint256 amount) external returns (bool) {
        return transferFrom(msg.sender, to, amount);
    }

    function transferFrom(address from, address to, uint256 amount) public returns (bool) {
        balanceOf[from] = balanceOf[from] > amount ? balanceOf[from] - amount : 0;
        balanceOf[to] += amount;
        emit Transfer(from, to, amount);
        return true;
    }
}
