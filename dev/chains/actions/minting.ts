import { chunk, invariant } from 'es-toolkit';
import { erc721Abi, parseEventLogs, type RpcLog } from 'viem';
import type { LocalClient } from '../node/client';
import { getAdapter } from '../protocols/getAdapter';
import type { LocalPool, LocalPosition, MintRequest } from '../types';
import { mineBulkTransaction } from './blocks';
import { encodeFullWithdrawal, encodeMulticall } from './managerCalls';

const MINTS_PER_TRANSACTION = 1000;

type BulkMintRequest = MintRequest & {
  count: number;
  /** Withdraws everything again and leaves the NFTs. */
  emptied?: boolean;
};

async function encodeMint(
  client: LocalClient,
  pool: LocalPool,
  request: MintRequest,
) {
  const adapter = getAdapter(client, pool);
  const [sqrtPriceX96] = await adapter.getSlot0(pool);
  return adapter.positions.encodeMint(pool, request, sqrtPriceX96);
}

function parseMintedPositions(
  pool: LocalPool,
  { owner, tickLower, tickUpper }: MintRequest,
  logs: RpcLog[],
): LocalPosition[] {
  const { managerAddress } = pool;
  const transfers = parseEventLogs({
    abi: erc721Abi,
    eventName: 'Transfer',
    logs: logs.filter(log => log.address === managerAddress),
  });
  return transfers.map(({ args }) => {
    const positionKey = args.tokenId.toString();
    return { managerAddress, positionKey, pool, owner, tickLower, tickUpper };
  });
}

export async function mintPosition(
  client: LocalClient,
  pool: LocalPool,
  request: MintRequest,
): Promise<LocalPosition> {
  const data = await encodeMint(client, pool, request);
  const logs = await client.mineTransaction({ to: pool.managerAddress, data });
  const [position] = parseMintedPositions(pool, request, logs);
  invariant(position, `Manager ${pool.managerAddress} minted no position`);
  return position;
}

async function emptyIdenticalPositions(
  client: LocalClient,
  positions: LocalPosition[],
) {
  const [first] = positions;
  invariant(first, 'positions is empty');
  const adapter = getAdapter(client, first).positions;
  const liquidity = await adapter.getLiquidity(first);
  const calls = positions.flatMap(position =>
    encodeFullWithdrawal(adapter, position, liquidity),
  );
  await mineBulkTransaction(client, {
    from: first.owner,
    to: first.managerAddress,
    data: encodeMulticall(calls),
  });
}

/** Mints `count` identical positions in a few blocks. */
export async function mintPositions(
  client: LocalClient,
  pool: LocalPool,
  { count, emptied = false, ...request }: BulkMintRequest,
): Promise<LocalPosition[]> {
  const mintCall = await encodeMint(client, pool, request);
  const mintCalls = Array.from({ length: count }, () => mintCall);
  const positions: LocalPosition[] = [];
  for (const calls of chunk(mintCalls, MINTS_PER_TRANSACTION)) {
    const logs = await mineBulkTransaction(client, {
      to: pool.managerAddress,
      data: encodeMulticall(calls),
    });
    const minted = parseMintedPositions(pool, request, logs);
    if (emptied) {
      await emptyIdenticalPositions(client, minted);
    }
    positions.push(...minted);
  }
  return positions;
}
