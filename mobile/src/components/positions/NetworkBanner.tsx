import {
  getUnreachableNetworks,
  NETWORK_IDS,
  NETWORKS,
  type NetworkId,
} from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useActivePositions } from '../../hooks/positions/useActivePositions';
import { useNetworkChecks } from '../../hooks/positions/useNetworkChecks';
import { useWallets } from '../../hooks/wallets/useWallets';
import Banner from '../common/Banner';

function describeOutage(networks: NetworkId[]): string {
  if (networks.length === NETWORK_IDS.length) {
    return "Can't reach any network. Statuses may be old, and alerts may arrive late.";
  }
  const names = networks.map(network => NETWORKS[network].name).join(', ');
  return `Can't reach ${names}. Statuses there may be old, and alerts may arrive late.`;
}

/** Warns when statuses may be old or positions missing although the phone is online. */
export default function NetworkBanner() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const positionsQuery = useActivePositions();
  const { data: wallets = [] } = useWallets();
  const { data: checks = [], dataUpdatedAt: checksReadAt } = useNetworkChecks();
  if (!isOnline || wallets.length === 0) {
    return null;
  }
  if (positionsQuery.isError) {
    return (
      <Banner
        icon={TriangleAlert}
        message="Live updates stopped. Statuses may be old."
        action={{ title: 'Retry', onPress: positionsQuery.refetch }}
      />
    );
  }

  // Judged at checksReadAt, so that an old cache does not look like an outage.
  const networks = getUnreachableNetworks(wallets, checks, checksReadAt);
  if (networks.length > 0) {
    return <Banner icon={TriangleAlert} message={describeOutage(networks)} />;
  }
  if (wallets.some(wallet => wallet.scanState === 'failed')) {
    return (
      <Banner
        icon={TriangleAlert}
        message="A wallet scan didn't finish, so some positions may be missing."
        onPress={() => navigation.navigate('Tabs', { screen: 'Wallets' })}
      />
    );
  }
  return null;
}
