import {
  DEX_BY_PROTOCOL,
  DEX_NAMES,
  NETWORKS,
  type DexId,
  type NetworkId,
  type PoolFilter,
} from '@rangebell/core';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../common/EmptyState';
import { SHOW_SMALL_POOLS_LABEL } from './PoolOptionsSheet';

type Props = { filter: PoolFilter; onShowSmallPools: () => void };

function isDeployed(dex: DexId, network: NetworkId): boolean {
  return NETWORKS[network].deployments.some(
    ({ protocol }) => DEX_BY_PROTOCOL[protocol] === dex,
  );
}

export default function NoPoolsState({ filter, onShowSmallPools }: Props) {
  const { network, dex, searchKey, includeSmallPools } = filter;
  if (network && dex && !isDeployed(dex, network)) {
    return (
      <EmptyState
        icon={Compass}
        title={`${DEX_NAMES[dex]} isn't on ${NETWORKS[network].name}`}
        message="Choose another network or exchange."
      />
    );
  }

  const action = includeSmallPools
    ? undefined
    : { title: SHOW_SMALL_POOLS_LABEL, onPress: onShowSmallPools };
  return network || dex || searchKey ? (
    <EmptyState
      icon={SearchX}
      title="No pools match"
      message="Try another token, network or exchange."
      action={action}
    />
  ) : (
    <EmptyState
      icon={Compass}
      title="No pools yet"
      message="Pools are updated every 15 minutes. Pull down to check again."
      action={action}
    />
  );
}
