import type { Hex } from '@rangebell/core';
import { sumBy } from 'es-toolkit';
import { toFunctionSelector } from 'viem';

export const WORD_SIZE = 32;

const DEFAULT_TYPICAL_GAS = 8000;
const DEFAULT_GAS_LIMIT = 1_000_000;

/** A slice of a call's return data. Offset and size are in bytes. */
export type Field<Value> = {
  offset: number;
  size: number;
  decode(bytes: Hex): Value;
};

/** A view function, and the fields of its return data that the caller needs. */
export type View<Result> = {
  selector: Hex;
  fields: (Field<unknown> & { name: string })[];
  resultSize: number;
  /** Sizes batches. An underestimate only costs a round trip. */
  typicalGas: number;
  /** Stops one contract from starving the rest of its batch. */
  gasLimit: number;
  /** Carries the type only. */
  result?: Result;
};

/** ABI values are right-aligned in their word. */
function defineWordField<Value>(size: number, decode: (bytes: Hex) => Value) {
  return (wordIndex: number, bitOffset = 0): Field<Value> => ({
    offset: (wordIndex + 1) * WORD_SIZE - size - bitOffset / 8,
    size,
    decode,
  });
}

/** Each takes the index of a return word and, for a packed word, the value's lowest bit. */
export const field = {
  address: defineWordField(20, bytes => bytes),
  bytes32: defineWordField(32, bytes => bytes),
  bool: defineWordField(1, bytes => Number(bytes) !== 0),
  int24: defineWordField(3, bytes => (Number(bytes) << 8) >> 8),
  int128: defineWordField(16, bytes => BigInt.asIntN(128, BigInt(bytes))),
  uint16: defineWordField(2, Number),
  uint24: defineWordField(3, Number),
  uint32: defineWordField(4, Number),
  /** A uint256 that only ever counts, such as a length or a sequential token id. */
  counter: defineWordField(6, Number),
  uint128: defineWordField(16, BigInt),
  uint160: defineWordField(20, BigInt),
  uint256: defineWordField(32, BigInt),
};

/** Selects wordCount whole words, at most 7, as raw bytes. */
export function selectWords(wordIndex: number, wordCount: number): Field<Hex> {
  return {
    offset: wordIndex * WORD_SIZE,
    size: wordCount * WORD_SIZE,
    decode: bytes => bytes,
  };
}

/** @example defineView('slot0()', { sqrtPriceX96: field.uint160(0), tick: field.int24(1) }) */
export function defineView<Result>(
  signature: string,
  fieldsByName: { [Name in keyof Result]: Field<Result[Name]> },
  { typicalGas = DEFAULT_TYPICAL_GAS, gasLimit = DEFAULT_GAS_LIMIT } = {},
): View<Result> {
  const fields = Object.entries<Field<unknown>>(fieldsByName).map(
    ([name, { offset, size, decode }]) => ({ name, offset, size, decode }),
  );
  return {
    selector: toFunctionSelector(signature),
    fields,
    resultSize: sumBy(fields, ({ size }) => size),
    typicalGas,
    gasLimit,
  };
}
