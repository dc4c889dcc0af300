import {
  formatUsdRounded,
  SMALL_POOL_TVL_USD,
  type PoolFilter,
} from '@rangebell/core';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';

type Props = {
  filter: PoolFilter;
  onChange: (changes: Partial<PoolFilter>) => void;
  onClose: () => void;
};

export const SHOW_SMALL_POOLS_LABEL = `Show pools under ${formatUsdRounded(SMALL_POOL_TVL_USD)}`;

export default function PoolOptionsSheet({ filter, onChange, onClose }: Props) {
  return (
    <Sheet title="List options" onClose={onClose}>
      <SwitchRow
        title={SHOW_SMALL_POOLS_LABEL}
        subtitle="Includes pools whose tokens can't be priced."
        value={filter.includeSmallPools}
        onValueChange={includeSmallPools => onChange({ includeSmallPools })}
      />
      <Divider />
      <AppText variant="caption" color="textSecondary">
        Fee APR is the last 24 hours of fees paid to providers, as a yearly rate
        on the pool's TVL. It leaves out staking rewards, and your own range can
        earn more or less.
      </AppText>
    </Sheet>
  );
}
