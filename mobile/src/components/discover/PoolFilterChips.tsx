import { type PoolFilter } from '@rangebell/core';
import { View } from 'react-native';
import { DEX_OPTIONS, NETWORK_OPTIONS } from '../../utils/ruleOptions';
import ChipGroup from '../common/ChipGroup';

type Props = {
  filter: PoolFilter;
  onChange: (changes: Partial<PoolFilter>) => void;
};

export default function PoolFilterChips({ filter, onChange }: Props) {
  return (
    <View>
      <ChipGroup
        label="Network"
        options={[{ value: null, label: 'All networks' }, ...NETWORK_OPTIONS]}
        value={filter.network}
        onChange={network => onChange({ network })}
      />
      <ChipGroup
        label="Exchange"
        options={[{ value: null, label: 'All exchanges' }, ...DEX_OPTIONS]}
        value={filter.dex}
        onChange={dex => onChange({ dex })}
      />
    </View>
  );
}
