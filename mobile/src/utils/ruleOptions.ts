import {
  DEX_IDS,
  DEX_NAMES,
  getWalletName,
  NETWORK_IDS,
  NETWORKS,
  STATUS_LABELS,
  type FolderKind,
  type PositionStatus,
  type Wallet,
} from '@rangebell/core';

export type RuleOption = { value: string; label: string };

export const NETWORK_OPTIONS = NETWORK_IDS.map(value => ({
  value,
  label: NETWORKS[value].name,
}));

export const DEX_OPTIONS = DEX_IDS.map(value => ({
  value,
  label: DEX_NAMES[value],
}));

const STATUSES_BY_URGENCY: PositionStatus[] = [
  'out_of_range',
  'in_range',
  'closed',
];

/** The ruleValue choices for a kind of folder. */
export function getRuleOptions(
  kind: FolderKind,
  wallets: Wallet[],
): RuleOption[] {
  switch (kind) {
    case 'manual':
      return [];
    case 'by_status':
      return STATUSES_BY_URGENCY.map(value => ({
        value,
        label: STATUS_LABELS[value],
      }));
    case 'by_network':
      return NETWORK_OPTIONS;
    case 'by_dex':
      return DEX_OPTIONS;
    case 'by_wallet':
      return wallets.map(wallet => ({
        value: wallet.address,
        label: getWalletName(wallet),
      }));
  }
}
