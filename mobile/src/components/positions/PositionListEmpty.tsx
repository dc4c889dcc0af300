import type { Folder } from '@rangebell/core';
import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useWallets } from '../../hooks/wallets/useWallets';
import { isScanning } from '../../utils/walletScans';
import EmptyState from '../common/EmptyState';
import QueryFallback from '../common/QueryFallback';

type Props = {
  folder: Folder | null;
  hasSearchQuery: boolean;
  hasClosedPositions: boolean;
};

const COVERAGE_HELP =
  'Rangebell finds Uniswap v3 and v4, Aerodrome and PancakeSwap positions that a wallet holds or has staked. Positions held by a vault or an automation contract are not found.';

export default function PositionListEmpty({
  folder,
  hasSearchQuery,
  hasClosedPositions,
}: Props) {
  const navigation = useNavigation();
  const walletsQuery = useWallets();
  const wallets = walletsQuery.data;
  const openWallets = () => navigation.navigate('Tabs', { screen: 'Wallets' });

  if (!wallets) {
    return <QueryFallback query={walletsQuery} subject="positions" />;
  }
  if (wallets.length === 0) {
    return (
      <EmptyState
        icon={Wallet}
        title="No wallets yet"
        message="Paste an address and its positions appear here."
        action={{ title: 'Add a wallet', onPress: openWallets }}
      />
    );
  }
  if (hasSearchQuery) {
    return (
      <EmptyState
        icon={SearchX}
        title="No open positions match"
        message="Try a token, network, exchange or wallet."
      />
    );
  }
  if (folder?.kind === 'manual') {
    return (
      <EmptyState
        icon={FolderOpen}
        title="No open positions in this folder"
        action={{
          title: 'Add positions',
          onPress: () => navigation.navigate('Folder', { folderId: folder.id }),
        }}
      />
    );
  }
  if (folder) {
    return (
      <EmptyState
        icon={FolderOpen}
        title="No open positions in this folder"
        message="It fills itself when a position matches."
      />
    );
  }
  if (wallets.some(isScanning)) {
    return (
      <EmptyState
        icon={Radar}
        title="Looking for positions"
        message="They appear here as each network answers."
      />
    );
  }
  if (wallets.some(wallet => wallet.scanState === 'failed')) {
    return (
      <EmptyState
        icon={Radar}
        title="Nothing found so far"
        message="Some networks weren't fully scanned."
        action={{ title: 'Open Wallets', onPress: openWallets }}
      />
    );
  }
  return (
    <EmptyState
      icon={Layers}
      title={
        hasClosedPositions
          ? 'No open positions'
          : 'No positions found on supported exchanges'
      }
      message={COVERAGE_HELP}
      action={{ title: 'Add another wallet', onPress: openWallets }}
    />
  );
}
