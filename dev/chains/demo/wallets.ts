import type { Address } from '@rangebell/core';
import { deriveAddress } from '../deriveAddress';

export type DemoWallet = {
  address: Address;
  label: string;
  description: string;
  ensName?: string;
};

export const STARTER_WALLET: DemoWallet = {
  address: deriveAddress('starter wallet'),
  label: 'Starter',
  description: 'Three Uniswap v3 positions. WETH/USDC on Base is in range.',
};

export const MULTICHAIN_WALLET: DemoWallet = {
  address: deriveAddress('multichain wallet'),
  label: 'Multichain',
  description: 'Uniswap v3 and v4 on all eight networks.',
  ensName: 'multichain.rangebell.eth',
};

export const FARMER_WALLET: DemoWallet = {
  address: deriveAddress('farmer wallet'),
  label: 'Farmer',
  description: 'Aerodrome and PancakeSwap, held and staked.',
};

export const EDGE_CASES_WALLET: DemoWallet = {
  address: deriveAddress('edge cases wallet'),
  label: 'Edge cases',
  description: 'Closed positions, tiny prices, and look-alike and spam tokens.',
};

export const DEMO_WALLETS = [
  STARTER_WALLET,
  MULTICHAIN_WALLET,
  FARMER_WALLET,
  EDGE_CASES_WALLET,
] as const;
