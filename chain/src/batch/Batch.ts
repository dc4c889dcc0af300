// The wire format is described in contracts/BatchReader.sol.
import type { Address, Hex } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { encodeAbiParameters, numberToHex } from 'viem';
import batchReader from '../../contracts/BatchReader.json';
import { ByteWriter } from './ByteWriter';
import { WORD_SIZE, type View } from './defineView';

/** EIP-3860 allows 49,152 bytes, less the contract and the ABI framing of its argument. */
const MAX_REQUEST_SIZE = 49_152 - batchReader.bytecode.length / 2 - 96;
/** EIP-170. */
const MAX_RESPONSE_SIZE = 24_576;
/** Leaves room for the response's 5M gas under a provider's cap of 25M. */
const MAX_TYPICAL_GAS = 19_000_000;

const GROUP_HEADER_SIZE = 12;
const FIELD_SIZE = 3;
const UINT32_SIZE = 4;
const MAX_VALUE_SIZE = 1 + WORD_SIZE;
const REPEAT_VALUE = 0xff;
const STATUSES = ['success', 'reverted', 'failed', 'empty'] as const;

/** One ABI word. Hex has whole bytes and is left-padded, so a bytesN argument must be given as 32 bytes. */
export type Word = Hex | bigint | number;

export type Call<Value = unknown> = {
  view: View<Value>;
  target: Address;
  args: Word[];
};

export type CallResult<Value> =
  | { status: 'success'; value: Value }
  /** reverted: with a reason. failed: out of gas, or no reason. empty: no code at the target. */
  | { status: 'reverted' | 'failed' | 'empty'; value: null };

function appendValue(
  request: ByteWriter,
  value: Word,
  previousValue: Word | undefined,
): void {
  if (value === previousValue) {
    request.appendUint(REPEAT_VALUE, 1);
  } else if (typeof value === 'number' && value >= 0 && value < 2 ** 32) {
    // Token ids and indexes, which are most values, skip the conversion to hex.
    request.appendUint(UINT32_SIZE, 1);
    request.appendUint(value, UINT32_SIZE);
  } else {
    const hex =
      typeof value === 'string'
        ? value
        : numberToHex(BigInt.asUintN(256, BigInt(value)), { size: WORD_SIZE });
    request.appendUint((hex.length - '0x'.length) / 2, 1);
    request.appendHex(hex);
  }
}

/** Returns the offset of the group's callCount, which starts at zero. */
function appendGroupHeader(request: ByteWriter, { view, args }: Call): number {
  request.appendHex(view.selector);
  request.appendUint(view.gasLimit, 4);
  request.appendUint(args.length, 1);
  request.appendUint(view.fields.length, 1);
  const callCountOffset = request.size;
  request.appendUint(0, 2);
  for (const { offset, size } of view.fields) {
    request.appendUint(offset, 2);
    request.appendUint(size, 1);
  }
  return callCountOffset;
}

function getMaxEncodedSize({ view, args }: Call): number {
  return (
    GROUP_HEADER_SIZE +
    view.fields.length * FIELD_SIZE +
    (args.length + 1) * MAX_VALUE_SIZE
  );
}

/** The calls of one eth_call. Adjacent calls to the same view form a group. */
export class Batch {
  readonly calls: Call[] = [];
  private readonly request = new ByteWriter(MAX_REQUEST_SIZE);
  private callCountOffset = 0;
  private responseSize = 0;
  private typicalGas = 0;

  /** Returns false, and adds nothing, when the call may not fit. */
  addCall(call: Call): boolean {
    const responseSize = this.responseSize + 1 + call.view.resultSize;
    const typicalGas = this.typicalGas + call.view.typicalGas;
    if (
      this.request.size + getMaxEncodedSize(call) > MAX_REQUEST_SIZE ||
      responseSize > MAX_RESPONSE_SIZE ||
      typicalGas > MAX_TYPICAL_GAS
    ) {
      return false;
    }
    this.encodeCall(call);
    this.calls.push(call);
    this.responseSize = responseSize;
    this.typicalGas = typicalGas;
    return true;
  }

  private encodeCall(call: Call): void {
    const lastCall = this.calls.at(-1);
    const previousCall = lastCall?.view === call.view ? lastCall : undefined;
    if (!previousCall) {
      this.callCountOffset = appendGroupHeader(this.request, call);
    }
    this.request.incrementUint16(this.callCountOffset);
    call.args.forEach((value, index) =>
      appendValue(this.request, value, previousCall?.args[index]),
    );
    appendValue(this.request, call.target, previousCall?.target);
  }

  /** Returns the data of an eth_call that has no `to`. */
  encodeRequest(): string {
    const constructorArgument = encodeAbiParameters(
      [{ type: 'bytes' }],
      [this.request.toHex()],
    );
    return batchReader.bytecode + constructorArgument.slice(2);
  }

  /** Returns fewer results than calls when the contract stopped early. */
  decodeResponse(response: Hex): CallResult<unknown>[] {
    let cursor = '0x'.length;
    const results: CallResult<unknown>[] = [];
    for (const { view } of this.calls) {
      if (cursor >= response.length) {
        break;
      }
      const status = STATUSES[parseInt(response.slice(cursor, cursor + 2), 16)];
      cursor += 2;
      invariant(status, 'response has an unknown status');
      if (status === 'success') {
        const value: Record<string, unknown> = {};
        for (const { name, size, decode } of view.fields) {
          value[name] = decode(
            `0x${response.slice(cursor, cursor + size * 2)}`,
          );
          cursor += size * 2;
        }
        results.push({ status, value });
      } else {
        results.push({ status, value: null });
      }
    }
    if (results.length === 0 || cursor !== response.length) {
      throw new Error(
        `response length ${response.length} does not match the calls`,
      );
    }
    return results;
  }
}

export function planBatches(calls: Call[], maxCallCount: number): Batch[] {
  const batches: Batch[] = [];
  for (const call of calls) {
    const batch = batches.at(-1);
    if (!batch || batch.calls.length >= maxCallCount || !batch.addCall(call)) {
      const nextBatch = new Batch();
      nextBatch.addCall(call);
      batches.push(nextBatch);
    }
  }
  return batches;
}
