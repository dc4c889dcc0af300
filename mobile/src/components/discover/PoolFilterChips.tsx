import {
  DEX_IDS,
  DEX_NAMES,
  NETWORK_IDS,
  NETWORKS,
  type PoolFilter,
} from '@rangebell/core';
import { View } from 'react-native';
import ChipGroup from '../common/ChipGroup';

type Props = {
  filter: PoolFilter;
  onChange: (changes: Partial<PoolFilter>) => void;
};

const NETWORK_OPTIONS = [
  { value: null, label: 'All networks' },
  ...NETWORK_IDS.map(value => ({ value, label: NETWORKS[value].name })),
];

const DEX_OPTIONS = [
  { value: null, label: 'All exchanges' },
  ...DEX_IDS.map(value => ({ value, label: DEX_NAMES[value] })),
];

export default function PoolFilterChips({ filter, onChange }: Props) {
  return (
    <View>
      <ChipGroup
        label="Network"
        options={NETWORK_OPTIONS}
        value={filter.network}
        onChange={network => onChange({ network })}
      />
      <ChipGroup
        label="Exchange"
        options={DEX_OPTIONS}
        value={filter.dex}
        onChange={dex => onChange({ dex })}
      />
    </View>
  );
}
