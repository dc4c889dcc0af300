import {
  getPositionId,
  MAX_POSITIONS_PER_WALLET,
  TooManyPositionsError,
  type Address,
  type ChainReader,
  type Hex,
  type NetworkId,
  type PoolRef,
  type PoolTicks,
  type PositionReading,
  type WalletQuery,
  type WalletReading,
  type WalletsCheck,
} from '@rangebell/core';
import {
  BASE_WETH_USDC_POOL,
  buildPositionReading,
  WALLET_ADDRESS,
  WETH_USDC_TICKS,
} from '../../fixtures';

type PositionState = Partial<PositionReading> & {
  network: NetworkId;
  owner: Address;
  poolAddress: Hex;
};

/** In-memory chains whose ticks move only when a test sets them. Every change mines a block. */
export class FixedTickReader implements ChainReader {
  readonly addressByEnsName = new Map<string, Address>();
  /** Reads of these positions fail while the rest of their wallet succeeds. */
  readonly unreadablePositionIds = new Set<string>();
  readonly unreachableNetworks = new Set<NetworkId>();

  private readonly positionsById = new Map<string, PositionState>();
  private readonly positionIdsByWallet = new Map<string, Set<string>>();
  private readonly tickByPoolAddress = new Map<Hex, number>();
  private blockNumber = 100;
  private nextTokenId = 1;

  constructor(private readonly getNow: () => number) {}

  mineBlock(): void {
    this.blockNumber += 1;
  }

  setTick(tick: number, poolAddress: Hex = BASE_WETH_USDC_POOL): void {
    this.tickByPoolAddress.set(poolAddress, tick);
    this.mineBlock();
  }

  /** Mints an in-range WETH/USDC position on Base by default, and returns its id. */
  mintPosition(overrides: Partial<PositionState> = {}): string {
    const state: PositionState = {
      network: 'base',
      owner: WALLET_ADDRESS,
      poolAddress: BASE_WETH_USDC_POOL,
      positionKey: String(this.nextTokenId++),
      ...overrides,
    };
    const id = getPositionId(state.network, buildPositionReading(state));
    this.storePosition(id, state);
    return id;
  }

  updatePosition(id: string, changes: Partial<PositionState>): void {
    const state = this.getState(id);
    this.burnPosition(id);
    this.storePosition(id, { ...state, ...changes });
  }

  burnPosition(id: string): void {
    const { network, owner } = this.getState(id);
    this.getOwnedIds(network, owner).delete(id);
    this.positionsById.delete(id);
    this.mineBlock();
  }

  async readWallet(
    network: NetworkId,
    wallet: WalletQuery,
  ): Promise<WalletReading> {
    const block = this.getBlock(network);
    const ownedIds = this.getOwnedIds(network, wallet.owner);
    if (ownedIds.size > MAX_POSITIONS_PER_WALLET) {
      throw new TooManyPositionsError(ownedIds.size);
    }
    const filterKnown = (predicate: (id: string) => boolean) =>
      wallet.knownPositions.filter(known =>
        predicate(getPositionId(network, known)),
      );
    const positions = [...ownedIds]
      .filter(id => !this.unreadablePositionIds.has(id))
      .map(id => this.readPosition(id));
    const unreadable = filterKnown(
      id => ownedIds.has(id) && this.unreadablePositionIds.has(id),
    );
    return {
      block,
      positions,
      unreadable,
      burned: filterKnown(id => !this.positionsById.has(id)),
      transferred: filterKnown(
        id => this.positionsById.has(id) && !ownedIds.has(id),
      ),
      unlistedCount: ownedIds.size - positions.length - unreadable.length,
    };
  }

  async checkWallets(
    network: NetworkId,
    wallets: WalletQuery[],
  ): Promise<WalletsCheck> {
    const selectOwners = (predicate: (wallet: WalletQuery) => boolean) =>
      new Set(wallets.filter(predicate).map(wallet => wallet.owner));
    return {
      ...this.getPoolTicks(
        network,
        wallets.flatMap(wallet => wallet.knownPositions),
      ),
      changedOwners: selectOwners(wallet => this.hasChanged(network, wallet)),
      unreadableOwners: selectOwners(wallet =>
        wallet.knownPositions.some(known =>
          this.unreadablePositionIds.has(getPositionId(network, known)),
        ),
      ),
    };
  }

  async readPoolTicks(network: NetworkId, pools: PoolRef[]) {
    return this.getPoolTicks(network, pools);
  }

  async resolveEnsName(name: string) {
    this.getBlock('ethereum');
    return this.addressByEnsName.get(name) ?? null;
  }

  private hasChanged(network: NetworkId, wallet: WalletQuery): boolean {
    const ownedIds = this.getOwnedIds(network, wallet.owner);
    return (
      ownedIds.size !== wallet.knownPositions.length ||
      wallet.knownPositions.some(known => {
        const id = getPositionId(network, known);
        const current = ownedIds.has(id) ? this.readPosition(id) : null;
        return (
          current?.liquidity !== known.liquidity ||
          current.stakingAddress !== known.stakingAddress
        );
      })
    );
  }

  private getPoolTicks(network: NetworkId, pools: PoolRef[]): PoolTicks {
    return {
      block: this.getBlock(network),
      tickByPoolAddress: new Map(
        pools.map(pool => [pool.poolAddress, this.getTick(pool.poolAddress)]),
      ),
    };
  }

  private getBlock(network: NetworkId) {
    if (this.unreachableNetworks.has(network)) {
      throw new Error(`Network ${network} is unreachable`);
    }
    return { number: this.blockNumber, time: this.getNow() };
  }

  private getTick(poolAddress: Hex): number {
    return (
      this.tickByPoolAddress.get(poolAddress) ?? WETH_USDC_TICKS.currentTick
    );
  }

  private readPosition(id: string): PositionReading {
    const state = this.getState(id);
    const currentTick = this.getTick(state.poolAddress);
    return buildPositionReading({ ...state, currentTick });
  }

  private getState(id: string): PositionState {
    const state = this.positionsById.get(id);
    if (!state) {
      throw new Error(`No position has id ${id}`);
    }
    return state;
  }

  private getOwnedIds(network: NetworkId, owner: Address): Set<string> {
    const key = `${network}-${owner}`;
    const ownedIds = this.positionIdsByWallet.get(key) ?? new Set();
    this.positionIdsByWallet.set(key, ownedIds);
    return ownedIds;
  }

  private storePosition(id: string, state: PositionState): void {
    this.positionsById.set(id, state);
    this.getOwnedIds(state.network, state.owner).add(id);
    this.mineBlock();
  }
}
