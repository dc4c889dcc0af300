export const NETWORK_IDS = [
  'ethereum',
  'base',
  'arbitrum',
  'optimism',
  'polygon',
  'bnb',
  'avalanche',
  'unichain',
] as const;
export type NetworkId = (typeof NETWORK_IDS)[number];

export const DEX_IDS = [
  'uniswap_v3',
  'uniswap_v4',
  'aerodrome',
  'pancakeswap',
] as const;
export type DexId = (typeof DEX_IDS)[number];

/** A lowercase hex string. */
export type Hex = `0x${string}`;

/** A lowercase 20-byte address. */
export type Address = Hex;

export type Token = {
  address: Address;
  symbol: string;
  /** Null when the contract has no readable decimals(). */
  decimals: number | null;
};

/** The asset that a token is pegged to. It decides the quote token of a pair. */
export type TokenKind = 'stablecoin' | 'bitcoin' | 'ether' | 'native' | 'other';

export type ListedToken = Token & { decimals: number; kind: TokenKind };

export type FeeTier = { feePips: number; tickSpacing: number };

type BaseDeployment = {
  positionManager: Address;
  /** Lower bound for log queries. */
  startBlock: number;
};

export type V3Deployment = BaseDeployment & {
  protocol: 'uniswap_v3' | 'pancakeswap_v3';
  factory: Address;
  masterChef?: Address;
  feeTiers: FeeTier[];
};

export type AerodromeDeployment = BaseDeployment & {
  protocol: 'slipstream' | 'aero';
  factory: Address;
  /** The token that its gauges pay. */
  rewardToken: Address;
  tickSpacings: number[];
};

export type SingletonDeployment = BaseDeployment & {
  protocol: 'uniswap_v4' | 'infinity';
  /** Several position managers can share one pool manager. */
  poolManager: Address;
  /** The contract that answers pool reads: StateView, or Infinity's pool manager. */
  stateView: Address;
};

export type Deployment =
  V3Deployment | AerodromeDeployment | SingletonDeployment;
export type Protocol = Deployment['protocol'];

export type Network = {
  name: string;
  chainId: number;
  explorerUrl: string;
  /** An estimate for sizing log queries. Derive times from block timestamps. */
  blockTimeSeconds: number;
  nativeSymbol: string;
  wrappedNativeAddress: Address;
  tokens: ListedToken[];
  deployments: Deployment[];
};
