// The wire format is described in contracts/BatchReader.sol.
import type { Address, Hex } from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { encodeAbiParameters } from 'viem';
import batchReader from '../../contracts/BatchReader.json';
import type { View } from './defineView';

/** EIP-3860 allows 49,152 bytes, less the contract and the ABI framing of its argument. */
const MAX_REQUEST_SIZE = 49_152 - batchReader.bytecode.length / 2 - 96;
/** EIP-170. */
const MAX_RESPONSE_SIZE = 24_576;
/** Leaves room for the response's 5M gas under a provider's cap of 25M. */
const MAX_TYPICAL_GAS = 19_000_000;

const REPEAT_VALUE = 'ff';
const STATUSES = ['success', 'reverted', 'failed', 'empty'] as const;

/** One ABI word. Hex is left-padded, so a bytesN argument must be given as 32 bytes. */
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

type Group = { firstCall: Call; encodedCalls: string[] };

function encodeUint(value: number, size: number): string {
  return value.toString(16).padStart(size * 2, '0');
}

function toHexDigits(value: Word): string {
  if (typeof value === 'string') {
    return value.slice(2);
  }
  const unsignedValue = value < 0 ? BigInt.asUintN(256, BigInt(value)) : value;
  return unsignedValue.toString(16);
}

function encodeValue(value: Word, previousValue: Word | undefined): string {
  if (value === previousValue) {
    return REPEAT_VALUE;
  }
  const digits = toHexDigits(value);
  const size = Math.ceil(digits.length / 2);
  return encodeUint(size, 1) + digits.padStart(size * 2, '0');
}

function encodeCall(call: Call, previousCall: Call | undefined): string {
  const args = call.args.map((value, index) =>
    encodeValue(value, previousCall?.args[index]),
  );
  return args.join('') + encodeValue(call.target, previousCall?.target);
}

function encodeGroupHeader({ view, args }: Call, callCount: number): string {
  return [
    view.selector.slice(2),
    encodeUint(view.gasLimit, 4),
    encodeUint(args.length, 1),
    encodeUint(view.fields.length, 1),
    encodeUint(callCount, 2),
    ...view.fields.map(
      ([, { offset, size }]) => encodeUint(offset, 2) + encodeUint(size, 1),
    ),
  ].join('');
}

/** The calls of one eth_call. Adjacent calls to the same view form a group. */
export class Batch {
  readonly calls: Call[] = [];
  private readonly groups: Group[] = [];
  private requestSize = 0;
  private responseSize = 0;
  private typicalGas = 0;

  /** Returns false, and adds nothing, when the call does not fit. */
  addCall(call: Call): boolean {
    const lastGroup = this.groups.at(-1);
    const group =
      lastGroup?.firstCall.view === call.view ? lastGroup : undefined;
    const encodedCall = encodeCall(call, group && this.calls.at(-1));
    const header = group ? '' : encodeGroupHeader(call, 0);

    const requestSize =
      this.requestSize + (header.length + encodedCall.length) / 2;
    const responseSize = this.responseSize + 1 + call.view.resultSize;
    const typicalGas = this.typicalGas + call.view.typicalGas;
    if (
      requestSize > MAX_REQUEST_SIZE ||
      responseSize > MAX_RESPONSE_SIZE ||
      typicalGas > MAX_TYPICAL_GAS
    ) {
      return false;
    }

    this.requestSize = requestSize;
    this.responseSize = responseSize;
    this.typicalGas = typicalGas;
    this.calls.push(call);
    if (group) {
      group.encodedCalls.push(encodedCall);
    } else {
      this.groups.push({ firstCall: call, encodedCalls: [encodedCall] });
    }
    return true;
  }

  /** Returns the data of an eth_call that has no `to`. */
  encodeRequest(): string {
    const groups = this.groups.map(
      ({ firstCall, encodedCalls }) =>
        encodeGroupHeader(firstCall, encodedCalls.length) +
        encodedCalls.join(''),
    );
    const constructorArgument = encodeAbiParameters(
      [{ type: 'bytes' }],
      [`0x${groups.join('')}`],
    );
    return batchReader.bytecode + constructorArgument.slice(2);
  }

  /** Returns fewer results than calls when the contract stopped early. */
  decodeResponse(response: Hex): CallResult<unknown>[] {
    let cursor = '0x'.length;
    function readBytes(size: number): Hex {
      const start = cursor;
      cursor += size * 2;
      return `0x${response.slice(start, cursor)}`;
    }

    const results: CallResult<unknown>[] = [];
    for (const { view } of this.calls) {
      if (cursor >= response.length) {
        break;
      }
      const status = STATUSES[Number(readBytes(1))];
      invariant(status, 'response has an unknown status');
      if (status === 'success') {
        const value: Record<string, unknown> = {};
        for (const [name, { size, decode }] of view.fields) {
          value[name] = decode(readBytes(size));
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
