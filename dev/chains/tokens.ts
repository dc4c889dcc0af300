import {
  findListedToken,
  NATIVE_TOKEN_ADDRESS,
  NETWORKS,
  type ListedToken,
  type NetworkId,
  type Token,
} from '@rangebell/core';
import { invariant } from 'es-toolkit';
import { deriveAddress } from './deriveAddress';
import type { LocalClient } from './node/client';
import { ADMIN_ADDRESS, getContract } from './node/contracts';

/** In the order of TestToken's enum. */
const SYMBOL_ENCODINGS = ['string', 'bytes32', 'revert', 'outOfGas'] as const;
type SymbolEncoding = (typeof SYMBOL_ENCODINGS)[number];

type TokenOptions = {
  symbol: string;
  /** Null makes decimals() revert. */
  decimals?: number | null;
  symbolEncoding?: SymbolEncoding;
};

/** The network's native symbol selects the native coin. */
export function getListedToken(
  network: NetworkId,
  symbol: string,
): ListedToken {
  const { nativeSymbol, tokens } = NETWORKS[network];
  const token =
    symbol === nativeSymbol
      ? findListedToken(network, NATIVE_TOKEN_ADDRESS)
      : tokens.find(candidate => candidate.symbol === symbol);
  invariant(token, `${network} lists no token with symbol ${symbol}`);
  return token;
}

export async function installToken(
  client: LocalClient,
  { address, symbol, decimals }: Token,
  symbolEncoding: SymbolEncoding = 'string',
): Promise<void> {
  const contract = getContract(client, 'TestToken', address);
  await contract.install([
    symbol,
    SYMBOL_ENCODINGS.indexOf(symbolEncoding),
    decimals ?? 0,
    decimals !== null,
  ]);
}

/** Deploys an unlisted token at a new address, which is the same on every run. */
export async function deployToken(
  client: LocalClient,
  { symbol, decimals = 18, symbolEncoding }: TokenOptions,
): Promise<Token> {
  const nonce = await client.getTransactionCount({ address: ADMIN_ADDRESS });
  const address = deriveAddress(`token ${symbol} ${symbolEncoding} ${nonce}`);
  const token = { address, symbol, decimals };
  await installToken(client, token, symbolEncoding);
  return token;
}
