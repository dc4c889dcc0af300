import { getPositionLink, type Address } from '@rangebell/core';
import { range, uniqBy } from 'es-toolkit';
import type { WalletKey } from '../../../backend/src/db/wallets';
import {
  addWallet,
  createAccount,
  createFolder,
  IN_RANGE_TICK,
  OUT_OF_RANGE_TICK,
  toAddress,
  type TestContext,
} from '../support';

/** With at most three, no summary replaces the single pushes, so each push names its position. */
export const POSITIONS_PER_USER = 3;
const POOL_COUNT = 10;
const CROSSING_RATE = 0.9;
const TRANSFER_RATE = 0.01;

const EXIT_TITLE = 'WETH/USDC is out of range';
const RETURN_TITLE = 'WETH/USDC is back in range';

type SimulatedPosition = {
  id: string;
  poolAddress: Address;
  /** The holder, then the user's other wallet. */
  wallets: [WalletKey, WalletKey];
  /** One push title per status change on chain. */
  expectedTitles: string[];
};

export function getUserId(userIndex: number): string {
  return `holder-${userIndex}`;
}

/** Moves prices and positions on the test chain, and records the pushes that should result. */
export class Market {
  private positions: SimulatedPosition[] = [];
  private readonly outOfRangePools = new Set<Address>();

  constructor(
    private readonly context: TestContext,
    private readonly drawRandom: (key: string) => number,
  ) {}

  async addUser(userIndex: number): Promise<void> {
    const userId = getUserId(userIndex);
    const holder = { userId, address: toAddress(0x1000 + userIndex) };
    const spare = { userId, address: toAddress(0x2000 + userIndex) };
    const positions = range(POSITIONS_PER_USER).map(
      (index): SimulatedPosition => {
        const poolAddress = toAddress((userIndex + index) % POOL_COUNT);
        const id = this.context.chainReader.mintPosition({
          owner: holder.address,
          poolAddress,
        });
        return {
          id,
          poolAddress,
          wallets: [holder, spare],
          expectedTitles: [],
        };
      },
    );
    this.positions.push(...positions);

    await createAccount(this.context, { id: userId });
    await addWallet(this.context, holder);
    await addWallet(this.context, spare);
    await createFolder(
      this.context,
      { userId },
      Object.fromEntries(positions.map(({ id }, order) => [id, order])),
    );
  }

  movePrices(): void {
    range(POOL_COUNT)
      .map(toAddress)
      .filter(poolAddress => this.drawRandom(poolAddress) < CROSSING_RATE)
      .forEach(poolAddress => this.crossRange(poolAddress));
  }

  transferPositions(): void {
    for (const { id, wallets } of this.positions) {
      if (this.drawRandom(id) < TRANSFER_RATE) {
        wallets.reverse();
        this.context.chainReader.updatePosition(id, {
          owner: wallets[0].address,
        });
      }
    }
  }

  removeUser(userId: string): void {
    this.positions = this.positions.filter(
      ({ wallets }) => wallets[0].userId !== userId,
    );
  }

  listExpectedTitles(): string[][] {
    return this.positions.map(position => position.expectedTitles);
  }

  /** A push that repeats a collapse id replaces the earlier one on the phone. */
  listReceivedTitles(): string[][] {
    const pushes = uniqBy(
      this.context.pushSender.pushes,
      push => `${push.collapseId} ${push.title}`,
    );
    return this.positions.map(({ id }) => {
      const link = getPositionLink(id);
      return pushes.filter(push => push.link === link).map(push => push.title);
    });
  }

  private crossRange(poolAddress: Address): void {
    const isReturn = this.outOfRangePools.delete(poolAddress);
    if (!isReturn) {
      this.outOfRangePools.add(poolAddress);
    }
    this.context.chainReader.setTick(
      isReturn ? IN_RANGE_TICK : OUT_OF_RANGE_TICK,
      poolAddress,
    );
    this.positions
      .filter(position => position.poolAddress === poolAddress)
      .forEach(position =>
        position.expectedTitles.push(isReturn ? RETURN_TITLE : EXIT_TITLE),
      );
  }
}
