// SPDX-License-Identifier: UNLICENSED
pragma solidity 0.8.39;

/// Runs many view calls and returns only the requested bytes of each result.
///
/// It is never deployed. An eth_call with no `to` runs the constructor, and the
/// "runtime code" that it returns is the response. src/batch/Batch.ts is its client.
///
///   request  = group*
///   group    = selector:4 gasLimit:4 argumentCount:1 fieldCount:1 callCount:2 field* call*
///   field    = offset:2 size:1      A slice of the return data
///   call     = value* value         The arguments, then the target
///   value    = size:1 bytes:size    Size 0xff repeats the previous call's value
///
///   response = (status:1 slice*)*   Slices follow only SUCCESS
///
/// When gas runs low the response ends early, and the client sends the rest again.
contract BatchReader {
    uint256 private constant SUCCESS = 0;
    /// Reverted with a reason, which running out of gas never does.
    uint256 private constant REVERTED = 1;
    /// Ran out of gas, or reverted with no reason.
    uint256 private constant FAILED = 2;
    /// Returned no data, as an address without code does.
    uint256 private constant EMPTY = 3;

    uint256 private constant GROUP_HEADER_SIZE = 12;
    uint256 private constant FIELD_SIZE = 3;
    uint256 private constant REPEAT_VALUE = 0xff;
    /// One word each for the selector, 255 arguments and the target.
    uint256 private constant CALL_BUFFER_SIZE = 8224;
    /// The EVM charges for the response as it does for deployed code.
    uint256 private constant GAS_PER_RESPONSE_BYTE = 200;
    /// Covers one more result of up to 512 bytes.
    uint256 private constant RESERVED_GAS = 120_000;

    constructor(bytes memory request) {
        assembly {
            function readUint(pointer, size) -> value {
                value := shr(sub(256, shl(3, size)), mload(pointer))
            }

            // Expands the values of one call into the words from firstWord to lastWord.
            function loadValues(cursor, firstWord, lastWord) -> nextCursor {
                for { let word := firstWord } iszero(gt(word, lastWord)) { word := add(word, 32) } {
                    let size := byte(0, mload(cursor))
                    cursor := add(cursor, 1)
                    if lt(size, REPEAT_VALUE) {
                        mstore(word, readUint(cursor, size))
                        cursor := add(cursor, size)
                    }
                }
                nextCursor := cursor
            }

            function getFieldsEnd(group) -> pointer {
                pointer := add(add(group, GROUP_HEADER_SIZE), mul(byte(9, mload(group)), FIELD_SIZE))
            }

            // A field beyond the end of the return data stays zero.
            function copyFields(group, output) -> nextOutput {
                let fieldsEnd := getFieldsEnd(group)
                for { let field := add(group, GROUP_HEADER_SIZE) } lt(field, fieldsEnd) { field := add(field, FIELD_SIZE) } {
                    let offset := readUint(field, 2)
                    let size := byte(2, mload(field))
                    if iszero(gt(add(offset, size), returndatasize())) {
                        returndatacopy(output, offset, size)
                    }
                    output := add(output, size)
                }
                nextOutput := output
            }

            // Ends the response instead when the call cannot get the gas that it needs.
            function runCall(group, callBuffer, targetWord, responseSize) -> status {
                let response := add(callBuffer, CALL_BUFFER_SIZE)
                let reservedGas := add(mul(responseSize, GAS_PER_RESPONSE_BYTE), RESERVED_GAS)
                let callGas := sub(gas(), reservedGas)
                if slt(callGas, 1) { return(response, responseSize) }

                let gasLimit := readUint(add(group, 4), 4)
                if gt(callGas, gasLimit) { callGas := gasLimit }
                let input := add(callBuffer, 28)
                let isSuccess := staticcall(callGas, mload(targetWord), input, sub(targetWord, input), 0, 0)

                if isSuccess {
                    status := SUCCESS
                    if lt(returndatasize(), 32) { status := EMPTY }
                    leave
                }
                if returndatasize() {
                    status := REVERTED
                    leave
                }
                if and(lt(callGas, gasLimit), gt(responseSize, 0)) { return(response, responseSize) }
                status := FAILED
            }

            function runGroup(group, callBuffer, output) -> cursor, nextOutput {
                mstore(callBuffer, readUint(group, 4))
                let targetWord := add(callBuffer, shl(5, add(byte(8, mload(group)), 1)))
                cursor := getFieldsEnd(group)
                for { let callCount := readUint(add(group, 10), 2) } callCount { callCount := sub(callCount, 1) } {
                    cursor := loadValues(cursor, add(callBuffer, 32), targetWord)
                    let status := runCall(group, callBuffer, targetWord, sub(output, add(callBuffer, CALL_BUFFER_SIZE)))
                    mstore8(output, status)
                    output := add(output, 1)
                    if eq(status, SUCCESS) { output := copyFields(group, output) }
                }
                nextOutput := output
            }

            let cursor := add(request, 32)
            let requestEnd := add(cursor, mload(request))
            let callBuffer := mload(0x40)
            let response := add(callBuffer, CALL_BUFFER_SIZE)
            let output := response
            for {} lt(cursor, requestEnd) {} {
                cursor, output := runGroup(cursor, callBuffer, output)
            }
            return(response, sub(output, response))
        }
    }
}
