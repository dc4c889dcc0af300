import type { NetworkId } from '@rangebell/core';
import type { PoolSeed } from '../types';
import { arbitrum } from './arbitrum';
import { avalanche } from './avalanche';
import { base } from './base';
import { bnb } from './bnb';
import { ethereum } from './ethereum';
import { optimism } from './optimism';
import { polygon } from './polygon';
import { unichain } from './unichain';

export const POOL_SEEDS: Record<NetworkId, PoolSeed[]> = {
  ethereum,
  base,
  arbitrum,
  optimism,
  polygon,
  bnb,
  avalanche,
  unichain,
};
