// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.26;

/// A double of ENS's Universal Resolver that holds the address records itself.
contract EnsUniversalResolver {
    error ResolverNotFound(bytes name);
    error UnsupportedResolverProfile(bytes4 selector);

    mapping(bytes32 node => address) public addr;
    mapping(bytes dnsName => bool) private hasResolver;

    function register(bytes calldata dnsName, bytes32 node, address account) external {
        hasResolver[dnsName] = true;
        addr[node] = account;
    }

    function resolve(bytes calldata dnsName, bytes calldata data) external view returns (bytes memory, address resolver) {
        if (!hasResolver[dnsName]) revert ResolverNotFound(dnsName);
        if (bytes4(data) != this.addr.selector) revert UnsupportedResolverProfile(bytes4(data));
        return (abi.encode(addr[bytes32(data[4:])]), address(this));
    }
}
