import {
  findListedToken,
  HOUR_MS,
  sanitizeSymbol,
  shortenAddress,
  type Address,
  type Hex,
  type Token,
} from '@rangebell/core';
import { LRUCache } from 'lru-cache';
import { concatHex, hexToString, slice } from 'viem';
import { defineView, field, WORD_SIZE } from '../batch/defineView';
import type { Snapshot } from '../batch/Snapshot';

const MAX_CACHED_TOKEN_COUNT = 20_000;
const MAX_DECIMALS = 255n;
const UNTRUSTED_GAS = { typicalGas: 20_000, gasLimit: 200_000 };

/** Covers both encodings: a bytes32 in the first word, or a string's offset, length and first 64 bytes. */
const SYMBOL = defineView(
  'symbol()',
  {
    firstWord: field.bytes32(0),
    length: field.counter(1),
    textStart: field.bytes32(2),
    textEnd: field.bytes32(3),
  },
  UNTRUSTED_GAS,
);

const DECIMALS = defineView(
  'decimals()',
  { decimals: field.uint256(0) },
  UNTRUSTED_GAS,
);

export type TokenReader = (
  snapshot: Snapshot,
  address: Address,
) => Promise<Token>;

async function readSymbolBytes(
  snapshot: Snapshot,
  address: Address,
): Promise<Hex | null> {
  const result = await snapshot.read(SYMBOL, address);
  if (!result) {
    return null;
  }
  const { firstWord, length, textStart, textEnd } = result;
  const isString = Number(firstWord) === WORD_SIZE;
  return isString
    ? slice(concatHex([textStart, textEnd]), 0, length)
    : firstWord;
}

async function readDecimals(
  snapshot: Snapshot,
  address: Address,
): Promise<number | null> {
  const result = await snapshot.read(DECIMALS, address);
  return result && result.decimals <= MAX_DECIMALS
    ? Number(result.decimals)
    : null;
}

/** Returns a cached reader of token metadata. A token without a readable symbol gets its shortened address. */
export function createTokenReader(): TokenReader {
  const cache = new LRUCache<string, Token>({
    max: MAX_CACHED_TOKEN_COUNT,
    ttl: HOUR_MS,
  });

  return async (snapshot, address) => {
    const cacheKey = `${snapshot.network}-${address}`;
    const knownToken =
      findListedToken(snapshot.network, address) ?? cache.get(cacheKey);
    if (knownToken) {
      return {
        address,
        symbol: knownToken.symbol,
        decimals: knownToken.decimals,
      };
    }
    const [symbolBytes, decimals] = await Promise.all([
      readSymbolBytes(snapshot, address),
      readDecimals(snapshot, address),
    ]);
    const symbol =
      sanitizeSymbol(hexToString(symbolBytes ?? '0x')) ||
      shortenAddress(address);
    const token = { address, symbol, decimals };
    // A paused or upgrading token may answer the next read.
    if (symbolBytes !== null && decimals !== null) {
      cache.set(cacheKey, token);
    }
    return token;
  };
}
