import type { FolderKind } from '@rangebell/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Wallet from 'lucide-react-native/icons/wallet';

export const FOLDER_KIND_DETAILS: Record<
  FolderKind,
  { label: string; description: string; icon: LucideIcon }
> = {
  manual: { label: 'Manual', description: 'Manual', icon: Folder },
  by_status: { label: 'Status', description: 'By status', icon: Activity },
  by_network: { label: 'Network', description: 'By network', icon: Globe },
  by_dex: {
    label: 'Exchange',
    description: 'By exchange',
    icon: ArrowLeftRight,
  },
  by_wallet: { label: 'Wallet', description: 'By wallet', icon: Wallet },
};
